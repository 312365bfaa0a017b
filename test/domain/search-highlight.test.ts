import { extractSearchExcerpt, splitBySearchMatches } from '@/lib/domain/search-highlight';
import { splitSearchTerms } from '@/lib/domain/search-text';

const formatSegments = (segments) =>
  segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

test.each([
  ['Pump and pump', 'ＰＵＭＰ', '[Pump] and [pump]'],
  ['給水ﾎﾟﾝﾌﾟ交換', 'ぽんぷ', '給水[ﾎﾟﾝﾌﾟ]交換'],
  ['㈱𠮷田 roof leak', 'leak 𠮷', '㈱[𠮷]田 roof [leak]'],
  ['Water heater', 'wat ater', '[Water] he[ater]'],
])('splitBySearchMatches marks %s for query %s', (text, searchQuery, expected) => {
  expect(formatSegments(splitBySearchMatches(text, splitSearchTerms(searchQuery)))).toBe(expected);
});

test('extractSearchExcerpt truncates both sides at word boundaries', () => {
  const notes =
    'Pressure is lowest every morning.\nThe pump may need a new seal, which the plumber will bring on the next visit.';

  expect(formatSegments(extractSearchExcerpt(notes, ['pump']))).toBe(
    '… morning. The [pump] may need a new seal, which the plumber will…',
  );
});

test('extractSearchExcerpt returns null without a match', () => {
  expect(extractSearchExcerpt('Roof leak', ['pump'])).toBeNull();
});
