import { TABLE_METADATA } from '@/lib/constants/table-metadata';
import type { SqlDriver, SqlValue } from '@/lib/database/sql-driver';
import { RuleViolationError } from '@/lib/domain/rule-violation';
import type { EntityByTable, TableName } from '@/types/notebook';

import { buildSelectList } from './table-columns';

/** Converts `isReplacement`, the only boolean column, from SQLite's 0 or 1. */
export function decodeRow<Row extends object>(row: Row): Row {
  return 'isReplacement' in row ? { ...row, isReplacement: row.isReplacement === 1 } : row;
}

/** Selects whole entities. `clauses` is the SQL after `FROM table`; values belong in `parameters`. */
export async function selectEntities<Table extends TableName>(
  driver: SqlDriver,
  table: Table,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<EntityByTable[Table][]> {
  const sql = `SELECT ${buildSelectList(table)} FROM ${table} ${clauses}`;
  const rows = await driver.selectRows<EntityByTable[Table]>(sql, parameters);
  return rows.map(decodeRow);
}

export async function findEntity<Table extends TableName>(
  driver: SqlDriver,
  table: Table,
  id: string,
): Promise<EntityByTable[Table] | null> {
  const [entity] = await selectEntities(driver, table, 'WHERE id = ?', [id]);
  return entity ?? null;
}

/** Like `findEntity`, but throws a `RuleViolationError` if no row has `id`. */
export async function requireEntity<Table extends TableName>(
  driver: SqlDriver,
  table: Table,
  id: string,
): Promise<EntityByTable[Table]> {
  const entity = await findEntity(driver, table, id);
  if (entity !== null) return entity;
  throw new RuleViolationError({
    rule: 'entityExists',
    field: `${table}.id`,
    value: id,
    userMessage: `This ${TABLE_METADATA[table].singular} is no longer in your notebook.`,
  });
}

/** Throws unless `id` is null or identifies a row of the building. */
export async function assertBelongsToBuilding(
  driver: SqlDriver,
  table: 'units' | 'equipment',
  id: string | null,
  buildingId: string,
): Promise<void> {
  if (id === null || (await requireEntity(driver, table, id)).buildingId === buildingId) return;
  throw new RuleViolationError({
    rule: 'sameBuilding',
    field: table === 'units' ? 'unitId' : 'equipmentId',
    value: id,
    userMessage: `This ${TABLE_METADATA[table].singular} belongs to another building.`,
  });
}

/** Returns the row of a query that always produces one, such as an aggregate without GROUP BY. */
export async function selectSingleRow<Row>(
  driver: SqlDriver,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await driver.selectRows<Row>(sql, parameters);
  if (row === undefined) throw new Error(`query returned 0 rows, expected 1: ${sql}`);
  return row;
}
