import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { THEMES } from '@/lib/theme/colors';
import { buildNavigationTheme, buildPaperTheme } from '@/lib/theme/library-themes';
import { ThemeContext } from '@/lib/theme/theme-context';
import type { ThemeMode } from '@/types/settings';

type AppThemeProviderProps = { themeMode: ThemeMode; children: ReactNode };

export function AppThemeProvider({ themeMode, children }: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeMode === 'system' ? systemScheme : themeMode];
  const paperTheme = buildPaperTheme(theme);
  const navigationTheme = buildNavigationTheme(theme);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </NavigationThemeProvider>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
