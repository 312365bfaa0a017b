import { MAX_MONEY } from '@/lib/constants/limits';
import { RuleViolationError } from '@/lib/domain/rule-violation';
import { formatNumber } from '@/lib/utils/format-number';
import { parseDecimal, parseScaledMoney } from '@/lib/utils/parse-number';
import type { IsoDate } from '@/types/common';
import type { CsvColumn, CsvField, DateOrder, SheetRow } from '@/types/csv';
import type { SelectOption } from '@/types/presentation';

import { normalizeKeyword } from './csv-columns';
import { parseDateCell } from './date-cells';

// Each reader returns null for an empty cell or an unassigned field, and throws a RuleViolationError for
// a cell that it cannot read.

export type DataRow = SheetRow & { columns: readonly CsvColumn[]; dateOrder: DateOrder };

const NO_VALUE_PATTERN = /^(?:[¥\\$€£]?\s*[-‐–—―−ー]+|n\/a|none|なし|無し?)$/i;
const EXPLICIT_MONEY_UNIT_PATTERN = /[円千万億]/;
const SQUARE_METRE_SUFFIX_PATTERN = /(?:m2|sqm|平米)$/i;
const NON_METRIC_AREA_PATTERN = /[坪帖畳]|tsubo|ft|feet|\bsf\b/i;

export function findColumn({ columns }: Pick<DataRow, 'columns'>, field: string): CsvColumn | undefined {
  return columns.find((column) => column.field === field);
}

export function readText(row: DataRow, field: CsvField): string | null {
  const column = findColumn(row, field);
  return (column && row.cells[column.index]) || null;
}

/** Like `readText`, but folds width and also returns null for a placeholder such as a dash. */
export function readValueText(row: DataRow, field: CsvField): string | null {
  const text = readText(row, field)?.normalize('NFKC');
  return text === undefined || NO_VALUE_PATTERN.test(text) ? null : text;
}

/** Removes the decimals that a number format adds to a room number: 101.00. */
export function readUnitLabel(row: DataRow, field: CsvField): string | null {
  return readText(row, field)?.replace(/^(\d{3,})\.0+$/, '$1') ?? null;
}

export function rejectCell(row: DataRow, field: CsvField, userMessage: string): never {
  throw new RuleViolationError({ rule: 'csvCell', field, value: readText(row, field), userMessage });
}

export function readDate(row: DataRow, field: CsvField): IsoDate | null {
  const text = readValueText(row, field);
  if (text === null) return null;
  return (
    parseDateCell(text, row.dateOrder) ??
    rejectCell(row, field, 'Enter a real date with its day, month and four-digit year, such as 2026-04-01.')
  );
}

export function readMoney(row: DataRow, field: CsvField): number | null {
  const text = readValueText(row, field);
  if (text === null) return null;
  const columnMultiplier = findColumn(row, field)?.moneyMultiplier ?? 1;
  const amount = parseScaledMoney(text, EXPLICIT_MONEY_UNIT_PATTERN.test(text) ? 1 : columnMultiplier);
  if (amount !== null && amount <= MAX_MONEY) return amount;
  return rejectCell(row, field, `Enter a whole amount such as 62,000, from 0 to ${formatNumber(MAX_MONEY)}.`);
}

export function readArea(row: DataRow): number | null {
  const text = readValueText(row, 'areaM2');
  if (text === null) return null;
  if (NON_METRIC_AREA_PATTERN.test(findColumn(row, 'areaM2')?.name ?? '')) {
    rejectCell(row, 'areaM2', 'Areas are kept in m². Convert this column, or leave it out.');
  }
  return (
    parseDecimal(text.replace(SQUARE_METRE_SUFFIX_PATTERN, ''), 2) ??
    rejectCell(row, 'areaM2', 'Enter the area in m² with up to 2 decimals, such as 25.5.')
  );
}

/** Returns the value of the option whose label is in the cell. */
export function readOption<Value>(
  row: DataRow,
  field: CsvField,
  options: readonly SelectOption<Value>[],
): Value | null {
  const text = readValueText(row, field);
  if (text === null) return null;
  const option =
    options.find(({ label }) => label === text) ??
    options.find(({ label, value }) =>
      [label, String(value)].map(normalizeKeyword).includes(normalizeKeyword(text)),
    );
  if (option) return option.value;
  const labels = options.map(({ label }) => label).join(', ');
  return rejectCell(row, field, `Enter one of: ${labels}. Or add this column to the notes instead.`);
}
