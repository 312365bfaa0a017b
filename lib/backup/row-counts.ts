import { TABLE_METADATA } from '@/lib/constants/table-metadata';
import { TABLE_NAMES } from '@/lib/repositories/table-columns';
import { sumValues } from '@/lib/utils/collections';
import { formatCount } from '@/lib/utils/format-number';
import { joinWithAnd } from '@/lib/utils/format-text';
import type { NotebookData, RowCounts, TableName } from '@/types/notebook';

export type RowCountComparison = { table: TableName; fileRowCount: number; storedRowCount: number };

export function countAllRows(tables: Record<TableName, readonly unknown[]>): number {
  return sumValues(TABLE_NAMES, (table) => tables[table].length);
}

export function compareRowCounts(fileData: NotebookData, storedCounts: RowCounts): RowCountComparison[] {
  return TABLE_NAMES.map((table) => ({
    table,
    fileRowCount: fileData[table].length,
    storedRowCount: storedCounts[table],
  }));
}

/** Returns "1 building, 2 units and 5 records". Empty tables are omitted. */
export function describeRowCounts(rowCounts: RowCounts): string {
  return joinWithAnd(
    TABLE_NAMES.filter((table) => rowCounts[table] > 0).map((table) =>
      formatCount(rowCounts[table], TABLE_METADATA[table].singular, TABLE_METADATA[table].plural),
    ),
  );
}
