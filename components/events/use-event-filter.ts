import { useState } from 'react';

import { useDebouncedValue } from '@/lib/hooks/use-debounced-value';
import type { Building } from '@/types/building';
import type { EventFilter } from '@/types/event';

const SEARCH_DEBOUNCE_MS = 80;

export type EventFilterState = {
  /** The user's criteria combined with the screen's scope, with the debounced search query. */
  filter: EventFilter;
  searchText: string;
  hasCriteria: boolean;
  setSearchText: (text: string) => void;
  updateCriteria: (changes: EventFilter) => void;
  clearCriteria: () => void;
};

/** Holds the search text and filter chips of a record list. `scope` overrides the user's criteria. */
export function useEventFilter(scope: EventFilter, buildings: readonly Building[]): EventFilterState {
  const [selectedCriteria, setSelectedCriteria] = useState<EventFilter>({});
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const criteria: EventFilter = {
    ...selectedCriteria,
    // A deleted building no longer restricts the list.
    buildingId: buildings.find(({ id }) => id === selectedCriteria.buildingId)?.id,
    searchQuery: searchQuery === '' ? undefined : searchQuery,
  };
  return {
    filter: { ...criteria, ...scope },
    searchText,
    hasCriteria: Object.values(criteria).some((value) => value !== undefined),
    setSearchText,
    updateCriteria: (changes) => setSelectedCriteria({ ...selectedCriteria, ...changes }),
    clearCriteria() {
      setSelectedCriteria({});
      setSearchText('');
    },
  };
}
