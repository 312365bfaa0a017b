import { countDaysBetween, countMonthsBetween } from '@/lib/utils/dates';
import { formatDate } from '@/lib/utils/format-date';
import { formatCount } from '@/lib/utils/format-number';
import type { IsoDate } from '@/types/common';
import type { HealthOptions, HealthStatus } from '@/types/health';

import {
  type EquipmentSchedule,
  getAgeStatus,
  getHealthStatus,
  getInspectionStatus,
  getNextDueDate,
  getServiceLife,
  type ServiceLife,
} from './equipment-schedule';

export type EquipmentHealth = {
  status: HealthStatus;
  /** One lowercase phrase per evaluated rule or missing input, with the cause of `status` first. */
  reasons: string[];
  /** Whether the item's age makes it overdue or due soon, so that an inspection cannot resolve it. */
  isAgeCause: boolean;
  nextDueDate: IsoDate | null;
  /** Whole months of age as a percentage of the expected life, rounded down. It can exceed 100. */
  lifeUsedPct: number | null;
};

export function evaluateEquipmentHealth(
  equipment: EquipmentSchedule,
  options: HealthOptions,
): EquipmentHealth {
  const { today } = options;
  const status = getHealthStatus(equipment, options);
  const nextDueDate = getNextDueDate(equipment);
  const serviceLife = getServiceLife(equipment);
  const isAgeCause = status !== 'ok' && serviceLife !== null && getAgeStatus(serviceLife, today) === status;

  const inspectionReasons = nextDueDate ? [describeInspection(nextDueDate, options)] : [];
  const ageReasons = serviceLife ? [describeAge(serviceLife, today)] : [];
  const reasons = isAgeCause ? [...ageReasons, ...inspectionReasons] : [...inspectionReasons, ...ageReasons];
  if (status === 'unknown') reasons.push('no dates recorded');
  else if (equipment.expectedLifeYears && !serviceLife)
    reasons.push('add the installed date to track its age');
  else if (reasons.length === 0) reasons.push('add an inspection cycle or expected life to track it');

  const lifeUsedPct =
    serviceLife && Math.floor((getAgeInMonths(serviceLife, today) * 100) / (serviceLife.yearCount * 12));
  return { status, reasons, isAgeCause, nextDueDate, lifeUsedPct };
}

function describeInspection(dueDate: IsoDate, options: HealthOptions): string {
  const { today } = options;
  const status = getInspectionStatus(dueDate, options);
  if (status === 'overdue') return `inspection ${describeInterval(dueDate, today)} overdue`;
  if (status === 'ok') return `next inspection ${formatDate(dueDate)}`;
  return dueDate === today ? 'inspection due today' : `inspection due in ${describeInterval(today, dueDate)}`;
}

function describeInterval(startDate: IsoDate, endDate: IsoDate): string {
  const monthCount = countMonthsBetween(startDate, endDate);
  return monthCount > 0
    ? formatCount(monthCount, 'month')
    : formatCount(countDaysBetween(startDate, endDate), 'day');
}

function describeAge(serviceLife: ServiceLife, today: IsoDate): string {
  const ageInYears = Math.floor(getAgeInMonths(serviceLife, today) / 12);
  return `${ageInYears} of ${formatCount(serviceLife.yearCount, 'year')} used`;
}

function getAgeInMonths({ startDate }: ServiceLife, today: IsoDate): number {
  return Math.max(countMonthsBetween(startDate, today), 0);
}
