import type { IsoTimestamp } from './common';

export const CURRENCIES = ['JPY', 'USD', 'EUR', 'GBP'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

/** The settings that the user edits and that a backup file contains. */
export type Preferences = { currency: Currency; dueSoonDays: number; theme: ThemeMode };

export type Settings = Preferences & {
  lastExportedAt: IsoTimestamp | null;
  firstUnexportedChangeAt: IsoTimestamp | null;
};
