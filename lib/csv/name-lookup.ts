import { normalizeSearchText } from '@/lib/domain/search-text';
import { groupByKey } from '@/lib/utils/collections';
import type { Unit } from '@/types/unit';

const UNIT_AFFIX_PATTERN = /^(?:unit|room|#)(?=\d)|号室?$/g;

export type NameLookup<Item> = (name: string | null) => Item[];

/** Returns the form in which a name in a file is compared with a stored one: no case, width or spaces. */
export function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/\s/g, '');
}

/** Returns a function that lists the items with exactly a name, or else those with its normalized form. */
export function createNameLookup<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  normalizeText = normalizeName,
): NameLookup<Item> {
  const itemsByName = groupByKey(items, getName);
  const itemsByNormalizedName = groupByKey(items, (item) => normalizeText(getName(item)));
  return (name) =>
    name === null ? [] : (itemsByName.get(name) ?? itemsByNormalizedName.get(normalizeText(name)) ?? []);
}

/** Like `normalizeName`, and also treats 101, 101号室 and "Room 101" as one label. */
export function normalizeUnitName(label: string): string {
  return normalizeName(label).replace(UNIT_AFFIX_PATTERN, '');
}

export function createUnitLookup(units: readonly Unit[]): NameLookup<Unit> {
  return createNameLookup(units, ({ label }) => label, normalizeUnitName);
}

/** Returns the only element of `matches`, or null if there are none or several. */
export function getUniqueMatch<Item>(matches: readonly Item[]): Item | null {
  return matches.length === 1 ? (matches[0] ?? null) : null;
}
