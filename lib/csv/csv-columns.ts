import { normalizeSearchText } from '@/lib/domain/search-text';
import type { ColumnMapping, CsvColumn, CsvField, CsvSheet, SheetRow } from '@/types/csv';

import type { CsvFormat } from './csv-formats';

const BRACKETED_TEXT_PATTERN = /[([【][^()[\]【】]*[)\]】]/g;
const UNIT_SUFFIX_PATTERN = /(?:(?:百万|万|千)?円|[¥$€£]|yen|jpy|m2)$/;

/** The first match applies. */
const MONEY_UNITS = [
  { pattern: /百万|million/, multiplier: 1_000_000 },
  { pattern: /万|10,?000/, multiplier: 10_000 },
  { pattern: /千|thousand|[1¥$€£'(],?000|\bk\b/, multiplier: 1000 },
  { pattern: /円/, multiplier: 1 },
];
// Japanese sheets state the unit of all their amounts above the table: （単位：千円）.
const SHEET_UNIT_PATTERN = /(?:単位\W{0,3}|\()(?:百万|万|千)円|\bin (?:thousand|million)s/;
// Among headers that differ only by a qualifier: 金額(税込) over 金額(税抜), 面積(㎡) over 面積(坪).
const PREFERRED_QUALIFIER_PATTERN = /税込|\bincl|m2/;

/** Returns the form in which headers and keywords are compared: no case, width, punctuation or unit. */
export function normalizeKeyword(text: string): string {
  return normalizeSearchText(text)
    .replace(BRACKETED_TEXT_PATTERN, '')
    .replace(/[\s_.:*#-]/g, '')
    .replace(UNIT_SUFFIX_PATTERN, '');
}

/** Returns fields by column index. Of several headers for one field, the highest-priority name wins. */
export function matchHeaders(headers: readonly string[], format: CsvFormat): Map<number, CsvField> {
  const keywords = headers.map(normalizeKeyword);
  const fieldByIndex = new Map<number, CsvField>();
  for (const { field, label, aliases = [] } of format.fields) {
    const keyword = [label, ...aliases].map(normalizeKeyword).find((name) => keywords.includes(name));
    if (keyword === undefined) continue;
    const preferredIndex = headers.findIndex(
      (header, index) =>
        keywords[index] === keyword && PREFERRED_QUALIFIER_PATTERN.test(normalizeSearchText(header)),
    );
    fieldByIndex.set(preferredIndex === -1 ? keywords.indexOf(keyword) : preferredIndex, field);
  }
  return fieldByIndex;
}

/** Returns the labels of the required fields that are absent from `assignedFields`. */
export function listMissingLabels(format: CsvFormat, assignedFields: readonly (CsvField | null)[]): string[] {
  return format.fields
    .filter(({ field, isRequired }) => isRequired && !assignedFields.includes(field))
    .map(({ label }) => label);
}

/** Returns the columns that have a header or a value. */
export function buildColumns(
  { titleRows, headers, bodyRows }: CsvSheet,
  format: CsvFormat,
  columnMapping: ColumnMapping = {},
): CsvColumn[] {
  const mappedFields = Object.values(columnMapping);
  const unmappedFields = format.fields.filter(({ field }) => !mappedFields.includes(field));
  const matchedFields = matchHeaders(headers, { ...format, fields: unmappedFields });
  const sampleValues = collectSampleValues(bodyRows);
  const titleText = normalizeSearchText(titleRows.flatMap(({ cells }) => cells).join(' '));
  const sheetMultiplier = findMoneyMultiplier(SHEET_UNIT_PATTERN.exec(titleText)?.[0] ?? '') ?? 1;

  return headers.flatMap((header, index) => {
    const sampleValue = sampleValues.get(index) ?? null;
    if (header === '' && sampleValue === null) return [];
    return {
      index,
      name: header || formatColumnName(index),
      sampleValue,
      field: (index in columnMapping ? columnMapping[index] : matchedFields.get(index)) ?? null,
      moneyMultiplier: findMoneyMultiplier(normalizeSearchText(header)) ?? sheetMultiplier,
    };
  });
}

/** Returns the mapping of `columns` in which only the column at `columnIndex` has `field`. */
export function reassignColumn(
  columns: readonly CsvColumn[],
  columnIndex: number,
  field: CsvField | null,
): ColumnMapping {
  const entries = columns.map((column) => [column.index, column.field === field ? null : column.field]);
  return { ...Object.fromEntries(entries), [columnIndex]: field };
}

/** Returns "Column A" for 0 and "Column AA" for 26. */
export function formatColumnName(index: number): string {
  let letters = '';
  for (let remainder = index; remainder >= 0; remainder = Math.floor(remainder / 26) - 1) {
    letters = String.fromCharCode(65 + (remainder % 26)) + letters;
  }
  return `Column ${letters}`;
}

function collectSampleValues(rows: readonly SheetRow[]): Map<number, string> {
  const sampleValues = new Map<number, string>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (cell !== '' && !sampleValues.has(index)) sampleValues.set(index, cell);
    });
  }
  return sampleValues;
}

function findMoneyMultiplier(normalizedText: string): number | undefined {
  return MONEY_UNITS.find(({ pattern }) => pattern.test(normalizedText))?.multiplier;
}
