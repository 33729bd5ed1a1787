import { View } from 'react-native';
import { Text } from './text';

interface Props {
  name: string;
  color: string;
}

export function Avatar({ name, color }: Props) {
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className="size-11 items-center justify-center rounded-control"
      style={{ backgroundColor: color }}
    >
      <Text variant="headline" tone="ink" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
