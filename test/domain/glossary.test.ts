import { findGlossaryTerm, GLOSSARY_TERMS, searchGlossary } from '@/lib/domain/glossary';
import { splitSearchTerms } from '@/lib/domain/search-text';
import { FIGURE_TERM_IDS } from '@/types/glossary';

const listIds = (entries) => entries.map(({ id }) => id);

test('there are at least 60 entries', () => {
  expect(GLOSSARY_TERMS.length).toBeGreaterThanOrEqual(60);
});

test('ids are unique', () => {
  expect(listIds(GLOSSARY_TERMS).filter((id, index, ids) => ids.indexOf(id) !== index)).toEqual([]);
});

test('every related id identifies an entry', () => {
  expect(
    GLOSSARY_TERMS.flatMap(({ relatedIds }) => relatedIds).filter((id) => !findGlossaryTerm(id)),
  ).toEqual([]);
});

test('every reading ends with its kana', () => {
  expect(listIds(GLOSSARY_TERMS.filter(({ reading }) => !/^.+（[ぁ-んー]+）$/.test(reading)))).toEqual([]);
});

test('every entry with a formula has an example', () => {
  expect(listIds(GLOSSARY_TERMS.filter(({ formula, example }) => formula && !example))).toEqual([]);
});

test('every calculated figure has an entry with a formula', () => {
  expect(FIGURE_TERM_IDS.filter((id) => !findGlossaryTerm(id)?.formula)).toEqual([]);
});

test.each([
  ['ＧＲＯＳＳ yield', 'gross-yield'],
  ['表面利回り', 'gross-yield'],
  ['ﾋｮｳﾒﾝ', 'gross-yield'],
  ['scaffolding', 'major-repairs'],
])('searchGlossary for %s ranks %s first', (searchQuery, expectedId) => {
  expect(searchGlossary(splitSearchTerms(searchQuery))[0].id).toBe(expectedId);
});
