import { compareStrings } from '@/lib/utils/collections';
import type { IsoDate } from '@/types/common';
import type { RentChange, Tenancy, TenancyHistory } from '@/types/tenancy';

import { calculatePercentage } from './decimal';

type TenancyRent = Pick<Tenancy, 'id' | 'rent'>;

/**
 * Returns the `newRent` of the latest change effective on or before `date`, else the initial rent.
 * `rentChanges` may be in any order; changes of other tenancies are ignored.
 */
export function getRentOnDate(
  tenancy: TenancyRent,
  rentChanges: readonly RentChange[],
  date: IsoDate,
): number {
  const sortedChanges = sortRentChanges(rentChanges.filter((change) => change.tenancyId === tenancy.id));
  const effectiveChange = sortedChanges.findLast((change) => change.effectiveDate <= date);
  return effectiveChange?.newRent ?? getInitialRent(tenancy, sortedChanges);
}

export function getInitialRent(tenancy: TenancyRent, sortedChanges: readonly RentChange[]): number {
  return sortedChanges[0]?.oldRent ?? tenancy.rent;
}

/** Derives each `oldRent` from the preceding change, and `tenancy.rent` from the latest one. */
export function rebuildRentSequence(
  tenancy: Tenancy,
  initialRent: number,
  changes: readonly Omit<RentChange, 'oldRent'>[],
): TenancyHistory {
  const sortedChanges = sortRentChanges(changes);
  return {
    tenancy: { ...tenancy, rent: sortedChanges.at(-1)?.newRent ?? initialRent },
    rentChanges: sortedChanges.map((change, index) => ({
      ...change,
      oldRent: sortedChanges[index - 1]?.newRent ?? initialRent,
    })),
  };
}

/** Returns the change as a percentage of `oldRent`, or null if `oldRent` is 0. */
export function calculateRentChangePct({
  oldRent,
  newRent,
}: Pick<RentChange, 'oldRent' | 'newRent'>): number | null {
  return calculatePercentage(newRent - oldRent, oldRent);
}

export function sortRentChanges<Change extends Pick<RentChange, 'effectiveDate'>>(
  changes: readonly Change[],
): Change[] {
  return [...changes].sort((first, second) => compareStrings(first.effectiveDate, second.effectiveDate));
}
