import { sortByLabel } from '@/lib/utils/collections';
import type { EquipmentDetail } from '@/types/equipment';
import {
  type BuildingHealth,
  type EquipmentWithStatus,
  HEALTH_STATUSES,
  type HealthOptions,
  type HealthStatus,
} from '@/types/health';

import { calculatePercentage } from './decimal';
import { compareSeverity, getHealthStatus } from './equipment-schedule';

export function summarizeBuildingHealth(items: readonly { status: HealthStatus }[]): BuildingHealth {
  const countByStatus = { overdue: 0, due_soon: 0, unknown: 0, ok: 0 };
  for (const { status } of items) countByStatus[status] += 1;
  return {
    status: HEALTH_STATUSES.find((status) => countByStatus[status] > 0) ?? null,
    scorePct: calculatePercentage(countByStatus.ok, items.length),
    countByStatus,
  };
}

/** Adds each item's status, and sorts by descending severity and then by name and unit. */
export function rankEquipment(
  items: readonly EquipmentDetail[],
  options: HealthOptions,
): EquipmentWithStatus[] {
  return sortByLabel(items, ({ name, unitLabel }) => `${name} ${unitLabel ?? ''}`)
    .map((item) => ({ ...item, status: getHealthStatus(item, options) }))
    .sort((first, second) => compareSeverity(first.status, second.status));
}
