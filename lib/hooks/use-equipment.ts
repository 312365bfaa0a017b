import type { UseQueryResult } from '@tanstack/react-query';

import type { EquipmentDetail, EquipmentInput } from '@/types/equipment';
import type { BuildingEquipment } from '@/types/health';

import { useHealthOptions } from './use-health';
import { type Mutation, useRepositoryMutation, useRepositoryQuery } from './use-repository';

export function useBuildingEquipment(buildingId: string): UseQueryResult<BuildingEquipment | null> {
  const options = useHealthOptions();
  return useRepositoryQuery(['buildingEquipment', buildingId, options], (repository) =>
    repository.getBuildingEquipment(buildingId, options),
  );
}

export function useEquipmentDetail(equipmentId: string): UseQueryResult<EquipmentDetail | null> {
  return useRepositoryQuery(['equipmentDetail', equipmentId], (repository) =>
    repository.getEquipmentDetail(equipmentId),
  );
}

export function useCreateEquipment(buildingId: string): Mutation<EquipmentInput> {
  return useRepositoryMutation(
    (repository, input) => repository.createEquipment(buildingId, input),
    'Equipment saved',
  );
}

export function useUpdateEquipment(equipmentId: string): Mutation<EquipmentInput> {
  return useRepositoryMutation(
    (repository, input) => repository.updateEquipment(equipmentId, input),
    'Equipment saved',
  );
}

export function useDeleteEquipment(): Mutation<string> {
  return useRepositoryMutation(
    (repository, equipmentId) => repository.deleteEquipment(equipmentId),
    'Equipment deleted',
  );
}
