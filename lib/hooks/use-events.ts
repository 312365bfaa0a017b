import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Building } from '@/types/building';
import type {
  BuildingEvent,
  EventCompletion,
  EventCursor,
  EventFilter,
  EventInput,
  EventListItem,
  EventTotals,
} from '@/types/event';

import { type Mutation, useRepository, useRepositoryMutation, useRepositoryQuery } from './use-repository';

// A small first page is displayed sooner; larger later pages reduce the refetches after a write.
const FIRST_PAGE_SIZE = 40;
const PAGE_SIZE = 200;

type PageRequest = { limit: number; cursor: EventCursor | null };
const FIRST_PAGE_REQUEST: PageRequest = { limit: FIRST_PAGE_SIZE, cursor: null };

/** `searchQuery` is the one that `events` match, which lags behind the filter while a search loads. */
type EventPage = { events: EventListItem[]; searchQuery: string | undefined };

export function useEventPages(filter: EventFilter): UseInfiniteQueryResult<EventPage> {
  const repository = useRepository();
  return useInfiniteQuery({
    queryKey: ['eventPages', filter],
    queryFn: async ({ pageParam }) => ({
      events: await repository.listEvents(filter, pageParam.limit, pageParam.cursor),
      searchQuery: filter.searchQuery,
    }),
    initialPageParam: FIRST_PAGE_REQUEST,
    getNextPageParam(lastPage, _pages, { limit }): PageRequest | null {
      const lastEventOfFullPage = lastPage.events[limit - 1];
      return lastEventOfFullPage ? { limit: PAGE_SIZE, cursor: lastEventOfFullPage } : null;
    },
    select: flattenPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

/** Waits for a running refetch first: cancelling it would leave the loaded pages outdated. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage) return;
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

function flattenPages({ pages }: InfiniteData<EventPage, PageRequest>): EventPage {
  return { events: pages.flatMap(({ events }) => events), searchQuery: pages[0]?.searchQuery };
}

export function useEventTotals(filter: EventFilter): UseQueryResult<EventTotals> {
  return useRepositoryQuery(['eventTotals', filter], (repository) => repository.getEventTotals(filter), {
    shouldKeepPreviousData: true,
  });
}

export function useLatestEvents(filter: EventFilter, limit: number): UseQueryResult<EventListItem[]> {
  return useRepositoryQuery(['latestEvents', filter, limit], (repository) =>
    repository.listEvents(filter, limit),
  );
}

export function useCountEvents(): (filter: EventFilter) => Promise<number> {
  const repository = useRepository();
  return async (filter) => (await repository.getEventTotals(filter)).eventCount;
}

export function useEventWithBuildings(
  eventId: string,
): UseQueryResult<{ event: BuildingEvent; buildings: Building[] } | null> {
  return useRepositoryQuery(['eventWithBuildings', eventId], async (repository) => {
    const event = await repository.getEvent(eventId);
    return event && { event, buildings: await repository.listBuildings() };
  });
}

export function useCounterparts(): UseQueryResult<string[]> {
  return useRepositoryQuery(['counterparts'], (repository) => repository.listCounterparts());
}

/** Creates an event if `eventId` is undefined. */
export function useSaveEvent(eventId: string | undefined): Mutation<EventInput> {
  return useRepositoryMutation(async (repository, input) => {
    await (eventId ? repository.updateEvent(eventId, input) : repository.createEvent(input));
  }, 'Record saved');
}

export function useMarkEventDone(eventId: string): Mutation<EventCompletion> {
  return useRepositoryMutation(
    (repository, completion) => repository.markEventDone(eventId, completion),
    'Marked done',
  );
}

export function useDeleteEvent(): Mutation<string> {
  return useRepositoryMutation((repository, eventId) => repository.deleteEvent(eventId), 'Record deleted');
}
