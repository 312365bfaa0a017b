import { sumValues } from '@/lib/utils/collections';
import type { SheetRow } from '@/types/csv';

import { listMissingLabels, matchHeaders } from './csv-columns';
import type { CsvFormat } from './csv-formats';

/** The first rows of a file, split at `delimiter`. */
export type DelimiterSample = { delimiter: string; rows: SheetRow[] };

/** `firstRow` is the header if `hasHeader`, and otherwise the first data row. */
type TableLocation = { delimiter: string; firstRow: SheetRow; hasHeader: boolean };

// Dates and amounts start with a digit, or have one after an era or a currency symbol.
const VALUE_PATTERN = /^\D{0,2}\d/;

/** Returns null if no sample has a row of at least two values. */
export function locateTable(samples: readonly DelimiterSample[], format: CsvFormat): TableLocation | null {
  return locateByHeader(samples, format) ?? locateByValues(samples);
}

/** The delimiter is the one that splits the header, so the punctuation of other rows has no influence. */
function locateByHeader(samples: readonly DelimiterSample[], format: CsvFormat): TableLocation | null {
  const candidates = samples.flatMap(({ delimiter, rows }) => {
    const header = rows
      .map((firstRow) => ({ firstRow, fields: [...matchHeaders(firstRow.cells, format).values()] }))
      .find(({ fields }) => listMissingLabels(format, fields).length === 0);
    return header ? { ...header, delimiter, hasHeader: true } : [];
  });
  return findMaximum(candidates, ({ fields }) => fields.length) ?? null;
}

/** Locates a table whose headers are unrecognized or absent, so that the user can assign its columns. */
function locateByValues(samples: readonly DelimiterSample[]): TableLocation | null {
  const sample = findMaximum(samples, ({ rows }) => sumValues(rows, ({ cells }) => cells.length));
  if (!sample) return null;
  const { delimiter } = sample;
  const rows = sample.rows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const dataIndex = rows.findIndex(({ cells }) =>
    cells.some((cell) => VALUE_PATTERN.test(cell.normalize('NFKC'))),
  );
  const firstRow = rows[Math.max(dataIndex - 1, 0)];
  return firstRow ? { delimiter, firstRow, hasHeader: dataIndex !== 0 } : null;
}

/** Returns the first of the items with the highest score. */
function findMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
