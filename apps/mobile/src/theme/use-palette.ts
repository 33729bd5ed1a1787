import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { PALETTES, type Palette } from './tokens';

function subscribe(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** For props that take a colour. Everything else uses a class. */
export function usePalette(): Palette {
  // In a browser `useColorScheme` listens anew at each render, and so can miss a change.
  const scheme = useSyncExternalStore(subscribe, Appearance.getColorScheme);
  return PALETTES[scheme === 'dark' ? 'dark' : 'light'];
}
