const KATAKANA_PATTERN = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Folds case, width, katakana and typographic quotes. Stored text and queries both use this form. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(KATAKANA_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Returns the distinct normalized words of `searchQuery`. A match must contain all of them. */
export function splitSearchTerms(searchQuery: string): string[] {
  return [...new Set(normalizeSearchText(searchQuery).split(/\s+/))].filter((term) => term !== '');
}

export function matchesSearchTerms(text: string, searchTerms: readonly string[]): boolean {
  if (searchTerms.length === 0) return true;
  const normalizedText = normalizeSearchText(text);
  return searchTerms.every((term) => normalizedText.includes(term));
}
