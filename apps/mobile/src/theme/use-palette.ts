import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './tokens';

/** For props that take a colour. Everything else uses a class. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
