import type { UseQueryResult } from '@tanstack/react-query';

import type { AttentionItems, HealthOptions } from '@/types/health';

import { useRepositoryQuery } from './use-repository';
import { usePreferences } from './use-settings';
import { useToday } from './use-today';

export function useHealthOptions(): HealthOptions {
  return { today: useToday(), dueSoonDays: usePreferences().dueSoonDays };
}

export function useAttentionItems(): UseQueryResult<AttentionItems> {
  const options = useHealthOptions();
  return useRepositoryQuery(['attentionItems', options], (repository) =>
    repository.listAttentionItems(options),
  );
}
