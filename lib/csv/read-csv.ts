import { RuleViolationError } from '@/lib/domain/rule-violation';
import { joinDetails, joinWithAnd } from '@/lib/utils/format-text';
import type {
  CsvColumn,
  CsvFileError,
  CsvReadOptions,
  CsvReadResult,
  CsvRowError,
  CsvSheet,
  SheetRow,
  SkippedCsvRow,
} from '@/types/csv';

import { type DataRow, findColumn } from './cell-readers';
import { buildColumns, listMissingLabels } from './csv-columns';
import { type CsvFormat, findFieldDefinition, getFieldLabel } from './csv-formats';
import { inferDateOrder } from './date-cells';
import { decodeCsv } from './decode-csv';
import { createShiftDetector, findSkipReason } from './row-structure';
import { splitCsv } from './split-csv';

const MAX_COLUMN_COUNT = 200;

/**
 * Reads a table in `format`, and converts each data row with `readRow`. A `RuleViolationError` from
 * `readRow` becomes a row error, so no content of `bytes` causes an exception.
 */
export function readCsv<Row>(
  bytes: Uint8Array,
  format: CsvFormat,
  options: CsvReadOptions,
  readRow: (row: DataRow) => Row,
): CsvReadResult<Row> {
  const decoded = decodeCsv(bytes, options.encoding);
  const sheet = 'code' in decoded ? decoded : splitCsv(decoded.text, format);
  if ('code' in sheet) return buildFailedResult(sheet);

  const columns = buildColumns(sheet, format, options.columnMapping);
  if (columns.length > MAX_COLUMN_COUNT) {
    const message = `This table has more than ${MAX_COLUMN_COUNT} columns. Each entry needs a row of its own.`;
    return buildFailedResult({ code: 'noTable', message });
  }
  const missingLabels = listMissingLabels(
    format,
    columns.map(({ field }) => field),
  );
  if (missingLabels.length > 0) {
    const message = `No column header was recognised for ${joinWithAnd(missingLabels)}. Choose what each column holds.`;
    return buildFailedResult({ code: 'missingColumns', message }, columns);
  }

  const filterColumns = (valueType: 'date' | 'money'): CsvColumn[] =>
    columns.filter(({ field }) => findFieldDefinition(format, field)?.valueType === valueType);
  const { dataRows, skippedRows } = partitionRows(
    sheet,
    findColumn({ columns }, format.keyField)?.index ?? 0,
  );
  const dateCells = filterColumns('date').flatMap(({ index }) =>
    dataRows.map(({ cells }) => cells[index] ?? ''),
  );
  const dateOrder = options.dateOrder ?? inferDateOrder(dateCells);
  if (typeof dateOrder !== 'string') return buildFailedResult(dateOrder, columns);

  const findShiftError = createShiftDetector(sheet, dataRows, filterColumns('money'));
  const rows: Row[] = [];
  const errors: CsvRowError[] = [];
  for (const sheetRow of dataRows) {
    const row = { ...sheetRow, columns, dateOrder };
    const shiftError = findShiftError(row);
    try {
      if (shiftError) errors.push(shiftError);
      else rows.push(readRow(row));
    } catch (error) {
      if (!(error instanceof RuleViolationError)) throw error;
      errors.push(toRowError(error, row, format));
    }
  }
  return { rows, errors, columns, skippedRows, emptyRowCount: sheet.emptyRowCount };
}

export function buildFailedResult(error: CsvFileError, columns: CsvColumn[] = []): CsvReadResult<never> {
  return { rows: [], errors: [error], columns, skippedRows: [], emptyRowCount: 0 };
}

function partitionRows(
  { titleRows, headers, bodyRows }: CsvSheet,
  keyColumnIndex: number,
): { dataRows: SheetRow[]; skippedRows: SkippedCsvRow[] } {
  const dataRows: SheetRow[] = [];
  const skippedRows = titleRows.map((row) => toSkippedRow(row, 'title'));
  for (const row of bodyRows) {
    const reason = findSkipReason(row, headers, keyColumnIndex);
    if (reason === null) dataRows.push(row);
    else skippedRows.push(toSkippedRow(row, reason));
  }
  return { dataRows, skippedRows };
}

function toSkippedRow({ rowNumber, cells }: SheetRow, reason: SkippedCsvRow['reason']): SkippedCsvRow {
  return { rowNumber, reason, text: joinDetails(...cells.slice(0, MAX_COLUMN_COUNT)) };
}

function toRowError(
  { field, userMessage }: RuleViolationError,
  row: DataRow,
  format: CsvFormat,
): CsvRowError {
  const column = findColumn(row, field);
  return {
    code: 'invalidRow',
    rowNumber: row.rowNumber,
    column: column?.name ?? getFieldLabel(format, field),
    value: (column && row.cells[column.index]) ?? '',
    message: userMessage,
  };
}
