import { z } from 'zod';

import type { RentChange, Tenancy } from '@/types/tenancy';

import { allowNull, dateSchema, idSchema, moneySchema, notesSchema, optionalNameSchema } from './fields';

export const tenancySchema = z
  .object({
    id: idSchema,
    unitId: idSchema,
    startDate: dateSchema,
    endDate: allowNull(dateSchema),
    rent: moneySchema,
    commonFee: moneySchema,
    deposit: moneySchema,
    moveOutReason: notesSchema,
    tenantName: optionalNameSchema,
  })
  .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, {
    path: ['endDate'],
    error: 'Enter a move-out date on or after the move-in date.',
  }) satisfies z.ZodType<Tenancy>;

export const rentChangeSchema = z.object({
  id: idSchema,
  tenancyId: idSchema,
  effectiveDate: dateSchema,
  oldRent: moneySchema,
  newRent: moneySchema,
}) satisfies z.ZodType<RentChange>;
