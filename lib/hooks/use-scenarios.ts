import type { UseQueryResult } from '@tanstack/react-query';

import { groupByKey } from '@/lib/utils/collections';
import { getYear, getYearRange } from '@/lib/utils/dates';
import type { Building } from '@/types/building';
import type { BuildingOverview } from '@/types/occupancy';
import type { Scenario, ScenarioInput, ScenarioListItem } from '@/types/scenario';

import { type Mutation, useRepositoryMutation, useRepositoryQuery } from './use-repository';
import { useToday } from './use-today';

export type ScenarioGroup = { building: Building; scenarios: Scenario[] };
export type ScenarioPrefill = BuildingOverview & { scenarioNames: string[]; lastYearSpending: number };

export function useScenarios(buildingId: string | undefined): UseQueryResult<ScenarioListItem[]> {
  return useRepositoryQuery(['scenarios', buildingId], (repository) => repository.listScenarios(buildingId));
}

/** Returns one group per building, or null if `buildingId` is given and matches no building. */
export function useScenarioGroups(buildingId: string | undefined): UseQueryResult<ScenarioGroup[] | null> {
  return useRepositoryQuery(['scenarioGroups', buildingId], async (repository) => {
    const buildings = (await repository.listBuildings()).filter(
      ({ id }) => buildingId === undefined || id === buildingId,
    );
    if (buildingId !== undefined && buildings.length === 0) return null;
    const scenariosByBuilding = groupByKey(
      await repository.listScenarios(buildingId),
      (scenario) => scenario.buildingId,
    );
    return buildings.map((building) => ({ building, scenarios: scenariosByBuilding.get(building.id) ?? [] }));
  });
}

export function useScenario(scenarioId: string): UseQueryResult<ScenarioListItem | null> {
  return useRepositoryQuery(['scenario', scenarioId], (repository) => repository.getScenario(scenarioId));
}

export function useScenarioPrefill(buildingId: string): UseQueryResult<ScenarioPrefill | null> {
  const today = useToday();
  return useRepositoryQuery(['scenarioPrefill', buildingId, today], async (repository) => {
    const overview = await repository.getBuildingOverview(buildingId, today);
    const scenarios = await repository.listScenarios(buildingId);
    const { totalSpent } = await repository.getEventTotals({
      buildingId,
      ...getYearRange(getYear(today) - 1),
    });
    return (
      overview && {
        ...overview,
        scenarioNames: scenarios.map(({ name }) => name),
        lastYearSpending: totalSpent,
      }
    );
  });
}

export function useCreateScenario(
  buildingId: string,
  successMessage: string,
): Mutation<ScenarioInput, Scenario> {
  return useRepositoryMutation(
    (repository, input) => repository.createScenario(buildingId, input),
    successMessage,
  );
}

export function useUpdateScenario(scenarioId: string): Mutation<ScenarioInput> {
  return useRepositoryMutation(
    (repository, input) => repository.updateScenario(scenarioId, input),
    'Scenario saved',
  );
}

export function useDeleteScenario(): Mutation<string> {
  return useRepositoryMutation(
    (repository, scenarioId) => repository.deleteScenario(scenarioId),
    'Scenario deleted',
  );
}
