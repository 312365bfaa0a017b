import Papa from 'papaparse';

import { MAX_NOTES_LENGTH } from '@/lib/constants/limits';
import type { CsvFileError, CsvSheet, SheetRow } from '@/types/csv';

import type { CsvFormat } from './csv-formats';
import { unescapeFormula } from './formula-escape';
import { locateTable } from './locate-table';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;
// Excel does not display this line, so it has no row number.
const DELIMITER_DIRECTIVE_PATTERN = /^sep=.\n/i;
// An unbounded repetition can overflow the regex engine's stack. No valid cell has more quotes than this.
const QUOTED_CELL_SOURCE = `(?:"[^"]*"){1,${MAX_NOTES_LENGTH + 1}}`;

type SplitResult = { rows: SheetRow[]; emptyRowCount: number; malformedRowNumber: number | null };

/** Splits `text` into title rows, headers and body rows. */
export function splitCsv(text: string, format: CsvFormat): CsvSheet | CsvFileError {
  // Papa Parse uses one line ending per file, and merges the rows that end with another.
  const normalizedText = text.replace(/\r\n?/g, '\n').replace(DELIMITER_DIRECTIVE_PATTERN, '');
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: splitRows(normalizedText, delimiter, HEADER_SEARCH_ROW_COUNT).rows,
  }));
  const location = locateTable(samples, format);
  const { rows, emptyRowCount, malformedRowNumber } = splitRows(normalizedText, location?.delimiter ?? ',');
  // The row boundaries after an unbalanced quote are unknown, so this cannot be a row error.
  if (malformedRowNumber !== null) {
    return {
      code: 'unbalancedQuote',
      message: `A cell in row ${malformedRowNumber} starts with a quote (") but doesn't end with one. Remove the quote, or save the file again from your spreadsheet.`,
    };
  }
  if (location === null) {
    return {
      code: 'noTable',
      message:
        rows.length === 0
          ? 'This file is empty.'
          : `There is no header in the first ${HEADER_SEARCH_ROW_COUNT} rows. Columns must be separated by commas, semicolons or tabs.`,
    };
  }

  const { delimiter, firstRow, hasHeader } = location;
  const titleRows = rows.filter(({ rowNumber }) => rowNumber < firstRow.rowNumber);
  return {
    delimiter,
    titleRows,
    headers: hasHeader ? firstRow.cells : firstRow.cells.map(() => ''),
    bodyRows: rows.slice(titleRows.length + (hasHeader ? 1 : 0)),
    emptyRowCount,
  };
}

function splitRows(text: string, delimiter: string, maxRowCount?: number): SplitResult {
  const terminatedText = text.endsWith('\n') ? text : `${text}\n`;
  const { data, errors } = Papa.parse<string[]>(removePaddingBeforeQuotes(terminatedText, delimiter), {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
  const rows = data.flatMap((rawCells, index) => {
    const cells = rawCells.map((cell) => unescapeFormula(cell.trim()));
    return cells.some(Boolean) ? { rowNumber: index + 1, cells } : [];
  });
  const [quoteError] = errors;
  return {
    rows,
    // The final line ending yields one element of `data` that is not a row.
    emptyRowCount: data.length - 1 - rows.length,
    malformedRowNumber: quoteError ? (quoteError.row ?? 0) + 1 : null,
  };
}

/**
 * Papa Parse treats a cell as quoted only if the quote is its first character. The pattern consumes each
 * quoted cell whole, so the text inside one is never changed.
 */
function removePaddingBeforeQuotes(text: string, delimiter: string): string {
  const quotedCellPattern = new RegExp(
    `(^|[\\n${delimiter}])[^\\S\\n${delimiter}]*(${QUOTED_CELL_SOURCE})`,
    'g',
  );
  return text.replace(quotedCellPattern, '$1$2');
}
