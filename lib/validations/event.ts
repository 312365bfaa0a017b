import { z } from 'zod';

import {
  type BuildingEvent,
  COST_CATEGORIES,
  EVENT_STATUSES,
  EVENT_TYPES,
  type EventInput,
} from '@/types/event';

import {
  allowNull,
  createIdSchema,
  createNameSchema,
  dateSchema,
  idSchema,
  moneySchema,
  notesSchema,
  optionalNameSchema,
} from './fields';

export const eventInputSchema = z.object({
  buildingId: createIdSchema('Choose a building.'),
  unitId: allowNull(idSchema),
  equipmentId: allowNull(idSchema),
  type: z.enum(EVENT_TYPES),
  date: dateSchema,
  title: createNameSchema('Enter a title that says what happened.'),
  cost: allowNull(moneySchema),
  costCategory: allowNull(z.enum(COST_CATEGORIES)),
  counterpart: optionalNameSchema,
  status: z.enum(EVENT_STATUSES),
  isReplacement: allowNull(z.boolean()).transform((isReplacement) => isReplacement ?? false),
  notes: notesSchema,
}) satisfies z.ZodType<EventInput>;

export const eventSchema = eventInputSchema.extend({
  id: idSchema,
  linkedId: allowNull(idSchema),
}) satisfies z.ZodType<BuildingEvent>;
