import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, type Theme, THEMES } from './colors';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that provides the style sheet of the current theme. Each sheet is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
