import { sumValues } from '@/lib/utils/collections';
import type { UnitSummary } from '@/types/occupancy';

import { calculatePercentage } from './decimal';

/** Vacant units count at their standard rent, because a scenario deducts its vacancy rate separately. */
export function calculateAnnualRentFull(
  rentRoll: number,
  units: readonly Pick<UnitSummary, 'currentTenancy' | 'standardRent'>[],
): number {
  const vacantUnits = units.filter(({ currentTenancy }) => currentTenancy === null);
  return 12 * (rentRoll + sumValues(vacantUnits, ({ standardRent }) => standardRent));
}

/** Returns a percentage, or null if `price` is null or 0. */
export function calculateGrossYield(annualRentFull: number, price: number | null): number | null {
  return calculatePercentage(annualRentFull, price ?? 0);
}
