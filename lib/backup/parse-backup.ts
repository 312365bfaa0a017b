import { scaleProgress } from '@/lib/utils/progress';
import type { Backup, ProgressListener } from '@/types/notebook';

import { deriveInspectedDates, deriveRents } from './derived-fields';
import { resolveLinkedEvents } from './linked-events';
import { parseEnvelope } from './parse-envelope';
import { parseTables } from './parse-tables';
import { assertBuildingReferences } from './reference-checks';
import { buildRowIndex } from './row-index';
import { assertValidRentChanges, assertValidTenancies } from './tenancy-checks';
import { assertValidUnitSets } from './unit-checks';

/**
 * Returns the validated content of a backup file with its derived fields recomputed, or throws a
 * `BackupError` for the first fault. No rule depends on the current date.
 */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const { header, tables } = parseEnvelope(text);
  const data = await parseTables(tables, scaleProgress(onProgress, 0, 0.7));

  const rowIndex = await buildRowIndex(data);
  await assertBuildingReferences(data, rowIndex);
  await assertValidUnitSets(data);
  onProgress?.(0.85);
  await assertValidTenancies(data.tenancies, rowIndex);
  await assertValidRentChanges(data.rentChanges, rowIndex);

  const events = await resolveLinkedEvents(data.events, rowIndex);
  const { tenancies, rentChanges } = await deriveRents(data);
  const equipment = deriveInspectedDates(data);
  onProgress?.(1);
  return { ...header, ...data, tenancies, rentChanges, equipment, events };
}
