import type { OutputFile } from '@/lib/services/app-services';
import { toIsoDate } from '@/lib/utils/dates';
import { createProgressCounter } from '@/lib/utils/progress';
import { type NotebookSnapshot, type ProgressListener, TABLE_NAMES } from '@/types/notebook';

import { BackupError } from './backup-error';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
  REPLACEMENT_CHARACTER,
} from './backup-format';
import { BATCH_ROW_COUNT, runInBatches } from './batches';
import { countAllRows } from './row-counts';

/** Returns the backup file of `snapshot`, one row a line. Throws if it would be too large to import. */
export async function serializeBackup(
  snapshot: NotebookSnapshot,
  exportTime: Date,
  onProgress?: ProgressListener,
): Promise<OutputFile> {
  const countSerializedRows = createProgressCounter(countAllRows(snapshot), onProgress);
  const textChunks: string[] = [];
  let byteCount = 0;

  function appendText(text: string): void {
    const textChunk = text.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
    byteCount += new TextEncoder().encode(textChunk).length;
    assertImportableSize(byteCount);
    textChunks.push(textChunk);
  }

  appendText(`{\n"format": "${BACKUP_FORMAT}",\n"schemaVersion": ${BACKUP_SCHEMA_VERSION},\n`);
  appendText(
    `"exportedAt": "${exportTime.toISOString()}",\n"settings": ${JSON.stringify(snapshot.settings)}`,
  );
  for (const table of TABLE_NAMES) {
    const rows = snapshot[table];
    appendText(`,\n"${table}": [`);
    await runInBatches(rows.length, BATCH_ROW_COUNT, (start, end) => {
      const lines = rows.slice(start, end).map((row) => `\n${JSON.stringify(row)}`);
      if (start > 0) appendText(',');
      appendText(lines.join(','));
      countSerializedRows(lines.length);
    });
    appendText('\n]');
  }
  appendText('\n}\n');
  return { name: `munafuda-${toIsoDate(exportTime)}.json`, mimeType: 'application/json', textChunks };
}

function assertImportableSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_BYTE_COUNT) return;
  throw new BackupError(
    `export byteCount ${byteCount} exceeds limit ${MAX_BACKUP_BYTE_COUNT}`,
    `Your notebook is larger than the ${MAX_BACKUP_MEGABYTES} MB that an import can restore, so no file was made. You can still export your records as CSV.`,
  );
}
