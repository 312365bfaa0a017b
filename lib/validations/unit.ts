import { z } from 'zod';

import type { Unit, UnitInput } from '@/types/unit';

import {
  allowNull,
  createDecimalSchema,
  createNameSchema,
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
