import { router } from 'expo-router';

import { isTenancyEventType } from '@/lib/domain/tenancy';
import type { BuildingEvent, EventType, TenancyEventType } from '@/types/event';

/** The route parameters of the new-event form. */
export type EventPrefill = {
  buildingId?: string;
  unitId?: string;
  equipmentId?: string;
  type?: EventType;
  title?: string;
};

const LINKED_FORM_PATHS: Record<TenancyEventType, string> = {
  move_in: '/forms/move-in',
  move_out: '/forms/move-out',
  rent_change: '/forms/rent-change',
};

export function openNewEventForm(prefill: EventPrefill): void {
  router.navigate({ pathname: '/forms/event/new', params: prefill });
}

/** Opens a linked event in the form of its tenancy or rent change, and any other in the event form. */
export function openEvent({ id, type, linkedId }: BuildingEvent): void {
  const isLinked = linkedId !== null && isTenancyEventType(type);
  router.navigate(isLinked ? `${LINKED_FORM_PATHS[type]}/${linkedId}` : `/forms/event/${id}`);
}
