import { TABLE_METADATA } from '@/lib/constants/table-metadata';
import type { EntityByTable, NotebookData, TableName } from '@/types/notebook';

import { createRowError, type RowLocation } from './backup-error';
import { visitRows } from './batches';

/** The rows of each table by id. */
export type RowIndex = { [Table in TableName]: Map<string, EntityByTable[Table]> };

/** Throws on a duplicate id. */
export async function buildRowIndex(data: NotebookData): Promise<RowIndex> {
  const tenancies = await indexTable(data, 'tenancies');
  return {
    buildings: await indexTable(data, 'buildings'),
    units: await indexTable(data, 'units'),
    tenancies,
    // `linkedId` refers to either table, so an id must be unique across both.
    rentChanges: await indexTable(data, 'rentChanges', tenancies),
    equipment: await indexTable(data, 'equipment'),
    events: await indexTable(data, 'events'),
    scenarios: await indexTable(data, 'scenarios'),
  };
}

/** Returns the row of `table` that the row at `location` refers to, or throws if there is none. */
export function resolveReference<Table extends TableName>(
  rowIndex: RowIndex,
  location: RowLocation,
  table: Table,
  id: string,
): EntityByTable[Table] {
  const row = rowIndex[table].get(id);
  if (row) return row;
  throw createRowError(
    location,
    `has a reference to id "${id}", which is missing from ${table}`,
    `refers to ${TABLE_METADATA[table].singular} “${id}”, which is not in the file.`,
  );
}

async function indexTable<Table extends TableName>(
  data: NotebookData,
  table: Table,
  otherRowsById?: ReadonlyMap<string, unknown>,
): Promise<Map<string, EntityByTable[Table]>> {
  const rowsById = new Map<string, EntityByTable[Table]>();
  await visitRows<EntityByTable[Table]>(data[table], (row, index) => {
    if (rowsById.has(row.id) || otherRowsById?.has(row.id)) {
      throw createRowError(
        { table, index, row },
        `has duplicate id "${row.id}"`,
        `has the same id as an earlier entry: “${row.id}”.`,
      );
    }
    rowsById.set(row.id, row);
  });
  return rowsById;
}
