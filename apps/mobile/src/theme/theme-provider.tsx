import {
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import type { PropsWithChildren } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { PALETTES } from './tokens';
import { usePalette } from './use-palette';

/** Gives Paper and the navigators the same tokens as the classes. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const palette = usePalette();
  const reducesMotion = useReducedMotion();
  const dark = palette === PALETTES.dark;
  const base = dark ? MD3DarkTheme : MD3LightTheme;

  const paper = {
    ...base,
    animation: { scale: reducesMotion ? 0 : 1 },
    colors: {
      ...base.colors,
      primary: palette['accent-text'],
      background: palette.surface,
      surfaceVariant: palette.border,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.surface,
      onSurfaceDisabled: palette.outline,
      outline: palette.outline,
      error: palette['primary-text'],
    },
  };
  const navigation = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: palette.background },
  };

  return (
    <PaperProvider theme={paper}>
      <NavigationThemeProvider value={navigation}>
        {children}
      </NavigationThemeProvider>
    </PaperProvider>
  );
}
