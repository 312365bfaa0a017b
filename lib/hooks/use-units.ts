import type { UseQueryResult } from '@tanstack/react-query';

import type { UnitDetail } from '@/types/occupancy';
import type { Unit, UnitInput } from '@/types/unit';

import { type Mutation, useRepositoryMutation, useRepositoryQuery } from './use-repository';
import { useToday } from './use-today';

export function useUnits(buildingId: string): UseQueryResult<Unit[]> {
  return useRepositoryQuery(['units', buildingId], (repository) => repository.listUnits(buildingId));
}

export function useUnitDetail(unitId: string): UseQueryResult<UnitDetail | null> {
  const today = useToday();
  return useRepositoryQuery(['unitDetail', unitId, today], (repository) =>
    repository.getUnitDetail(unitId, today),
  );
}

export function useCreateUnits(buildingId: string, successMessage: string): Mutation<UnitInput[], Unit[]> {
  return useRepositoryMutation(
    (repository, inputs) => repository.createUnits(buildingId, inputs),
    successMessage,
  );
}

export function useUpdateUnit(unitId: string): Mutation<UnitInput> {
  return useRepositoryMutation((repository, input) => repository.updateUnit(unitId, input), 'Unit saved');
}

export function useDeleteUnit(): Mutation<string> {
  return useRepositoryMutation((repository, unitId) => repository.deleteUnit(unitId), 'Unit deleted');
}
