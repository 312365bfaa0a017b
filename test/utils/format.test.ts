import { formatDuration } from '@/lib/utils/format-date';
import { formatCompactNumber, formatMoney, formatPercent, formatYield } from '@/lib/utils/format-number';
import { appendWithinLength } from '@/lib/utils/format-text';

test.each([
  [60_000, 'JPY', '¥60,000'],
  [60_000, 'USD', '$60,000'],
  [-199_991, 'JPY', '-¥199,991'],
  [100_000_000_000, 'JPY', '¥100,000,000,000'],
  [null, 'JPY', '—'],
])('formatMoney(%p, %s) is %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test('formatPercent omits trailing zeros', () => {
  expect([50, 87.5, 14.38, null].map(formatPercent)).toEqual(['50%', '87.5%', '14.38%', '—']);
});

test('formatYield has two decimals', () => {
  expect([8, 6.4, -1.2, null].map(formatYield)).toEqual(['8.00%', '6.40%', '-1.20%', '—']);
});

test('formatCompactNumber abbreviates by powers of 1,000', () => {
  expect([-0, 999, 600_000, -1_500_000, 2e9].map(formatCompactNumber)).toEqual([
    '0',
    '999',
    '600k',
    '-1.5M',
    '2B',
  ]);
});

test('formatDuration omits a part that is 0', () => {
  expect([5, 24, 33].map(formatDuration)).toEqual(['5 mo', '2 yr', '2 yr 9 mo']);
});

test('appendWithinLength truncates by code point', () => {
  expect(appendWithinLength('𠮷𠮷𠮷𠮷', ' x', 4)).toBe('𠮷𠮷 x');
});
