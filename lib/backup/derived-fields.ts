import { getInitialRent, rebuildRentSequence, sortRentChanges } from '@/lib/domain/rent';
import { groupByKey } from '@/lib/utils/collections';
import type { IsoDate } from '@/types/common';
import type { Equipment } from '@/types/equipment';
import type { NotebookData } from '@/types/notebook';
import type { RentChange, Tenancy } from '@/types/tenancy';

import { visitRows } from './batches';

type RentTables = Pick<NotebookData, 'tenancies' | 'rentChanges'>;

/** Recomputes `Tenancy.rent` and each `oldRent` after a tenancy's first. Row order is preserved. */
export async function deriveRents(data: RentTables): Promise<RentTables> {
  const changesByTenancyId = groupByKey(data.rentChanges, ({ tenancyId }) => tenancyId);
  const tenancies: Tenancy[] = [];
  const rebuiltChangesById = new Map<string, RentChange>();
  await visitRows(data.tenancies, (tenancy) => {
    const changes = sortRentChanges(changesByTenancyId.get(tenancy.id) ?? []);
    const history = rebuildRentSequence(tenancy, getInitialRent(tenancy, changes), changes);
    tenancies.push(history.tenancy);
    for (const change of history.rentChanges) rebuiltChangesById.set(change.id, change);
  });
  return {
    tenancies,
    rentChanges: data.rentChanges.map((change) => rebuiltChangesById.get(change.id) ?? change),
  };
}

/**
 * Recomputes `lastInspectedDate` from `manualInspectedDate` and the done inspections. If the item has
 * no manual date and no inspection is as recent, the file's `lastInspectedDate` becomes the manual date.
 */
export function deriveInspectedDates({ equipment, events }: NotebookData): Equipment[] {
  const inspectionsByEquipmentId = groupByKey(
    events.filter(({ type, status }) => type === 'inspection' && status === 'done'),
    ({ equipmentId }) => equipmentId,
  );
  return equipment.map((item) => {
    const inspectionDates = (inspectionsByEquipmentId.get(item.id) ?? []).map(({ date }) => date);
    const loggedDate = inspectionDates.sort().at(-1) ?? null;
    const unloggedDate = isLaterDate(item.lastInspectedDate, loggedDate) ? item.lastInspectedDate : null;
    const manualInspectedDate = item.manualInspectedDate ?? unloggedDate;
    const lastInspectedDate = isLaterDate(manualInspectedDate, loggedDate) ? manualInspectedDate : loggedDate;
    return { ...item, manualInspectedDate, lastInspectedDate };
  });
}

/** Null is earlier than every date. */
function isLaterDate(date: IsoDate | null, otherDate: IsoDate | null): boolean {
  return date !== null && (otherDate === null || date > otherDate);
}
