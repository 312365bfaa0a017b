import { z } from 'zod';

import glossaryJson from '@/assets/glossary.json';
import { GLOSSARY_TOPICS, type GlossaryTerm } from '@/types/glossary';

import { matchesSearchTerms } from './search-text';

const topicSchema = z.enum(GLOSSARY_TOPICS);

/** In alphabetical order of `term`. */
export const GLOSSARY_TERMS: readonly GlossaryTerm[] = glossaryJson.map((entry) => ({
  ...entry,
  topic: topicSchema.parse(entry.topic),
}));

export function findGlossaryTerm(termId: string): GlossaryTerm | null {
  return GLOSSARY_TERMS.find(({ id }) => id === termId) ?? null;
}

/** Returns the entries whose term or reading matches, followed by those that need the definition to. */
export function searchGlossary(searchTerms: readonly string[]): GlossaryTerm[] {
  const nameMatches = GLOSSARY_TERMS.filter(({ term, reading }) =>
    matchesSearchTerms(`${term} ${reading}`, searchTerms),
  );
  const allMatches = GLOSSARY_TERMS.filter(({ term, reading, definition }) =>
    matchesSearchTerms(`${term} ${reading} ${definition}`, searchTerms),
  );
  return [...new Set([...nameMatches, ...allMatches])];
}
