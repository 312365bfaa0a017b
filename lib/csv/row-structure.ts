import type { CsvColumn, CsvRowError, CsvSheet, SheetRow, SkippedCsvRow } from '@/types/csv';

import { formatColumnName, normalizeKeyword } from './csv-columns';

// A whole cell, optionally with a period: "Total", "Total 2025", "令和7年度合計", "4月計".
const TOTAL_LABEL_PATTERN =
  /^(?:令和|平成|[rh]|fy)?[\d年度月間]{0,12}(?:(?:grand|sub)?totals?|sum|(?:総?合|小|総|累)?計(?:金?額)?)\d{0,4}$/;
const GROUPED_AMOUNT_PATTERN = /^\D?[1-9]\d{0,2},(\d{3})(?:\.\d+)?円?$/;
const COUNT_PATTERN = /^\d+(?:件|戸|室|units|records)$/;

/** Returns why `row` is not data, or null if it is. */
export function findSkipReason(
  { cells }: SheetRow,
  headers: readonly string[],
  keyColumnIndex: number,
): SkippedCsvRow['reason'] | null {
  if (cells.every((cell, index) => cell === (headers[index] ?? ''))) return 'repeatedHeader';
  return isTotalRow(cells, keyColumnIndex) ? 'total' : null;
}

/** A total row has a total label, otherwise only figures, and no date or unit of its own. */
function isTotalRow(cells: readonly string[], keyColumnIndex: number): boolean {
  const key = normalizeKeyword(cells[keyColumnIndex] ?? '');
  if (key !== '' && !TOTAL_LABEL_PATTERN.test(key) && !COUNT_PATTERN.test(key)) return false;
  const keywords = cells.map(normalizeKeyword).filter(Boolean);
  const figures = keywords.filter((keyword) => !TOTAL_LABEL_PATTERN.test(keyword));
  return figures.length < keywords.length && figures.every((figure) => /^(?:\W?\d|=)/.test(figure));
}

/**
 * Returns a function that detects a row whose cells were shifted by an unquoted delimiter. Empty cells
 * beyond the header are accepted only if every row of `dataRows` has them.
 */
export function createShiftDetector(
  { headers, delimiter }: CsvSheet,
  dataRows: readonly SheetRow[],
  moneyColumns: readonly CsvColumn[],
): (row: SheetRow) => CsvRowError | null {
  const minCellCount = dataRows.reduce((count, { cells }) => Math.min(count, cells.length), Infinity);
  // One proven split makes every similar pair of cells in its column an error.
  const splitColumns = moneyColumns.filter(
    ({ index }) => delimiter === ',' && dataRows.some((row) => isProvenSplit(row, index, headers.length)),
  );

  return ({ rowNumber, cells }) => {
    const extraCells = cells.slice(headers.length);
    for (const { index, name } of splitColumns) {
      const value = joinWithNextCell(cells, index);
      if (GROUPED_AMOUNT_PATTERN.test(value)) {
        const message =
          'The comma splits this amount into two cells. Remove it, or put the amount in quotes.';
        return { code: 'invalidRow', rowNumber, column: name, value, message };
      }
    }
    const isShifted = extraCells.some(Boolean) || cells.length > Math.max(headers.length, minCellCount);
    if (!isShifted) return null;
    return {
      code: 'invalidRow',
      rowNumber,
      column: formatColumnName(headers.length),
      value: extraCells.join(delimiter),
      message: `This row has ${cells.length} cells, but the table has ${headers.length} columns. Put quotes around a value that contains the separator, or give the extra column a header.`,
    };
  };
}

function joinWithNextCell(cells: readonly string[], columnIndex: number): string {
  return `${cells[columnIndex] ?? ''},${cells[columnIndex + 1] ?? ''}`;
}

/** `500,101` can be an amount and a unit, so only an extra cell or the group `000` proves a split. */
function isProvenSplit({ cells }: SheetRow, columnIndex: number, columnCount: number): boolean {
  const digitGroup = GROUPED_AMOUNT_PATTERN.exec(joinWithNextCell(cells, columnIndex))?.[1];
  return digitGroup !== undefined && (cells.length > columnCount || digitGroup === '000');
}
