import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorName } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Never spoken: the control or text beside it has the name. */
export function Icon({ name, color = 'text', size = 22 }: Props) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      color={palette[color]}
      size={size}
    />
  );
}
