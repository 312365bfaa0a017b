import { router } from 'expo-router';

import { openNewEventForm } from '@/components/events/event-routes';
import { MAX_NAME_LENGTH } from '@/lib/constants/limits';
import { appendWithinLength } from '@/lib/utils/format-text';
import type { Equipment } from '@/types/equipment';

export function openNewEquipmentForm(buildingId: string): void {
  router.navigate(`/forms/equipment/new?buildingId=${buildingId}`);
}

export function openEquipmentForm(equipmentId: string, origin?: 'detail'): void {
  router.navigate({ pathname: `/forms/equipment/${equipmentId}`, params: { origin } });
}

export function openEquipmentDetail(equipmentId: string): void {
  router.navigate(`/buildings/equipment/${equipmentId}`);
}

/** Opens the event form with every required field filled in for `equipment`. */
export function openMaintenanceForm(
  { id, buildingId, unitId, name }: Equipment,
  type: 'inspection' | 'repair',
): void {
  const title = appendWithinLength(name, ` ${type}`, MAX_NAME_LENGTH);
  openNewEventForm({ buildingId, equipmentId: id, unitId: unitId ?? undefined, type, title });
}
