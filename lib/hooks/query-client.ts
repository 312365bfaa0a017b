import { MutationCache, QueryClient } from '@tanstack/react-query';

// An unfocused screen is unsubscribed from its queries, so this also limits how long it keeps its data.
const CACHE_RETENTION_MS = 30 * 60 * 1000;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: CACHE_RETENTION_MS },
      // A mutation retains its variables, which can be a whole backup, until it is garbage-collected.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess() {
        // Not awaited: an infinite query refetches each loaded page sequentially.
        void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
