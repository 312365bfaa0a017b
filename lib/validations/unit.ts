import { z } from 'zod';

import type { Unit, UnitBatchInput, UnitInput } from '@/types/unit';

import {
  allowNull,
  createDecimalSchema,
  createIntegerSchema,
  createNameSchema,
  floorCountSchema,
  idSchema,
  moneySchema,
  optionalNameSchema,
} from './fields';

export const unitInputSchema = z.object({
  label: createNameSchema('Enter a label, such as 101.'),
  layout: optionalNameSchema,
  areaM2: allowNull(createDecimalSchema(100_000, 2)),
  standardRent: moneySchema,
}) satisfies z.ZodType<UnitInput>;

export const unitSchema = unitInputSchema.extend({
  id: idSchema,
  buildingId: idSchema,
}) satisfies z.ZodType<Unit>;

export const unitBatchInputSchema = unitInputSchema.omit({ label: true }).extend({
  floorCount: floorCountSchema,
  // A generated label has two digits for the unit number.
  unitsPerFloor: createIntegerSchema(1, 99),
}) satisfies z.ZodType<UnitBatchInput>;
