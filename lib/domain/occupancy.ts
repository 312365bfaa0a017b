import { compareStrings, groupByKey, sumValues } from '@/lib/utils/collections';
import type { IsoDate } from '@/types/common';
import type { Occupancy, OccupancyPoint } from '@/types/occupancy';
import type { RentChange, Tenancy } from '@/types/tenancy';

import { calculatePercentage } from './decimal';
import { getRentOnDate, sortRentChanges } from './rent';
import { isTenancyActive } from './tenancy';

export type TenancyTerms = Pick<Tenancy, 'id' | 'startDate' | 'endDate' | 'rent' | 'commonFee'>;

export type OccupancySource = {
  unitCount: number;
  tenancies: readonly TenancyTerms[];
  rentChanges: readonly RentChange[];
};

/** A change of the totals at the start of `date`, or at its end for a move-out. */
type Transition = { date: IsoDate; isEndOfDay: boolean; occupiedUnitDelta: number; rentRollDelta: number };

export function calculateOccupancy(
  { unitCount, tenancies, rentChanges }: OccupancySource,
  date: IsoDate,
): Occupancy {
  const changesByTenancy = groupByKey(rentChanges, ({ tenancyId }) => tenancyId);
  const activeTenancies = tenancies.filter((tenancy) => isTenancyActive(tenancy, date));
  const rentRoll = sumValues(activeTenancies, (tenancy) =>
    getMonthlyCharge(tenancy, changesByTenancy.get(tenancy.id) ?? [], date),
  );
  return buildOccupancy(unitCount, activeTenancies.length, rentRoll);
}

/** Returns `calculateOccupancy` for each of `dates`, computed in one sweep over the tenancies. */
export function calculateOccupancySeries(
  { unitCount, tenancies, rentChanges }: OccupancySource,
  dates: readonly IsoDate[],
): OccupancyPoint[] {
  const changesByTenancy = groupByKey(rentChanges, ({ tenancyId }) => tenancyId);
  const transitions = tenancies
    .flatMap((tenancy) => listTransitions(tenancy, changesByTenancy.get(tenancy.id) ?? []))
    .sort(
      (first, second) =>
        compareStrings(first.date, second.date) || Number(first.isEndOfDay) - Number(second.isEndOfDay),
    );
  const samples = dates
    .map((date, index) => ({ date, index }))
    .sort((first, second) => compareStrings(first.date, second.date));

  const points: OccupancyPoint[] = [];
  let occupiedUnitCount = 0;
  let rentRoll = 0;
  let transitionIndex = 0;
  for (const { date, index } of samples) {
    let transition = transitions[transitionIndex];
    while (transition && (transition.isEndOfDay ? transition.date < date : transition.date <= date)) {
      occupiedUnitCount += transition.occupiedUnitDelta;
      rentRoll += transition.rentRollDelta;
      transitionIndex += 1;
      transition = transitions[transitionIndex];
    }
    points[index] = { date, ...buildOccupancy(unitCount, occupiedUnitCount, rentRoll) };
  }
  return points;
}

export function sumOccupancies(occupancies: readonly Occupancy[]): Occupancy {
  return buildOccupancy(
    sumValues(occupancies, ({ unitCount }) => unitCount),
    sumValues(occupancies, ({ occupiedUnitCount }) => occupiedUnitCount),
    sumValues(occupancies, ({ rentRoll }) => rentRoll),
  );
}

function buildOccupancy(unitCount: number, occupiedUnitCount: number, rentRoll: number): Occupancy {
  return {
    unitCount,
    occupiedUnitCount,
    occupancyRatePct: calculatePercentage(occupiedUnitCount, unitCount),
    rentRoll,
  };
}

function getMonthlyCharge(tenancy: TenancyTerms, rentChanges: readonly RentChange[], date: IsoDate): number {
  return getRentOnDate(tenancy, rentChanges, date) + tenancy.commonFee;
}

function listTransitions(tenancy: TenancyTerms, rentChanges: readonly RentChange[]): Transition[] {
  let charge = getMonthlyCharge(tenancy, rentChanges, tenancy.startDate);
  const transitions = [
    { date: tenancy.startDate, isEndOfDay: false, occupiedUnitDelta: 1, rentRollDelta: charge },
  ];
  for (const { effectiveDate } of sortRentChanges(rentChanges)) {
    if (!isTenancyActive(tenancy, effectiveDate)) continue;
    const newCharge = getMonthlyCharge(tenancy, rentChanges, effectiveDate);
    transitions.push({
      date: effectiveDate,
      isEndOfDay: false,
      occupiedUnitDelta: 0,
      rentRollDelta: newCharge - charge,
    });
    charge = newCharge;
  }
  if (tenancy.endDate !== null) {
    transitions.push({
      date: tenancy.endDate,
      isEndOfDay: true,
      occupiedUnitDelta: -1,
      rentRollDelta: -charge,
    });
  }
  return transitions;
}
