import { z } from 'zod';

import { MAX_ADDRESS_LENGTH, MIN_YEAR } from '@/lib/constants/limits';
import { type Building, type BuildingInput, OWNERSHIP_STATUSES, STRUCTURES } from '@/types/building';

import {
  allowNull,
  createNameSchema,
  createOptionalTextSchema,
  dateSchema,
  floorCountSchema,
  idSchema,
  moneySchema,
  notesSchema,
  timestampSchema,
} from './fields';

export const YEAR_BUILT_MESSAGE = `Enter a year from ${MIN_YEAR} to next year.`;

export const buildingInputSchema = z
  .object({
    name: createNameSchema('Enter a name for the building.'),
    address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
    structure: z.enum(STRUCTURES),
    yearBuilt: allowNull(
      z.int(YEAR_BUILT_MESSAGE).min(MIN_YEAR, YEAR_BUILT_MESSAGE).max(9999, YEAR_BUILT_MESSAGE),
    ),
    floors: allowNull(floorCountSchema),
    purchaseDate: allowNull(dateSchema),
    purchasePrice: allowNull(moneySchema),
    acquisitionCosts: allowNull(moneySchema),
    notes: notesSchema,
    ownershipStatus: allowNull(z.enum(OWNERSHIP_STATUSES)).transform((status) => status ?? 'owned'),
    soldDate: allowNull(dateSchema),
  })
  .refine(({ ownershipStatus, soldDate }) => ownershipStatus !== 'sold' || soldDate !== null, {
    path: ['soldDate'],
    error: 'Enter the date you sold it.',
  })
  .refine(({ ownershipStatus, soldDate }) => ownershipStatus === 'sold' || soldDate === null, {
    path: ['soldDate'],
    error: 'Only a sold building has a sale date.',
  })
  .refine(
    ({ purchaseDate, soldDate }) => purchaseDate === null || soldDate === null || purchaseDate <= soldDate,
    {
      path: ['soldDate'],
      error: 'Enter a date on or after the purchase date.',
    },
  ) satisfies z.ZodType<BuildingInput>;

export const buildingSchema = buildingInputSchema.safeExtend({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<Building>;
