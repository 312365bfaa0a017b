import type { UseQueryResult } from '@tanstack/react-query';

import type { RentChangeDetail } from '@/types/occupancy';
import type { RentChangeInput } from '@/types/tenancy';

import { type Mutation, useRepositoryMutation, useRepositoryQuery } from './use-repository';

export function useRentChangeDetail(rentChangeId: string): UseQueryResult<RentChangeDetail | null> {
  return useRepositoryQuery(['rentChangeDetail', rentChangeId], (repository) =>
    repository.getRentChangeDetail(rentChangeId),
  );
}

/** Records a new change if `rentChangeId` is undefined. */
export function useSaveRentChange(
  tenancyId: string,
  rentChangeId: string | undefined,
): Mutation<RentChangeInput> {
  return useRepositoryMutation(
    (repository, input) =>
      rentChangeId
        ? repository.updateRentChange(rentChangeId, input)
        : repository.recordRentChange(tenancyId, input),
    'Rent change saved',
  );
}

export function useDeleteRentChange(): Mutation<string> {
  return useRepositoryMutation(
    (repository, rentChangeId) => repository.deleteRentChange(rentChangeId),
    'Rent change deleted',
  );
}
