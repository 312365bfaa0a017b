import type { TenancyEventType } from '@/types/event';
import type { UnitSummary } from '@/types/occupancy';

/** Returns the form that records `type` on `unit`, or null if the unit has no tenancy to apply it to. */
export function getTenancyFormPath(type: TenancyEventType, unit: UnitSummary): string | null {
  if (type === 'move_in') return `/forms/move-in/new?unitId=${unit.id}`;
  const tenancy = unit.currentTenancy ?? unit.nextTenancy;
  if (tenancy === null) return null;
  return type === 'move_out'
    ? `/forms/move-out/${tenancy.id}`
    : `/forms/rent-change/new?tenancyId=${tenancy.id}`;
}
