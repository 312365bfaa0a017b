import * as fc from 'fast-check';

import { parseDate, parseYearLastDate } from '@/lib/utils/parse-date';

describe('parseDate', () => {
  test.each([
    '2026-04-01',
    '2026/4/1',
    '20260401',
    '2026年4月1日',
    '1 Apr 2026',
    'R8.4.1',
    '令和8年4月1日',
    '２０２６ー４ー１',
    'April 1st, 2026',
    'Wednesday, April 1, 2026',
    '2026/4/1(水)',
    '2026/4/1 9:30',
    '2026-04-01T00:00:00.000',
  ])('reads %j as 2026-04-01', (text) => {
    expect(parseDate(text)).toBe('2026-04-01');
  });

  test.each([
    ['平成20.4.1', '2008-04-01'],
    ['昭和63年12月31日', '1988-12-31'],
    ['S63/12/31', '1988-12-31'],
    ['令和元年5月1日', '2019-05-01'],
  ])('reads the era date %j as %s', (text, expected) => {
    expect(parseDate(text)).toBe(expected);
  });

  test.each(['', '2026-02-30', '2026-13-01', '2026-04', 'R0.4.1', 'X8.4.1', '1 Foo 2026'])(
    'rejects %j',
    (text) => {
      expect(parseDate(text)).toBeNull();
    },
  );

  test.each(['01/04/2026', '26/4/1', '2026-04-01T23:00:00Z'])('rejects the ambiguous %j', (text) => {
    expect(parseDate(text)).toBeNull();
  });

  test('returns null or an existing ISO date for any text', () => {
    const separator = fc.constantFrom('', '-', '/', '.', ' ', '年', '月', ' Feb ');
    const dateLikeText = fc
      .tuple(
        fc.constantFrom('', '20', 'R', '平成', '元'),
        fc.nat(99),
        separator,
        fc.nat(13),
        separator,
        fc.nat(32),
      )
      .map((parts) => parts.join(''));

    fc.assert(
      fc.property(fc.oneof(dateLikeText, fc.string({ unit: 'binary' })), (text) => {
        const date = parseDate(text);
        expect(date === null || new Date(date).toISOString().startsWith(date)).toBe(true);
      }),
      { seed: 20270108, numRuns: 2000 },
    );
  });
});

describe('parseYearLastDate', () => {
  test('returns both readings of an ambiguous date', () => {
    expect(parseYearLastDate('01/04/2026')).toEqual({ dayFirst: '2026-04-01', monthFirst: '2026-01-04' });
  });

  test('returns null for the reading that does not exist', () => {
    expect(parseYearLastDate('13.4.2026')).toEqual({ dayFirst: '2026-04-13', monthFirst: null });
  });
});
