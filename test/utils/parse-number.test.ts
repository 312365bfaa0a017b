import * as fc from 'fast-check';

import { parseDecimal, parseMoney } from '@/lib/utils/parse-number';

const FUZZ_OPTIONS = { seed: 20270108, numRuns: 2000 };
const numberLikeText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'00112569６,. -e¥\\円千万億'), maxLength: 10 }),
  fc.string({ unit: 'binary' }),
);

describe('parseMoney', () => {
  test.each([
    ['62,000', 62_000],
    ['６２，０００', 62_000],
    ['¥62,000', 62_000],
    ['\\62,000', 62_000],
    ['¥62,000-', 62_000],
    ['62000円', 62_000],
    ['62 000', 62_000],
    ['62000.00', 62_000],
    ['6.2万円', 62_000],
    ['6万2千円', 62_000],
    ['5.02万', 50_200],
    ['1億2,000万円', 120_000_000],
    ['1億2千万', 120_000_000],
    ['0', 0],
  ])('reads %j as %d', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  test.each(['', '円', '1e3', '-1', '12.5', '62,00', '(500)', '0x10', '9007199254740992'])(
    'rejects %j',
    (text) => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  test.each(['62.000', '6万2', '6万25', '1億2000', '1億2千'])('rejects the ambiguous %j', (text) => {
    expect(parseMoney(text)).toBeNull();
  });

  test('reads every grouped amount as itself', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 100_000_000_000 }), (amount) => {
        expect(parseMoney(`¥${amount.toLocaleString('en-US')}`)).toBe(amount);
      }),
      FUZZ_OPTIONS,
    );
  });

  test('returns null or a non-negative safe integer for any text', () => {
    fc.assert(
      fc.property(numberLikeText, (text) => {
        const amount = parseMoney(text);
        expect(amount === null || (Number.isSafeInteger(amount) && amount >= 0)).toBe(true);
      }),
      FUZZ_OPTIONS,
    );
  });
});

describe('parseDecimal', () => {
  test.each([
    ['1,5', 1.5],
    ['1.975', 1.975],
    ['１．５', 1.5],
    ['.5', 0.5],
    [' 2 ', 2],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text, 3)).toBe(expected);
  });

  test('rejects more decimals than maxFractionDigits', () => {
    expect(parseDecimal('1,200', 2)).toBeNull();
  });

  test.each(['', '.', '-1', '1e3', '1.2.3'])('rejects %j', (text) => {
    expect(parseDecimal(text, 3)).toBeNull();
  });

  test('returns null or a non-negative finite number for any text', () => {
    fc.assert(
      fc.property(numberLikeText, (text) => {
        const value = parseDecimal(text, 3);
        expect(value === null || (Number.isFinite(value) && value >= 0)).toBe(true);
      }),
      FUZZ_OPTIONS,
    );
  });
});
