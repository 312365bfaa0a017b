import { z } from 'zod';

import type { Scenario, ScenarioInput } from '@/types/scenario';

import {
  allowNull,
  createIntegerSchema,
  createNameSchema,
  idSchema,
  moneySchema,
  percentageSchema,
  timestampSchema,
} from './fields';

export const scenarioInputSchema = z.object({
  name: createNameSchema('Enter a name for the scenario.'),
  annualRentFull: moneySchema,
  vacancyRatePct: percentageSchema,
  annualOpex: moneySchema,
  price: moneySchema,
  costs: moneySchema,
  loanAmount: moneySchema,
  interestPct: percentageSchema,
  termYears: createIntegerSchema(1, 50),
  annualRentDeclinePct: allowNull(percentageSchema).transform((declinePct) => declinePct ?? 0),
}) satisfies z.ZodType<ScenarioInput>;

export const scenarioSchema = scenarioInputSchema.extend({
  id: idSchema,
  buildingId: idSchema,
  createdAt: timestampSchema,
}) satisfies z.ZodType<Scenario>;
