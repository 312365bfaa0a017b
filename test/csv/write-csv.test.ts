import { buildCsvFileName } from '@/lib/csv/csv-file-name';
import { writeCsv } from '@/lib/csv/write-csv';
import type { CsvCell } from '@/types/csv';

/** Returns the line that `cells` is written as, without the byte-order mark and the line ending. */
function writeLine(...cells: CsvCell[]): string {
  return writeCsv([cells]).join('').slice(1, -2);
}

describe('writeCsv', () => {
  test('writes a byte-order mark and CRLF line endings', () => {
    expect(writeCsv([['Date'], ['2026-04-01']]).join('')).toBe('\ufeffDate\r\n2026-04-01\r\n');
  });

  test('writes numbers as plain digits and null as an empty cell', () => {
    expect(writeLine(100_000_000_000, null, 0, -2000)).toBe('100000000000,,0,-2000');
  });

  test('quotes text that has a comma, a quote or a line break', () => {
    expect(writeLine('a,b', '3/4" pipe', 'a\nb')).toBe('"a,b","3/4"" pipe","a\nb"');
  });

  test.each([
    ['=1+1', `"'=1+1"`],
    ['+81 3 0000', `"'+81 3 0000"`],
    ['- valve\n- pipe', `"'- valve\n- pipe"`],
    ['@home', `"'@home"`],
    ['＝1+1', `"'＝1+1"`],
    ["'=1+1", `"''=1+1"`],
  ])('escapes the formula %j', (text, expected) => {
    expect(writeLine(text)).toBe(expected);
  });

  test('writes every row of a table that spans several chunks', () => {
    const table = Array.from({ length: 4001 }, () => ['a']);

    expect(writeCsv(table).join('')).toBe(`\ufeff${'a\r\n'.repeat(4001)}`);
  });
});

describe('buildCsvFileName', () => {
  test('replaces the characters that a path reserves', () => {
    expect(buildCsvFileName(['rent roll', '../メゾン桜 A/B #2', '2027-01-08'])).toBe(
      'rent-roll-メゾン桜-A-B-2-2027-01-08.csv',
    );
  });

  test('truncates a long part and keeps the parts after it', () => {
    expect(buildCsvFileName(['𠮷'.repeat(80), '2026'])).toBe(`${'𠮷'.repeat(40)}-2026.csv`);
  });
});
