import { MAX_UNITS_PER_BUILDING } from '@/lib/constants/limits';
import { createRange } from '@/lib/utils/collections';

import { RuleViolationError } from './rule-violation';

/** Returns the form in which unit labels must be unique within a building. */
function normalizeUnitLabel(label: string): string {
  return label.normalize('NFKC').trim();
}

/** Throws unless `units`, the complete set of one building, is within the limit and has unique labels. */
export function assertValidUnitSet(units: readonly { label: string }[]): void {
  if (units.length > MAX_UNITS_PER_BUILDING) {
    throw new RuleViolationError({
      rule: 'maxUnitsPerBuilding',
      field: 'unitCount',
      value: units.length,
      userMessage: `A building can have up to ${MAX_UNITS_PER_BUILDING} units. This would make ${units.length}.`,
    });
  }
  const normalizedLabels = new Set<string>();
  for (const { label } of units) {
    const normalizedLabel = normalizeUnitLabel(label);
    if (normalizedLabels.has(normalizedLabel)) {
      throw new RuleViolationError({
        rule: 'uniqueUnitLabel',
        field: 'label',
        value: label,
        userMessage: `This building already has a unit ${normalizedLabel}. Use another label.`,
      });
    }
    normalizedLabels.add(normalizedLabel);
  }
}

/**
 * Returns the labels of each floor, [['101', '102'], ['201', '202']] for two floors of two units,
 * without the labels of `existingUnits` and without empty floors.
 */
export function generateUnitLabels(
  floorCount: number,
  unitsPerFloor: number,
  existingUnits: readonly { label: string }[],
): string[][] {
  const existingLabels = new Set(existingUnits.map(({ label }) => normalizeUnitLabel(label)));
  return createRange(1, floorCount)
    .map((floor) => createRange(1, unitsPerFloor).map((unitNumber) => String(floor * 100 + unitNumber)))
    .map((labels) => labels.filter((label) => !existingLabels.has(label)))
    .filter((labels) => labels.length > 0);
}
