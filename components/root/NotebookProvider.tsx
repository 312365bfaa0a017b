import type { ReactElement, ReactNode } from 'react';

import { RepositoryInstanceContext, useOpenRepository } from '@/lib/hooks/use-repository';
import { PreferencesContext, SettingsContext, useSettingsQuery } from '@/lib/hooks/use-settings';
import { TodayContext, useClockDate } from '@/lib/hooks/use-today';

import { AppThemeProvider } from './AppThemeProvider';
import { FatalErrorScreen } from './FatalErrorScreen';
import { useAreFontsReady } from './use-are-fonts-ready';

/** Opens the database and provides the repository, settings, theme and date. It renders null until then. */
export function NotebookProvider({ children }: { children: ReactNode }): ReactElement | null {
  const areFontsReady = useAreFontsReady();
  const { data: repository, error, refetch } = useOpenRepository();
  if (!areFontsReady) return null;
  if (!repository) return error && <FatalErrorScreen error={error} retry={refetch} />;
  return (
    <RepositoryInstanceContext value={repository}>
      <SettingsProvider>{children}</SettingsProvider>
    </RepositoryInstanceContext>
  );
}

function SettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const today = useClockDate();
  const { data: settings, error, refetch } = useSettingsQuery();
  if (!settings) return error && <FatalErrorScreen error={error} retry={refetch} />;
  const { currency, dueSoonDays, theme } = settings;
  return (
    <SettingsContext value={settings}>
      <PreferencesContext value={{ currency, dueSoonDays, theme }}>
        <TodayContext value={today}>
          <AppThemeProvider themeMode={theme}>{children}</AppThemeProvider>
        </TodayContext>
      </PreferencesContext>
    </SettingsContext>
  );
}
