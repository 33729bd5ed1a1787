import { Text } from '@/components/text';

export function NearMissNote() {
  return (
    <Text role="status" variant="small" tone="warning" className="pt-1">
      No exact match. These are close.
    </Text>
  );
}
