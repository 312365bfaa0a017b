import { z } from 'zod';

import { type Equipment, EQUIPMENT_CATEGORIES, type EquipmentInput } from '@/types/equipment';

import {
  allowNull,
  createIntegerSchema,
  createNameSchema,
  dateSchema,
  idSchema,
  moneySchema,
  notesSchema,
} from './fields';

export const equipmentInputSchema = z.object({
  unitId: allowNull(idSchema),
  name: createNameSchema('Enter a name, such as Water pump.'),
  category: z.enum(EQUIPMENT_CATEGORIES),
  installedDate: allowNull(dateSchema),
  inspectionCycleMonths: allowNull(createIntegerSchema(1, 600)),
  expectedLifeYears: allowNull(createIntegerSchema(1, 100)),
  manualInspectedDate: allowNull(dateSchema),
  replacementCost: allowNull(moneySchema),
  notes: notesSchema,
}) satisfies z.ZodType<EquipmentInput>;

export const equipmentSchema = equipmentInputSchema.extend({
  id: idSchema,
  buildingId: idSchema,
  lastInspectedDate: allowNull(dateSchema),
}) satisfies z.ZodType<Equipment>;
