import { formatDate } from '@/lib/utils/format-date';
import { parseInput } from '@/lib/validations/parse-input';
import { moveInInputSchema } from '@/lib/validations/tenancy';
import type { IsoDate } from '@/types/common';
import type { MoveInInput, RentChange, Tenancy, TenancyHistory } from '@/types/tenancy';

import { assertDatesWithinLimit } from './date-limit';
import { RuleViolationError } from './rule-violation';
import { areTenanciesOverlapping, isTenancyActive, type TenancyPeriod } from './tenancy';

/**
 * Applies every rule of a move-in that needs no other row, and returns the values to store.
 * `stored` is null for a new tenancy.
 */
export function validateMoveIn(input: MoveInInput, stored: Tenancy | null, today: IsoDate): MoveInInput {
  const moveIn = parseInput(moveInInputSchema, input);
  assertDatesWithinLimit(['startDate', 'endDate'], moveIn, stored, today);
  return moveIn.endDate === null ? { ...moveIn, moveOutReason: null } : moveIn;
}

/** Throws if `tenancy` overlaps another of `unitTenancies`, which may include its own stored version. */
export function assertNoOverlap(tenancy: Tenancy, unitTenancies: readonly Tenancy[]): void {
  const conflict = unitTenancies.find(
    (other) => other.id !== tenancy.id && areTenanciesOverlapping(tenancy, other),
  );
  if (!conflict) return;
  const field = isTenancyActive(conflict, tenancy.startDate) ? 'startDate' : 'endDate';
  const startCorrection =
    conflict.endDate === null ? 'Record its move-out first.' : 'Enter a move-in date after its last day.';
  const correction =
    field === 'startDate' ? startCorrection : 'This tenancy needs a move-out date before that move-in.';
  throw new RuleViolationError({
    rule: 'tenancyOverlap',
    field,
    value: tenancy[field],
    userMessage: `This overlaps the tenancy ${describePeriod(conflict)}. ${correction}`,
  });
}

/** Throws if an edit of the tenancy's dates leaves one of its rent changes outside it. */
export function assertTenancyCoversRentChanges({ tenancy, rentChanges }: TenancyHistory): void {
  const change = rentChanges.find(({ effectiveDate }) => !isTenancyActive(tenancy, effectiveDate));
  if (!change) return;
  const field = change.effectiveDate < tenancy.startDate ? 'startDate' : 'endDate';
  throw new RuleViolationError({
    rule: 'tenancyCoversRentChanges',
    field,
    value: tenancy[field],
    userMessage: `The rent change on ${formatDate(change.effectiveDate)} would fall outside this tenancy. Move or delete it first.`,
  });
}

export function assertEffectiveDateInTenancy(tenancy: Tenancy, effectiveDate: IsoDate): void {
  if (isTenancyActive(tenancy, effectiveDate)) return;
  throw new RuleViolationError({
    rule: 'effectiveDateInTenancy',
    field: 'effectiveDate',
    value: effectiveDate,
    userMessage: `Enter a date within the tenancy ${describePeriod(tenancy)}.`,
  });
}

/** Returns the changes that a move-out on `endDate` cancels. */
export function listRentChangesAfter(
  rentChanges: readonly RentChange[],
  endDate: IsoDate | null,
): RentChange[] {
  return rentChanges.filter(({ effectiveDate }) => endDate !== null && effectiveDate > endDate);
}

export function describePeriod({ startDate, endDate }: TenancyPeriod): string {
  return `from ${formatDate(startDate)} ${endDate === null ? 'onward' : `to ${formatDate(endDate)}`}`;
}
