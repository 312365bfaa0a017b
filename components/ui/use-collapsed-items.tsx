import { type ReactElement, useState } from 'react';

import { TextButton } from './TextButton';

const COLLAPSED_ITEM_COUNT = 4;

type CollapsedItems<Item> = { visibleItems: readonly Item[]; expandButton: ReactElement | null };

/** Limits a list in a card to its first items until `expandButton` is pressed. */
export function useCollapsedItems<Item>(items: readonly Item[], pluralNoun: string): CollapsedItems<Item> {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as one item, so it never replaces only one.
  if (isExpanded || items.length <= COLLAPSED_ITEM_COUNT + 1)
    return { visibleItems: items, expandButton: null };
  return {
    visibleItems: items.slice(0, COLLAPSED_ITEM_COUNT),
    expandButton: (
      <TextButton label={`Show all ${items.length} ${pluralNoun}`} onPress={() => setIsExpanded(true)} />
    ),
  };
}
