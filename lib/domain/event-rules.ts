import { eventInputSchema } from '@/lib/validations/event';
import { parseInput } from '@/lib/validations/parse-input';
import type { IsoDate } from '@/types/common';
import type { CostCategory, EventInput, EventType } from '@/types/event';

import { assertDatesWithinLimit } from './date-limit';
import { RuleViolationError } from './rule-violation';
import { isTenancyEventType } from './tenancy';

export function getDefaultCostCategory(type: EventType): CostCategory {
  return type === 'repair' || type === 'inspection' ? 'repairs' : 'other';
}

/** Returns the category under which the event's cost is reported, or null if it has no cost. */
export function resolveCostCategory({
  type,
  cost,
  costCategory,
}: Pick<EventInput, 'type' | 'cost' | 'costCategory'>): CostCategory | null {
  return cost === null ? null : (costCategory ?? getDefaultCostCategory(type));
}

export function canBeReplacement({ type, equipmentId }: Pick<EventInput, 'type' | 'equipmentId'>): boolean {
  return type === 'repair' && equipmentId !== null;
}

/**
 * Applies every rule of an unlinked event that needs no other row, and returns the values to store.
 * `stored` is null for a new event.
 */
export function validateEvent(input: EventInput, stored: EventInput | null, today: IsoDate): EventInput {
  const parsed = parseInput(eventInputSchema, input);
  const event = {
    ...parsed,
    costCategory: resolveCostCategory(parsed),
    isReplacement: parsed.isReplacement && canBeReplacement(parsed),
  };
  assertDatesWithinLimit(['date'], event, stored, today);

  if (isTenancyEventType(event.type) && event.type !== stored?.type) {
    throw new RuleViolationError({
      rule: 'tenancyEventRequiresTenancy',
      field: 'type',
      value: event.type,
      userMessage: 'Move-ins, move-outs and rent changes are recorded on their unit.',
    });
  }
  const isUnchanged = stored !== null && stored.date === event.date && isCompletedMaintenance(stored);
  if (event.date > today && isCompletedMaintenance(event) && !isUnchanged) {
    throw new RuleViolationError({
      rule: 'futureMaintenanceIsOpen',
      field: 'date',
      value: event.date,
      userMessage: `${event.isReplacement ? 'A replacement' : 'An inspection'} can't be done in the future. Use today or earlier, or keep it open.`,
    });
  }
  return event;
}

function isCompletedMaintenance({ type, status, isReplacement }: EventInput): boolean {
  return status === 'done' && (type === 'inspection' || isReplacement);
}
