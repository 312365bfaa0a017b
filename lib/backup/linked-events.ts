import { isTenancyEventType } from '@/lib/domain/tenancy';
import type { IsoDate } from '@/types/common';
import type { BuildingEvent, EventType } from '@/types/event';

import { createRowError, type RowLocation } from './backup-error';
import { visitRows } from './batches';
import { assertSameBuilding } from './reference-checks';
import { resolveReference, type RowIndex } from './row-index';

type LinkSource = { unitId: string; date: IsoDate };

/** Returns `events` with each linked event's unit and date taken from its source. Throws on an invalid link. */
export async function resolveLinkedEvents(
  events: readonly BuildingEvent[],
  rowIndex: RowIndex,
): Promise<BuildingEvent[]> {
  const resolvedEvents = [...events];
  const linkKeys = new Set<string>();
  await visitRows(events, (row, index) => {
    if (row.linkedId === null) return;
    const location: RowLocation = { table: 'events', index, row };
    const source = resolveLinkSource(rowIndex, location, row.type, row.linkedId);
    assertSameBuilding(rowIndex, location, 'units', source.unitId, row.buildingId);
    if (row.unitId !== null && row.unitId !== source.unitId) {
      throw createRowError(
        location,
        `has unitId "${row.unitId}", expected "${source.unitId}" of its tenancy`,
        'is linked to a tenancy of another unit.',
      );
    }
    const linkKey = `${row.type} ${row.linkedId}`;
    if (linkKeys.has(linkKey)) {
      throw createRowError(
        location,
        `is a duplicate ${row.type} event for linkedId "${row.linkedId}"`,
        'repeats an earlier record of the same move or rent change.',
      );
    }
    linkKeys.add(linkKey);
    resolvedEvents[index] = { ...row, ...source };
  });
  return resolvedEvents;
}

function resolveLinkSource(
  rowIndex: RowIndex,
  location: RowLocation,
  type: EventType,
  linkedId: string,
): LinkSource {
  if (!isTenancyEventType(type)) {
    throw createRowError(
      location,
      `has linkedId "${linkedId}", expected null for type ${type}`,
      'has a “linkedId”, which only a move-in, move-out or rent change can have.',
    );
  }
  if (type === 'rent_change') {
    const { tenancyId, effectiveDate } = resolveReference(rowIndex, location, 'rentChanges', linkedId);
    const { unitId } = resolveReference(rowIndex, location, 'tenancies', tenancyId);
    return { unitId, date: effectiveDate };
  }
  const { unitId, startDate, endDate } = resolveReference(rowIndex, location, 'tenancies', linkedId);
  if (type === 'move_in') return { unitId, date: startDate };
  if (endDate !== null) return { unitId, date: endDate };
  throw createRowError(
    location,
    `is a move_out of tenancy "${linkedId}", whose endDate is null`,
    'is the move-out of a tenancy that has no move-out date.',
  );
}
