import {
  COST_CATEGORY_METADATA,
  EVENT_STATUS_METADATA,
  EVENT_TYPE_METADATA,
} from '@/lib/constants/event-metadata';
import { UNIT_STATUS_METADATA } from '@/lib/constants/unit-metadata';
import { canBeReplacement, resolveCostCategory } from '@/lib/domain/event-rules';
import type { CsvCell, CsvField, CsvKind, CsvTable } from '@/types/csv';
import type { EventCursor, EventListItem } from '@/types/event';
import type { BuildingOverview } from '@/types/occupancy';

import { CSV_FORMATS } from './csv-formats';

const PAGE_SIZE = 2000;

/** Returns up to `limit` events after `cursor`, newest first. */
type EventPageLoader = (limit: number, cursor: EventCursor | null) => Promise<EventListItem[]>;

/** Lists the events oldest first. An import adds rows in file order, which preserves same-day order. */
export async function buildEventTable(loadPage: EventPageLoader): Promise<CsvTable> {
  const rows: CsvCell[][] = [];
  let cursor: EventCursor | null = null;
  do {
    const events: EventListItem[] = await loadPage(PAGE_SIZE, cursor);
    rows.push(...events.map(buildEventCells));
    cursor = events[PAGE_SIZE - 1] ?? null;
  } while (cursor !== null);
  return [listHeaders('events'), ...rows.reverse()];
}

/** A unit without a current tenancy has an empty Rent, so Rent and Common fee add up to the rent roll. */
export function buildRentRollTable({ building, units }: BuildingOverview): CsvTable {
  const rows = units.map((unit) => [
    ...orderCells('rentRoll', {
      ...unit,
      ...unit.currentTenancy,
      buildingName: building.name,
      rent: unit.currentRent,
    }),
    UNIT_STATUS_METADATA[unit.status].label,
  ]);
  return [[...listHeaders('rentRoll'), 'Status'], ...rows];
}

function buildEventCells(event: EventListItem): CsvCell[] {
  const costCategory = resolveCostCategory(event);
  return orderCells('events', {
    ...event,
    type: EVENT_TYPE_METADATA[event.type].label,
    status: EVENT_STATUS_METADATA[event.status].label,
    costCategory: costCategory && COST_CATEGORY_METADATA[costCategory].label,
    isReplacement: event.isReplacement && canBeReplacement(event) ? 'Yes' : null,
  });
}

function listHeaders(kind: CsvKind): string[] {
  return CSV_FORMATS[kind].fields.map(({ label }) => label);
}

function orderCells(kind: CsvKind, cellByField: Partial<Record<CsvField, CsvCell>>): CsvCell[] {
  return CSV_FORMATS[kind].fields.map(({ field }) => cellByField[field] ?? null);
}
