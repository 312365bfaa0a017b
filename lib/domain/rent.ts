import { compareStrings } from '@/lib/utils/collections';
import type { IsoDate } from '@/types/common';
import type { RentChange, Tenancy } from '@/types/tenancy';

/**
 * Returns the `newRent` of the latest change effective on or before `date`, else the initial rent.
 * `rentChanges` may be in any order; changes of other tenancies are ignored.
 */
export function getRentOnDate(
  tenancy: Pick<Tenancy, 'id' | 'rent'>,
  rentChanges: readonly RentChange[],
  date: IsoDate,
): number {
  const sortedChanges = rentChanges
    .filter((change) => change.tenancyId === tenancy.id)
    .sort((first, second) => compareStrings(first.effectiveDate, second.effectiveDate));
  const effectiveChange = sortedChanges.findLast((change) => change.effectiveDate <= date);
  return effectiveChange?.newRent ?? sortedChanges[0]?.oldRent ?? tenancy.rent;
}
