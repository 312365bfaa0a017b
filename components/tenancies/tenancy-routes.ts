import type { TenancyEventType } from '@/types/event';
import type { UnitSummary } from '@/types/occupancy';

const LINKED_FORM_PATHS: Record<TenancyEventType, string> = {
  move_in: '/forms/move-in',
  move_out: '/forms/move-out',
  rent_change: '/forms/rent-change',
};

/** `linkedId` identifies the tenancy of a move-in or move-out, or the rent change. */
export function getLinkedFormPath(type: TenancyEventType, linkedId: string): string {
  return `${LINKED_FORM_PATHS[type]}/${linkedId}`;
}

export function getNewMoveInPath(unitId: string): string {
  return `/forms/move-in/new?unitId=${unitId}`;
}

export function getNewRentChangePath(tenancyId: string): string {
  return `/forms/rent-change/new?tenancyId=${tenancyId}`;
}

/** Returns the form that records `type` on `unit`, or null if the unit has no tenancy to apply it to. */
export function getTenancyFormPath(type: TenancyEventType, unit: UnitSummary): string | null {
  if (type === 'move_in') return getNewMoveInPath(unit.id);
  const tenancy = unit.currentTenancy ?? unit.nextTenancy;
  if (tenancy === null) return null;
  return type === 'move_out' ? getLinkedFormPath('move_out', tenancy.id) : getNewRentChangePath(tenancy.id);
}
