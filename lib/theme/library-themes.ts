import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import { DefaultTheme as DefaultPaperTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './colors';

// Paper's Babel plugin has no path for MD3DarkTheme, so importing it would bundle every Paper component.
export function buildPaperTheme(theme: Theme): MD3Theme {
  return {
    ...DefaultPaperTheme,
    dark: theme.colorScheme === 'dark',

    colors: {
      ...DefaultPaperTheme.colors,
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
