import { z } from 'zod';

import type { MoveInInput, MoveOutInput, RentChange, RentChangeInput, Tenancy } from '@/types/tenancy';

import { allowNull, dateSchema, idSchema, moneySchema, notesSchema, optionalNameSchema } from './fields';

const tenancyTermsSchema = z
  .object({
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
  });

export const moveInInputSchema = tenancyTermsSchema.safeExtend({
  notes: notesSchema,
}) satisfies z.ZodType<MoveInInput>;

export const moveOutInputSchema = z.object({
  endDate: dateSchema,
  moveOutReason: notesSchema,
}) satisfies z.ZodType<MoveOutInput>;

export const tenancySchema = tenancyTermsSchema.safeExtend({
  id: idSchema,
  unitId: idSchema,
}) satisfies z.ZodType<Tenancy>;

export const rentChangeInputSchema = z.object({
  effectiveDate: dateSchema,
  newRent: moneySchema,
}) satisfies z.ZodType<RentChangeInput>;

export const rentChangeSchema = rentChangeInputSchema.extend({
  id: idSchema,
  tenancyId: idSchema,
  oldRent: moneySchema,
}) satisfies z.ZodType<RentChange>;
