import { resolveCostCategory } from '@/lib/domain/event-rules';
import { addDaysToDate } from '@/lib/utils/dates';
import type { IsoDate } from '@/types/common';
import type { BuildingEvent } from '@/types/event';

import type { SampleContext } from './sample-context';
import { EVENT_TEMPLATES } from './sample-text';

type EventFields = Pick<BuildingEvent, 'buildingId' | 'type' | 'date' | 'title'> & Partial<BuildingEvent>;

export function addEvent({ data, createId }: SampleContext, fields: EventFields): void {
  const event: BuildingEvent = {
    id: createId(),
    unitId: null,
    equipmentId: null,
    cost: null,
    costCategory: null,
    counterpart: null,
    status: 'done',
    isReplacement: false,
    notes: null,
    linkedId: null,
    ...fields,
  };
  data.events.push({ ...event, costCategory: resolveCostCategory(event) });
}

/** Adds repairs, contacts and expenses since `firstDate` until the notebook has `eventCount` events. */
export function addRoutineEvents(context: SampleContext, eventCount: number, firstDate: IsoDate): void {
  const { data, today, pickItem, pickInteger, pickDate } = context;
  const yesterday = addDaysToDate(today, -1);
  while (data.events.length < eventCount) {
    const unit = pickItem(data.units);
    const { baseCost, isUnitEvent, ...fields } = pickItem(EVENT_TEMPLATES);
    addEvent(context, {
      ...fields,
      buildingId: unit.buildingId,
      unitId: isUnitEvent ? unit.id : null,
      date: pickDate(firstDate, yesterday),
      cost: baseCost === undefined ? null : baseCost + pickInteger(0, baseCost / 100) * 100,
    });
  }
}
