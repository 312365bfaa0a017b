import type { UseQueryResult } from '@tanstack/react-query';

import type { Building, BuildingInput } from '@/types/building';
import type { AttentionSummary } from '@/types/health';
import type { RowCounts } from '@/types/notebook';
import type { BuildingOverview, BuildingSummary, OccupancyTrend, TrendRange } from '@/types/occupancy';

import { useHealthOptions } from './use-health';
import { type Mutation, useRepository, useRepositoryMutation, useRepositoryQuery } from './use-repository';
import { useToday } from './use-today';

export function useBuildings(): UseQueryResult<Building[]> {
  return useRepositoryQuery(['buildings'], (repository) => repository.listBuildings());
}

export function useBuilding(buildingId: string): UseQueryResult<Building | null> {
  return useRepositoryQuery(['building', buildingId], (repository) => repository.getBuilding(buildingId));
}

export type Portfolio = { summaries: BuildingSummary[]; attention: AttentionSummary };

export function usePortfolio(): UseQueryResult<Portfolio> {
  const options = useHealthOptions();
  return useRepositoryQuery(['portfolio', options], async (repository) => ({
    summaries: await repository.listBuildingSummaries(options.today),
    attention: await repository.getAttentionSummary(options),
  }));
}

export function useOccupancyTrend(
  buildingId: string,
  range: TrendRange,
): UseQueryResult<OccupancyTrend | null> {
  const today = useToday();
  return useRepositoryQuery(
    ['occupancyTrend', buildingId, range, today],
    (repository) => repository.getOccupancyTrend(buildingId, range, today),
    { shouldKeepPreviousData: true },
  );
}

export function useBuildingOverview(buildingId: string): UseQueryResult<BuildingOverview | null> {
  const today = useToday();
  return useRepositoryQuery(['buildingOverview', buildingId, today], (repository) =>
    repository.getBuildingOverview(buildingId, today),
  );
}

export function useCountBuildingDependents(): (buildingId: string) => Promise<Partial<RowCounts>> {
  return useRepository().countBuildingDependents;
}

/** Creates a building if `buildingId` is undefined. */
export function useSaveBuilding(buildingId: string | undefined): Mutation<BuildingInput, Building> {
  return useRepositoryMutation(
    (repository, input) =>
      buildingId ? repository.updateBuilding(buildingId, input) : repository.createBuilding(input),
    'Building saved',
  );
}

export function useDeleteBuilding(): Mutation<string> {
  return useRepositoryMutation(
    (repository, buildingId) => repository.deleteBuilding(buildingId),
    'Building deleted',
  );
}
