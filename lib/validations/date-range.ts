import { z } from 'zod';

import { allowNull, dateSchema } from './fields';

/** A null bound is unbounded. */
export const dateRangeSchema = z
  .object({ startDate: allowNull(dateSchema), endDate: allowNull(dateSchema) })
  .refine(({ startDate, endDate }) => startDate === null || endDate === null || startDate <= endDate, {
    path: ['endDate'],
    error: 'Enter a date on or after the first one.',
  });
