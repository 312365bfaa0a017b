import type { UseQueryResult } from '@tanstack/react-query';

import type { Building, BuildingDependentCounts, BuildingInput } from '@/types/building';
import type { BuildingOverview, BuildingSummary } from '@/types/occupancy';

import { type Mutation, useRepository, useRepositoryMutation, useRepositoryQuery } from './use-repository';
import { useToday } from './use-today';

export function useBuildings(): UseQueryResult<Building[]> {
  return useRepositoryQuery(['buildings'], (repository) => repository.listBuildings());
}

export function useBuilding(buildingId: string): UseQueryResult<Building | null> {
  return useRepositoryQuery(['building', buildingId], (repository) => repository.getBuilding(buildingId));
}

export function useBuildingSummaries(): UseQueryResult<BuildingSummary[]> {
  const today = useToday();
  return useRepositoryQuery(['buildingSummaries', today], (repository) =>
    repository.listBuildingSummaries(today),
  );
}

export function useBuildingOverview(buildingId: string): UseQueryResult<BuildingOverview | null> {
  const today = useToday();
  return useRepositoryQuery(['buildingOverview', buildingId, today], (repository) =>
    repository.getBuildingOverview(buildingId, today),
  );
}

export function useCountBuildingDependents(): (buildingId: string) => Promise<BuildingDependentCounts> {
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
