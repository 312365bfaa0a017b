import * as fc from 'fast-check';

import { writeCsv } from '@/lib/csv/write-csv';

import { parseEvents, parseRentRoll } from './csv-text';

const FUZZ_OPTIONS = { seed: 20270108, numRuns: 300 };
// Names the required columns of both formats.
const HEADERS = ['Date', 'Title', 'Unit', 'Rent', 'Cost', 'Move-in date'];

const token = fc.constantFrom(
  ...',;\t"\'\n =-',
  ...['\r\n', '2026-04-01', '1/4/2026', '13/4/2026', '99999', '62,000', '6.2万', '合計', 'Date', '𠮷'],
);
const encoding = fc.constantFrom(undefined, 'shift_jis' as const, 'windows-1252' as const, 'utf-16' as const);

describe.each([
  ['records', parseEvents],
  ['rent roll', parseRentRoll],
])('the %s reader', (_kind, parseContent) => {
  test('reports an error for arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), encoding, (bytes, selectedEncoding) => {
        expect(parseContent(bytes, { encoding: selectedEncoding }).errors).toHaveLength(1);
      }),
      FUZZ_OPTIONS,
    );
  });

  test('does not throw on malformed text below a header', () => {
    fc.assert(
      fc.property(fc.string({ unit: token, maxLength: 60, size: 'max' }), (text) => {
        expect(() => parseContent(`${HEADERS.join(',')}\n${text}`)).not.toThrow();
      }),
      FUZZ_OPTIONS,
    );
  });

  test('accounts for every row of a well-formed table', () => {
    const cells = fc.array(fc.string({ unit: token, maxLength: 2 }), { minLength: 1, maxLength: 7 });

    fc.assert(
      fc.property(fc.array(cells), (table) => {
        const text = writeCsv([HEADERS, ...table]).join('');
        const { rows, errors, skippedRows, emptyRowCount } = parseContent(text, { dateOrder: 'dayFirst' });
        expect(rows.length + errors.length + skippedRows.length + emptyRowCount).toBe(table.length);
      }),
      FUZZ_OPTIONS,
    );
  });
});

test('any written title is read back unchanged', () => {
  const title = fc
    .string({ unit: fc.constantFrom(...',;\t"\'\n =+-@＝a𠮷') })
    .map((text) => text.trim())
    .filter((text) => text !== '');

  fc.assert(
    fc.property(title, (text) => {
      const csvText = writeCsv([
        ['Date', 'Title'],
        ['2026-04-01', text],
      ]).join('');
      expect(parseEvents(csvText).rows).toMatchObject([{ title: text }]);
    }),
    FUZZ_OPTIONS,
  );
});
