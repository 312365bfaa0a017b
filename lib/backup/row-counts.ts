import { sumValues } from '@/lib/utils/collections';
import { type NotebookData, type RowCounts, TABLE_NAMES, type TableName } from '@/types/notebook';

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
