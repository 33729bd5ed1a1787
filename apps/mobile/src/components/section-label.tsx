import { Text } from './text';

interface Props {
  children: string;
}

export function SectionLabel({ children }: Props) {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="muted">
      {children}
    </Text>
  );
}
