import { type ReactElement, useState } from 'react';

import { FormBoundary } from '@/components/form/FormBoundary';
import type { FormValues } from '@/components/form/use-entity-form';
import { useBuildings } from '@/lib/hooks/use-buildings';
import { useEventWithBuildings } from '@/lib/hooks/use-events';
import { useToday } from '@/lib/hooks/use-today';
import type { Building } from '@/types/building';
import type { IsoDate } from '@/types/common';
import type { EventInput } from '@/types/event';

import type { EventPrefill } from './event-routes';
import { EventForm } from './EventForm';

export function NewEventScreen({ initialPrefill }: { initialPrefill: EventPrefill }): ReactElement {
  const today = useToday();
  const [{ prefill, savedCount }, setEntry] = useState({ prefill: initialPrefill, savedCount: 0 });
  return (
    <FormBoundary query={useBuildings()} title="Add record" subject="your buildings">
      {(buildings) => (
        <EventForm
          key={savedCount}
          buildings={buildings}
          defaultValues={buildDefaultValues(prefill, buildings, today)}
          onAddAnother={(savedInput) =>
            setEntry({ prefill: buildNextPrefill(savedInput, initialPrefill), savedCount: savedCount + 1 })
          }
        />
      )}
    </FormBoundary>
  );
}

export function EditEventScreen({ eventId }: { eventId: string }): ReactElement {
  return (
    <FormBoundary query={useEventWithBuildings(eventId)} title="Edit record" subject="this record">
      {({ event, buildings }) => <EventForm buildings={buildings} defaultValues={event} event={event} />}
    </FormBoundary>
  );
}

/** Keeps the building and type, and the unit or equipment that the form was opened for. */
function buildNextPrefill(
  { buildingId, type, unitId, equipmentId }: EventInput,
  initialPrefill: EventPrefill,
): EventPrefill {
  return {
    buildingId,
    type,
    unitId: unitId === initialPrefill.unitId ? unitId : undefined,
    equipmentId: equipmentId === initialPrefill.equipmentId ? equipmentId : undefined,
  };
}

function buildDefaultValues(
  prefill: EventPrefill,
  buildings: readonly Building[],
  today: IsoDate,
): FormValues<EventInput> {
  return {
    buildingId: prefill.buildingId ?? findOnlyBuilding(buildings)?.id ?? null,
    unitId: prefill.unitId ?? null,
    equipmentId: prefill.equipmentId ?? null,
    type: prefill.type ?? 'repair',
    title: prefill.title ?? null,
    date: today,
    cost: null,
    costCategory: null,
    status: 'done',
    isReplacement: false,
    counterpart: null,
    notes: null,
  };
}

/** Returns the only building, or else the only owned building. */
function findOnlyBuilding(buildings: readonly Building[]): Building | undefined {
  const candidates =
    buildings.length > 1 ? buildings.filter(({ ownershipStatus }) => ownershipStatus === 'owned') : buildings;
  return candidates.length === 1 ? candidates[0] : undefined;
}
