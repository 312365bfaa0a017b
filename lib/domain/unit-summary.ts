import { compareStrings } from '@/lib/utils/collections';
import type { IsoDate } from '@/types/common';
import type { UnitStatus, UnitSummary } from '@/types/occupancy';
import type { RentChange, Tenancy } from '@/types/tenancy';
import type { Unit } from '@/types/unit';

import { getRentOnDate } from './rent';
import { isTenancyActive } from './tenancy';

export function summarizeUnit(
  unit: Unit,
  unitTenancies: readonly Tenancy[],
  rentChanges: readonly RentChange[],
  today: IsoDate,
): UnitSummary {
  const currentTenancy = unitTenancies.find((tenancy) => isTenancyActive(tenancy, today)) ?? null;
  const [nextTenancy = null] = unitTenancies
    .filter(({ startDate }) => startDate > today)
    .sort((first, second) => compareStrings(first.startDate, second.startDate));
  return {
    ...unit,
    status: getUnitStatus(currentTenancy, nextTenancy),
    currentTenancy,
    currentRent: currentTenancy && getRentOnDate(currentTenancy, rentChanges, today),
    nextTenancy,
  };
}

/** Returns the first vacant unit after `unitId` in `units`, wrapping to the start of the array. */
export function findNextVacantUnit(units: readonly UnitSummary[], unitId: string): UnitSummary | null {
  const index = units.findIndex(({ id }) => id === unitId);
  const candidates = [...units.slice(index + 1), ...units.slice(0, index)];
  return candidates.find(({ status }) => status === 'vacant') ?? null;
}

function getUnitStatus(currentTenancy: Tenancy | null, nextTenancy: Tenancy | null): UnitStatus {
  if (currentTenancy) return currentTenancy.endDate === null ? 'occupied' : 'leaving';
  return nextTenancy ? 'reserved' : 'vacant';
}
