import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { box } from '@/theme/cover-art';
import { GRID_SIZE } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

export function GridBackground() {
  const { width, height } = useWindowDimensions();
  const palette = usePalette();

  let lines = '';
  for (let x = (width / 2) % GRID_SIZE; x < width; x += GRID_SIZE) {
    lines += box(Math.round(x), 0, 1, height);
  }
  for (let y = GRID_SIZE; y < height; y += GRID_SIZE) {
    lines += box(0, y, width, 1);
  }

  return (
    <View aria-hidden className="absolute inset-0 items-center overflow-hidden">
      <Svg width={width} height={height}>
        <Path d={lines} fill={palette.grid} />
      </Svg>
    </View>
  );
}
