import type { UseQueryResult } from '@tanstack/react-query';

import type { YearlySummary } from '@/types/report';

import { useRepositoryQuery } from './use-repository';
import { useToday } from './use-today';

export function useYearlySummary(
  year: number,
  buildingId: string | undefined,
): UseQueryResult<YearlySummary> {
  const today = useToday();
  return useRepositoryQuery(
    ['yearlySummary', year, buildingId, today],
    (repository) => repository.getYearlySummary(year, buildingId, today),
    { shouldKeepPreviousData: true },
  );
}
