import Papa from 'papaparse';

import type { CsvTable } from '@/types/csv';

import { FORMULA_PATTERN } from './formula-escape';

// Without a byte-order mark, Excel decodes the file in the system code page.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';
const CHUNK_ROW_COUNT = 2000;

/** Returns the CSV text of `table` in chunks, whose concatenation is the file. */
export function writeCsv(table: CsvTable): string[] {
  const textChunks = [BYTE_ORDER_MARK];
  for (let offset = 0; offset < table.length; offset += CHUNK_ROW_COUNT) {
    const rows = table.slice(offset, offset + CHUNK_ROW_COUNT);
    textChunks.push(
      Papa.unparse(rows, { newline: LINE_ENDING, escapeFormulae: FORMULA_PATTERN }) + LINE_ENDING,
    );
  }
  return textChunks;
}
