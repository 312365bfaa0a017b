import type { SqlValue } from '@/lib/database/sql-driver';
import { splitSearchTerms } from '@/lib/domain/search-text';
import type { EventCursor, EventFilter } from '@/types/event';

import { buildSelectList } from './table-columns';

/** Selects `EventListItem` rows, which need `decodeRow`. */
export const EVENT_LIST_ITEM_SQL = `SELECT ${buildSelectList('events')}, insertionIndex,
  (SELECT name FROM buildings WHERE id = events.buildingId) AS buildingName,
  (SELECT label FROM units WHERE id = events.unitId) AS unitLabel,
  (SELECT name FROM equipment WHERE id = events.equipmentId) AS equipmentName
  FROM events`;

type SqlFragment = { sql: string; parameters: SqlValue[] };

/** Returns the WHERE expression for `filter` and the rows after `cursor`. Every value is a parameter. */
export function buildEventCondition(filter: EventFilter, cursor: EventCursor | null = null): SqlFragment {
  const comparisons: [string, SqlValue | undefined][] = [
    ['events.buildingId = ?', filter.buildingId],
    ['events.unitId = ?', filter.unitId],
    ['events.equipmentId = ?', filter.equipmentId],
    ['events.type = ?', filter.type],
    ['events.status = ?', filter.status],
    ['events.resolvedCostCategory = ?', filter.costCategory === 'any' ? undefined : filter.costCategory],
    ['events.date >= ?', filter.startDate],
    // The cursor is inside the range, and as the only upper bound it is where the index scan starts.
    ['events.date <= ?', cursor ? undefined : filter.endDate],
  ];
  const conditions: SqlFragment[] = comparisons.flatMap(([sql, value]) =>
    value === undefined ? [] : { sql, parameters: [value] },
  );

  if (filter.costCategory === 'any') conditions.push({ sql: 'events.cost IS NOT NULL', parameters: [] });
  // instr() has no wildcards and, unlike an FTS5 trigram index, matches terms of one or two characters.
  for (const term of splitSearchTerms(filter.searchQuery ?? '')) {
    conditions.push({ sql: 'instr(events.searchText, ?) > 0', parameters: [term] });
  }
  if (cursor) {
    conditions.push({
      sql: '(events.date, events.insertionIndex) < (?, ?)',
      parameters: [cursor.date, cursor.insertionIndex],
    });
  }
  return {
    sql: ['TRUE', ...conditions.map(({ sql }) => sql)].join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
