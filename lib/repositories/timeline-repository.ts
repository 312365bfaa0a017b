import type { EventCursor, EventFilter, EventListItem, EventTotals } from '@/types/event';

import { decodeRow, selectSingleRow } from './entity-reads';
import { buildEventCondition, EVENT_LIST_ITEM_SQL } from './event-sql';
import type { RepositoryContext } from './repository-context';

export type TimelineRepository = {
  /** Returns up to `limit` events after `cursor`, in descending order of date and then of insertion. */
  listEvents(filter: EventFilter, limit: number, cursor?: EventCursor | null): Promise<EventListItem[]>;
  getEventTotals(filter: EventFilter): Promise<EventTotals>;
  /** Returns the distinct counterparts other than tenants, most recently used first. */
  listCounterparts(): Promise<string[]>;
};

// TOTAL returns 0 for no rows and cannot overflow, unlike SUM.
const TOTALS_SQL = `SELECT COUNT(*) AS eventCount, TOTAL(cost) FILTER (WHERE status = 'done') AS totalSpent FROM events`;

const COUNTERPARTS_SQL = `SELECT counterpart FROM events
  WHERE counterpart IS NOT NULL AND type NOT IN ('move_in', 'move_out', 'rent_change')
  GROUP BY counterpart ORDER BY MAX(date) DESC LIMIT 1000`;

export function createTimelineRepository({ database }: RepositoryContext): TimelineRepository {
  return {
    listEvents: (filter, limit, cursor) =>
      database.runExclusive(async (driver) => {
        const condition = buildEventCondition(filter, cursor);
        const sql = `${EVENT_LIST_ITEM_SQL} WHERE ${condition.sql} ORDER BY date DESC, insertionIndex DESC LIMIT ?`;
        const rows = await driver.selectRows<EventListItem>(sql, [...condition.parameters, limit]);
        return rows.map(decodeRow);
      }),

    getEventTotals: (filter) =>
      database.runExclusive((driver) => {
        const condition = buildEventCondition(filter);
        return selectSingleRow(driver, `${TOTALS_SQL} WHERE ${condition.sql}`, condition.parameters);
      }),

    listCounterparts: () =>
      database.runExclusive(async (driver) => {
        const rows = await driver.selectRows<{ counterpart: string }>(COUNTERPARTS_SQL);
        return rows.map(({ counterpart }) => counterpart);
      }),
  };
}
