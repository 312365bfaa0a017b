import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { formatMoney } from '@/lib/utils/format-number';
import { createRequiredContext } from '@/lib/utils/required-context';
import type { Preferences, Settings } from '@/types/settings';

import { type Mutation, useRepository, useRepositoryMutation } from './use-repository';

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');

/** Unlike `SettingsContext`, it does not re-render its consumers when an export timestamp changes. */
export const [PreferencesContext, usePreferences] = createRequiredContext<Preferences>('PreferencesContext');

/** Reads the values of both contexts. It stays subscribed regardless of which screen has focus. */
export function useSettingsQuery(): UseQueryResult<Settings> {
  const repository = useRepository();
  return useQuery({ queryKey: ['settings'], queryFn: () => repository.getSettings() });
}

export function useUpdatePreferences(): Mutation<Partial<Preferences>> {
  return useRepositoryMutation((repository, changes) => repository.updatePreferences(changes));
}

export type MoneyFormatter = (amount: number | null) => string;

export function useMoneyFormatter(): MoneyFormatter {
  const { currency } = usePreferences();
  return (amount) => formatMoney(amount, currency);
}
