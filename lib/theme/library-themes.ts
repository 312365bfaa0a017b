import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './colors';
import { FONT_FAMILIES } from './tokens';

export function buildPaperTheme(theme: Theme): MD3Theme {
  const baseTheme = theme.colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: theme.tones.primary.text,
      onPrimary: theme.textOnFill,
      background: theme.background,
      surface: theme.card,
      onSurface: theme.text,
      outline: theme.inputOutline,
      outlineVariant: theme.border,
      error: theme.tones.danger.text,
      backdrop: theme.backdrop,
    },
  };
}

export function buildNavigationTheme(theme: Theme): NavigationTheme {
  const baseTheme = theme.colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.background } };
}
