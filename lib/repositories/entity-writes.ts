import type { SqlDriver, SqlValue } from '@/lib/database/sql-driver';
import { resolveCostCategory } from '@/lib/domain/event-rules';
import { normalizeSearchText } from '@/lib/domain/search-text';
import { type EntityByTable, type NotebookData, TABLE_NAMES, type TableName } from '@/types/notebook';

import { TABLE_COLUMNS } from './table-columns';

// Each statement costs several native calls. 500 rows stay below SQLite's limit of 32,766 parameters.
const BATCH_ROW_COUNT = 500;

/** Columns that are computed from an entity on every write and are not part of it. */
const DERIVED_COLUMNS: { [Table in TableName]?: Record<string, (entity: EntityByTable[Table]) => SqlValue> } =
  {
    events: {
      resolvedCostCategory: resolveCostCategory,
      searchText: ({ title, counterpart, notes }) =>
        normalizeSearchText([title, counterpart, notes].join('\n')),
    },
  };

type BatchListener = (batchRowCount: number) => void;

/**
 * Inserts `entities` in order, or updates the rows that have their ids. An update keeps the rowid and
 * the child rows, which `INSERT OR REPLACE` would delete.
 */
export async function upsertEntities<Table extends TableName>(
  driver: SqlDriver,
  table: Table,
  entities: readonly EntityByTable[Table][],
  onBatchWritten?: BatchListener,
): Promise<void> {
  const entityColumns = TABLE_COLUMNS[table];
  const derivedColumns = Object.entries<(entity: EntityByTable[Table]) => SqlValue>(
    DERIVED_COLUMNS[table] ?? {},
  );
  const columns = [...entityColumns, ...derivedColumns.map(([column]) => column)];

  for (let offset = 0; offset < entities.length; offset += BATCH_ROW_COUNT) {
    const batch = entities.slice(offset, offset + BATCH_ROW_COUNT);
    const parameters = batch.flatMap((entity) => [
      ...entityColumns.map((column) => toSqlValue(entity[column])),
      ...derivedColumns.map(([, deriveValue]) => deriveValue(entity)),
    ]);
    await driver.runStatement(buildUpsertSql(table, columns, batch.length), parameters);
    onBatchWritten?.(batch.length);
  }
}

/** Writes every table of `data` in foreign-key order, without validation. */
export async function upsertNotebookData(
  driver: SqlDriver,
  data: Partial<NotebookData>,
  onBatchWritten?: BatchListener,
): Promise<void> {
  for (const table of TABLE_NAMES) {
    await upsertEntities(driver, table, data[table] ?? [], onBatchWritten);
  }
}

export function deleteEntity(driver: SqlDriver, table: TableName, id: string): Promise<void> {
  return driver.runStatement(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

function buildUpsertSql(table: TableName, columns: string[], rowCount: number): string {
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${table} (${columns.join(', ')})
    VALUES ${Array(rowCount).fill(rowPlaceholders).join(',')}
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'string' || typeof value === 'number' || value === null) return value;
  throw new TypeError(`value of type ${typeof value} is not an SQL value`);
}
