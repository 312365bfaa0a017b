import { z } from 'zod';

import { createProgressCounter } from '@/lib/utils/progress';
import { buildingSchema } from '@/lib/validations/building';
import { equipmentSchema } from '@/lib/validations/equipment';
import { eventSchema } from '@/lib/validations/event';
import { dateSchema } from '@/lib/validations/fields';
import { scenarioSchema } from '@/lib/validations/scenario';
import { rentChangeSchema, tenancySchema } from '@/lib/validations/tenancy';
import { unitSchema } from '@/lib/validations/unit';
import type { NotebookData, ProgressListener, TableName } from '@/types/notebook';

import { createRowError } from './backup-error';
import { visitRows } from './batches';
import type { UnparsedTables } from './parse-envelope';
import { parseValue } from './parse-value';
import { countAllRows } from './row-counts';

/** An absent `manualInspectedDate`, unlike a null one, defaults to `lastInspectedDate`. */
const backupEquipmentSchema = equipmentSchema
  .extend({ manualInspectedDate: z.nullish(dateSchema) })
  .transform(({ manualInspectedDate, ...equipment }) => ({
    ...equipment,
    manualInspectedDate:
      manualInspectedDate === undefined ? equipment.lastInspectedDate : manualInspectedDate,
  }));

/** Validates each row on its own, applies defaults and discards unknown keys. */
export async function parseTables(
  tables: UnparsedTables,
  onProgress?: ProgressListener,
): Promise<NotebookData> {
  const countParsedRows = createProgressCounter(countAllRows(tables), onProgress);

  async function parseTable<Entity>(table: TableName, schema: z.ZodType<Entity>): Promise<Entity[]> {
    const entities: Entity[] = [];
    function parseRow(row: unknown, index: number): void {
      entities.push(
        parseValue(schema, row, (...predicates) => createRowError({ table, index, row }, ...predicates)),
      );
    }
    await visitRows(tables[table], parseRow, countParsedRows);
    return entities;
  }

  return {
    buildings: await parseTable('buildings', buildingSchema),
    units: await parseTable('units', unitSchema),
    tenancies: await parseTable('tenancies', tenancySchema),
    rentChanges: await parseTable('rentChanges', rentChangeSchema),
    equipment: await parseTable('equipment', backupEquipmentSchema),
    events: await parseTable('events', eventSchema),
    scenarios: await parseTable('scenarios', scenarioSchema),
  };
}
