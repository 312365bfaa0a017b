import type { SqlDriver } from '@/lib/database/sql-driver';
import { parseInput } from '@/lib/validations/parse-input';
import { preferencesSchema } from '@/lib/validations/settings';
import type { Preferences, Settings } from '@/types/settings';

import { selectSingleRow } from './entity-reads';
import type { RepositoryContext } from './repository-context';

export type SettingsRepository = {
  getSettings(): Promise<Settings>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
};

export function createSettingsRepository({ database }: RepositoryContext): SettingsRepository {
  return {
    getSettings: () => database.runExclusive(selectSettings),

    updatePreferences: (changes) =>
      database.runTransaction(async (driver) => {
        const stored = await selectSettings(driver);
        await savePreferences(driver, { ...stored, ...changes });
      }),
  };
}

export function savePreferences(driver: SqlDriver, preferences: Preferences): Promise<void> {
  const { currency, dueSoonDays, theme } = parseInput(preferencesSchema, preferences);
  return driver.runStatement('UPDATE settings SET currency = ?, dueSoonDays = ?, theme = ?', [
    currency,
    dueSoonDays,
    theme,
  ]);
}

export function selectSettings(driver: SqlDriver): Promise<Settings> {
  return selectSingleRow(
    driver,
    'SELECT currency, dueSoonDays, theme, lastExportedAt, firstUnexportedChangeAt FROM settings',
  );
}
