import { openDatabase } from '@/lib/database/open-database';
import type { SqlDriver } from '@/lib/database/sql-driver';
import { upsertNotebookData } from '@/lib/repositories/entity-writes';
import { toIsoDate } from '@/lib/utils/dates';

import { generateSample, SAMPLE_NAMES } from './generate-sample';

/** Inserts the named sample, unless the notebook already has a building. */
export async function seedEmptyNotebook(driver: SqlDriver, requestedName: string, seed = 1): Promise<void> {
  const sampleName = SAMPLE_NAMES.find((name) => name === requestedName);
  if (!sampleName) throw new Error(`sample "${requestedName}" is not one of ${SAMPLE_NAMES.join(', ')}`);
  if (!Number.isInteger(seed)) throw new Error(`seed ${seed} is not an integer`);
  const database = await openDatabase(driver);
  await database.runTransaction(async () => {
    const buildings = await driver.selectRows('SELECT id FROM buildings LIMIT 1');
    if (buildings.length === 0)
      await upsertNotebookData(driver, generateSample(sampleName, toIsoDate(new Date()), seed));
  });
}
