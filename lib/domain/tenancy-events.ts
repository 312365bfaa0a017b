import { formatNumber } from '@/lib/utils/format-number';
import type { BuildingEvent } from '@/types/event';
import type { TenancyHistory } from '@/types/tenancy';

type DerivedFields = Pick<BuildingEvent, 'type' | 'linkedId' | 'date' | 'title'> &
  Partial<Pick<BuildingEvent, 'notes'>>;

type LinkedEventSource = TenancyHistory & { buildingId: string; moveInNotes: string | null };

/**
 * Returns one event for the move-in, each rent change and the move-out, if any. An event in
 * `storedEvents` keeps its id and the fields that are not derived from the tenancy.
 */
export function buildLinkedEvents(
  { tenancy, rentChanges, buildingId, moveInNotes }: LinkedEventSource,
  storedEvents: readonly BuildingEvent[],
  createId: () => string,
): BuildingEvent[] {
  const derivedEvents: DerivedFields[] = [
    { type: 'move_in', linkedId: tenancy.id, date: tenancy.startDate, title: 'Move-in', notes: moveInNotes },
  ];
  for (const { id, effectiveDate, newRent } of rentChanges) {
    const title = `Rent change to ${formatNumber(newRent)}`;
    derivedEvents.push({ type: 'rent_change', linkedId: id, date: effectiveDate, title });
  }
  if (tenancy.endDate !== null) {
    derivedEvents.push({
      type: 'move_out',
      linkedId: tenancy.id,
      date: tenancy.endDate,
      title: 'Move-out',
      notes: tenancy.moveOutReason,
    });
  }

  return derivedEvents.map((derivedFields) => {
    const storedEvent = storedEvents.find(
      ({ type, linkedId }) => type === derivedFields.type && linkedId === derivedFields.linkedId,
    );
    const baseFields = storedEvent ?? {
      id: createId(),
      equipmentId: null,
      cost: null,
      costCategory: null,
      status: 'done' as const,
      isReplacement: false,
      notes: null,
    };
    return {
      ...baseFields,
      ...derivedFields,
      buildingId,
      unitId: tenancy.unitId,
      counterpart: tenancy.tenantName,
    };
  });
}
