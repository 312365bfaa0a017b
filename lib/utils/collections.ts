/** Equivalent to `Map.groupBy`, which Hermes and Node 20 lack. Preserves the order of `items`. */
export function groupByKey<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the integers from `first` to `last`, inclusive. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_value, index) => first + index);
}

const SORT_KEY_DIGIT_COUNT = 12;

/**
 * Returns a copy of `items` in natural order of their labels: 101, 201, 1001. One sort key is built
 * per item because each `Intl.Collator` comparison is a native call in Hermes.
 */
export function sortByLabel<Item>(items: readonly Item[], getLabel: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: buildSortKey(getLabel(item)) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}

/** Compares by UTF-16 code unit, which orders ISO dates chronologically. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function buildSortKey(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}
