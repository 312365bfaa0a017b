import { areTenanciesOverlapping, isTenancyActive } from '@/lib/domain/tenancy';
import { describePeriod } from '@/lib/domain/tenancy-rules';
import { compareStrings } from '@/lib/utils/collections';
import { formatDate } from '@/lib/utils/format-date';
import type { RentChange, Tenancy } from '@/types/tenancy';

import { createRowError, type RowLocation } from './backup-error';
import { visitRows } from './batches';
import { resolveReference, type RowIndex } from './row-index';

/** Throws unless each tenancy's unit exists and no two tenancies of a unit overlap. */
export function assertValidTenancies(tenancies: readonly Tenancy[], rowIndex: RowIndex): Promise<void> {
  // In order of startDate, the first overlap is always between consecutive tenancies of a unit.
  const locations = tenancies
    .map((row, index) => ({ table: 'tenancies' as const, index, row }))
    .sort((first, second) => compareStrings(first.row.startDate, second.row.startDate));
  const previousByUnitId = new Map<string, Tenancy>();

  return visitRows(locations, (location) => {
    const unit = resolveReference(rowIndex, location, 'units', location.row.unitId);
    const previous = previousByUnitId.get(unit.id);
    if (previous && areTenanciesOverlapping(previous, location.row)) {
      throw createRowError(
        location,
        `overlaps tenancy "${previous.id}" of unit "${unit.id}"`,
        `overlaps the tenancy ${describePeriod(previous)} in unit ${unit.label}.`,
      );
    }
    previousByUnitId.set(unit.id, location.row);
  });
}

/** Throws unless each change lies inside an existing tenancy and is that tenancy's only one on its date. */
export function assertValidRentChanges(
  rentChanges: readonly RentChange[],
  rowIndex: RowIndex,
): Promise<void> {
  const tenancyDateKeys = new Set<string>();
  return visitRows(rentChanges, (row, index) => {
    const location: RowLocation = { table: 'rentChanges', index, row };
    const { tenancyId, effectiveDate } = row;
    const tenancy = resolveReference(rowIndex, location, 'tenancies', tenancyId);
    if (!isTenancyActive(tenancy, effectiveDate)) {
      throw createRowError(
        location,
        `has effectiveDate ${effectiveDate} outside tenancy "${tenancyId}"`,
        `is dated ${formatDate(effectiveDate)}, outside its tenancy ${describePeriod(tenancy)}.`,
      );
    }
    const key = `${tenancyId} ${effectiveDate}`;
    if (tenancyDateKeys.has(key)) {
      throw createRowError(
        location,
        `has duplicate effectiveDate ${effectiveDate} in tenancy "${tenancyId}"`,
        `is its tenancy's second change on ${formatDate(effectiveDate)}. Keep only one.`,
      );
    }
    tenancyDateKeys.add(key);
  });
}
