import type { UseQueryResult } from '@tanstack/react-query';

import type { TenancyDetail } from '@/types/occupancy';
import type { MoveInInput, MoveOutInput, MoveOutOptions, Tenancy } from '@/types/tenancy';

import { type Mutation, useRepositoryMutation, useRepositoryQuery } from './use-repository';

export function useTenancyDetail(tenancyId: string): UseQueryResult<TenancyDetail | null> {
  return useRepositoryQuery(['tenancyDetail', tenancyId], (repository) =>
    repository.getTenancyDetail(tenancyId),
  );
}

export function useRecordMoveIn(unitId: string): Mutation<MoveInInput, Tenancy> {
  return useRepositoryMutation(
    (repository, input) => repository.recordMoveIn(unitId, input),
    'Move-in saved',
  );
}

export function useUpdateMoveIn(
  tenancyId: string,
): Mutation<{ input: MoveInInput; options: MoveOutOptions }> {
  return useRepositoryMutation(
    (repository, { input, options }) => repository.updateMoveIn(tenancyId, input, options),
    'Move-in saved',
  );
}

export function useRecordMoveOut(
  tenancyId: string,
): Mutation<{ input: MoveOutInput; options: MoveOutOptions }> {
  return useRepositoryMutation(
    (repository, { input, options }) => repository.recordMoveOut(tenancyId, input, options),
    'Move-out saved',
  );
}

export function useDeleteMoveOut(): Mutation<string> {
  return useRepositoryMutation(
    (repository, tenancyId) => repository.deleteMoveOut(tenancyId),
    'Move-out deleted',
  );
}

export function useDeleteTenancy(): Mutation<string> {
  return useRepositoryMutation(
    (repository, tenancyId) => repository.deleteTenancy(tenancyId),
    'Tenancy deleted',
  );
}
