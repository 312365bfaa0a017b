import { addMonthsToDate, countDaysBetween } from '@/lib/utils/dates';
import type { IsoDate } from '@/types/common';
import type { EquipmentDetail } from '@/types/equipment';
import { HEALTH_STATUSES, type HealthOptions, type HealthStatus } from '@/types/health';

export type EquipmentSchedule = Pick<
  EquipmentDetail,
  'installedDate' | 'lastInspectedDate' | 'lastReplacedDate' | 'inspectionCycleMonths' | 'expectedLifeYears'
>;

export type ServiceLife = { startDate: IsoDate; endDate: IsoDate; yearCount: number };

/** Returns null unless the item has an expected life and an installation or replacement date. */
export function getServiceLife({
  installedDate,
  lastReplacedDate,
  expectedLifeYears,
}: EquipmentSchedule): ServiceLife | null {
  const startDate = findLatestDate([installedDate, lastReplacedDate]);
  if (!startDate || !expectedLifeYears) return null;
  return {
    startDate,
    endDate: addMonthsToDate(startDate, expectedLifeYears * 12),
    yearCount: expectedLifeYears,
  };
}

/** Returns null unless the item has an inspection cycle and at least one date. */
export function getNextDueDate(equipment: EquipmentSchedule): IsoDate | null {
  const cycleStartDate = getCycleStartDate(equipment);
  if (!cycleStartDate || !equipment.inspectionCycleMonths) return null;
  return addMonthsToDate(cycleStartDate, equipment.inspectionCycleMonths);
}

export function getInspectionStatus(dueDate: IsoDate, { today, dueSoonDays }: HealthOptions): HealthStatus {
  if (dueDate < today) return 'overdue';
  return countDaysBetween(today, dueDate) <= dueSoonDays ? 'due_soon' : 'ok';
}

export function getAgeStatus({ startDate, endDate, yearCount }: ServiceLife, today: IsoDate): HealthStatus {
  if (endDate <= today) return 'overdue';
  const ninetyPercentMonthCount = Math.ceil((yearCount * 12 * 9) / 10);
  return addMonthsToDate(startDate, ninetyPercentMonthCount) <= today ? 'due_soon' : 'ok';
}

export function getHealthStatus(equipment: EquipmentSchedule, options: HealthOptions): HealthStatus {
  if (!getCycleStartDate(equipment)) return 'unknown';
  const dueDate = getNextDueDate(equipment);
  const serviceLife = getServiceLife(equipment);
  const inspectionStatus = dueDate ? getInspectionStatus(dueDate, options) : 'ok';
  const ageStatus = serviceLife ? getAgeStatus(serviceLife, options.today) : 'ok';
  return compareSeverity(inspectionStatus, ageStatus) <= 0 ? inspectionStatus : ageStatus;
}

/** Orders the more severe status first. */
export function compareSeverity(first: HealthStatus, second: HealthStatus): number {
  return HEALTH_STATUSES.indexOf(first) - HEALTH_STATUSES.indexOf(second);
}

function getCycleStartDate({
  installedDate,
  lastReplacedDate,
  lastInspectedDate,
}: EquipmentSchedule): IsoDate | null {
  return findLatestDate([installedDate, lastReplacedDate, lastInspectedDate]);
}

function findLatestDate(dates: (IsoDate | null)[]): IsoDate | null {
  return dates.filter(Boolean).sort().at(-1) ?? null;
}
