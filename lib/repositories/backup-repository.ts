import type { SqlDriver } from '@/lib/database/sql-driver';
import { sumValues } from '@/lib/utils/collections';
import { createProgressCounter, scaleProgress } from '@/lib/utils/progress';
import {
  type EntityByTable,
  type NotebookData,
  type NotebookSnapshot,
  type ProgressListener,
  type RowCounts,
  TABLE_NAMES,
  type TableName,
} from '@/types/notebook';

import { selectEntities, selectSingleRow } from './entity-reads';
import { upsertNotebookData } from './entity-writes';
import type { RepositoryContext } from './repository-context';
import { savePreferences, selectSettings } from './settings-repository';

export type BackupRepository = {
  countRows(): Promise<RowCounts>;
  /** Reads every table in insertion order. No write interleaves. */
  getSnapshot(onProgress?: ProgressListener): Promise<NotebookSnapshot>;
  /** Sets `lastExportedAt` and clears `firstUnexportedChangeAt`. */
  recordExport(): Promise<void>;
  /** `snapshot` must have been validated by `parseBackup`. */
  replaceAllData(snapshot: NotebookSnapshot, onProgress?: ProgressListener): Promise<void>;
  /** Deletes every row and restores the default settings. */
  eraseAllData(onProgress?: ProgressListener): Promise<void>;
  /** Removes the content of deleted rows from the database file and its write-ahead log. */
  compactDatabase(): Promise<void>;
};

const PAGE_ROW_COUNT = 2000;

const ROW_COUNTS_SQL = `SELECT ${TABLE_NAMES.map((table) => `(SELECT COUNT(*) FROM ${table}) AS ${table}`).join(', ')}`;

// The columns that are not listed take their defaults from the schema.
const RESET_SETTINGS_SQL = 'REPLACE INTO settings (id, schemaVersion) SELECT id, schemaVersion FROM settings';

export function createBackupRepository({ database, getTimestamp }: RepositoryContext): BackupRepository {
  return {
    countRows: () => database.runExclusive(selectRowCounts),

    getSnapshot: (onProgress) => database.runExclusive((driver) => selectSnapshot(driver, onProgress)),

    recordExport: () =>
      database.runTransaction((driver) =>
        driver.runStatement('UPDATE settings SET lastExportedAt = ?, firstUnexportedChangeAt = NULL', [
          getTimestamp(),
        ]),
      ),

    replaceAllData: (snapshot, onProgress) =>
      database.runTransaction(async (driver) => {
        await replaceRows(driver, snapshot, onProgress);
        await savePreferences(driver, snapshot.settings);
        await driver.runStatement('UPDATE settings SET firstUnexportedChangeAt = NULL');
      }),

    eraseAllData: (onProgress) =>
      database.runTransaction(async (driver) => {
        await replaceRows(driver, {}, onProgress);
        await driver.runStatement(RESET_SETTINGS_SQL);
      }),

    // VACUUM cannot run inside a transaction.
    compactDatabase: () =>
      database.runExclusive((driver) => driver.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}

function selectRowCounts(driver: SqlDriver): Promise<RowCounts> {
  return selectSingleRow(driver, ROW_COUNTS_SQL);
}

async function selectSnapshot(driver: SqlDriver, onProgress?: ProgressListener): Promise<NotebookSnapshot> {
  const rowCounts = await selectRowCounts(driver);
  const countSelectedRows = createProgressCounter(
    sumValues(TABLE_NAMES, (table) => rowCounts[table]),
    onProgress,
  );

  async function selectTable<Table extends TableName>(table: Table): Promise<EntityByTable[Table][]> {
    const pageClauses = `WHERE rowid > IFNULL((SELECT rowid FROM ${table} WHERE id = ?), 0)
      ORDER BY rowid LIMIT ${PAGE_ROW_COUNT}`;
    const entities: EntityByTable[Table][] = [];
    for (let offset = 0; offset < rowCounts[table]; offset += PAGE_ROW_COUNT) {
      const page = await selectEntities(driver, table, pageClauses, [entities.at(-1)?.id ?? null]);
      entities.push(...page);
      countSelectedRows(page.length);
    }
    return entities;
  }

  const { currency, dueSoonDays, theme } = await selectSettings(driver);
  return {
    settings: { currency, dueSoonDays, theme },
    buildings: await selectTable('buildings'),
    units: await selectTable('units'),
    tenancies: await selectTable('tenancies'),
    rentChanges: await selectTable('rentChanges'),
    equipment: await selectTable('equipment'),
    events: await selectTable('events'),
    scenarios: await selectTable('scenarios'),
  };
}

/** Drops the indexes and recreates them afterwards, which is faster than updating them row by row. */
async function replaceRows(
  driver: SqlDriver,
  data: Partial<NotebookData>,
  onProgress?: ProgressListener,
): Promise<void> {
  const indexes = await driver.selectRows<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL",
  );
  for (const { name } of indexes) await driver.runStatement(`DROP INDEX ${name}`);

  // Child tables are emptied first, so no delete cascades.
  for (const table of [...TABLE_NAMES].reverse()) await driver.runStatement(`DELETE FROM ${table}`);
  const rowCount = sumValues(TABLE_NAMES, (table) => data[table]?.length ?? 0);
  await upsertNotebookData(driver, data, createProgressCounter(rowCount, scaleProgress(onProgress, 0, 0.75)));

  const countCreatedIndexes = createProgressCounter(indexes.length, scaleProgress(onProgress, 0.75, 1));
  for (const { sql } of indexes) {
    await driver.runStatement(sql);
    countCreatedIndexes(1);
  }
}
