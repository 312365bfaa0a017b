import { z } from 'zod';

import { CURRENCIES, type Preferences, THEME_MODES } from '@/types/settings';

import { allowNull, createIntegerSchema } from './fields';

export const preferencesSchema = z.object({
  currency: z.enum(CURRENCIES),
  dueSoonDays: createIntegerSchema(0, 365),
  theme: allowNull(z.enum(THEME_MODES)).transform((theme) => theme ?? 'system'),
}) satisfies z.ZodType<Preferences>;
