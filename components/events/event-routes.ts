import { router } from 'expo-router';

import { getLinkedFormPath } from '@/components/tenancies/tenancy-routes';
import { isTenancyEventType } from '@/lib/domain/tenancy';
import type { BuildingEvent, EventType } from '@/types/event';

/** The route parameters of the new-event form. */
export type EventPrefill = {
  buildingId?: string;
  unitId?: string;
  equipmentId?: string;
  type?: EventType;
  title?: string;
};

export function openNewEventForm(prefill: EventPrefill): void {
  router.navigate({ pathname: '/forms/event/new', params: prefill });
}

/** Opens a linked event in the form of its tenancy or rent change, and any other in the event form. */
export function openEvent({ id, type, linkedId }: BuildingEvent): void {
  const isLinked = linkedId !== null && isTenancyEventType(type);
  router.navigate(isLinked ? getLinkedFormPath(type, linkedId) : `/forms/event/${id}`);
}
