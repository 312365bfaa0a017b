import {
  keepPreviousData,
  type QueryKey,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { openRepository, type Repository } from '@/lib/repositories/repository';
import { useServices } from '@/lib/services/services-context';
import { createRequiredContext } from '@/lib/utils/required-context';
import { showSuccessToast } from '@/lib/utils/toasts';

export const [RepositoryInstanceContext, useRepository] =
  createRequiredContext<Repository>('RepositoryInstanceContext');

/** Opens the database once. `refetch` retries after a failure. */
export function useOpenRepository(): UseQueryResult<Repository> {
  const services = useServices();
  return useQuery({
    queryKey: ['repository'],
    queryFn: async () => openRepository(await services.openSqlDriver(), services),
    // A static query is exempt from the invalidation that follows each mutation.
    staleTime: 'static',
  });
}

type RepositoryQueryOptions = {
  /** Keeps the previous key's data while a new key loads. */
  shouldKeepPreviousData?: boolean;
};

/** Runs a read. An invalidated query of an unfocused screen refetches when the screen regains focus. */
export function useRepositoryQuery<Data>(
  queryKey: QueryKey,
  readData: (repository: Repository) => Promise<Data>,
  { shouldKeepPreviousData = false }: RepositoryQueryOptions = {},
): UseQueryResult<Data> {
  const repository = useRepository();
  return useQuery({
    queryKey,
    queryFn: () => readData(repository),
    subscribed: useIsFocused(),
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
  });
}

export type Mutation<Variables, Result = void> = (variables: Variables) => Promise<Result>;

/** Runs a write, then confirms it with haptics and `successMessage`. The caller handles a rejection. */
export function useRepositoryMutation<Variables, Result>(
  writeData: (repository: Repository, variables: Variables) => Promise<Result>,
  successMessage?: string,
): Mutation<Variables, Result> {
  const repository = useRepository();
  const { triggerHapticFeedback } = useServices();
  const { mutateAsync } = useMutation({
    mutationFn: (variables: Variables) => writeData(repository, variables),
    onSuccess() {
      triggerHapticFeedback();
      if (successMessage) showSuccessToast(successMessage);
    },
  });
  return mutateAsync;
}

/** Returns a function that refetches every failed query of the focused screen. */
export function useRetryFailedQueries(): () => void {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
}
