import { View } from 'react-native';
import { usePersonColor } from '@/hooks/use-person-color';
import { Text } from './text';

interface Props {
  /** Whose colour marks the line. Null for SoundCloud. */
  deviceId: string | null;
  children: string;
}

/** A small line about whose a song is. */
export function PersonLine({ deviceId, children }: Props) {
  const color = usePersonColor(deviceId ?? '');
  return (
    <View className="flex-row gap-1.5 pt-0.5">
      {deviceId !== null && (
        <View className="mt-1 size-2" style={{ backgroundColor: color }} />
      )}
      <Text variant="caption" tone="muted" numberOfLines={2} className="shrink">
        {children}
      </Text>
    </View>
  );
}
