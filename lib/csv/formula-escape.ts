/**
 * Matches text that a spreadsheet would evaluate, which the writer prefixes with an apostrophe. Text that
 * already has apostrophes before such a character also matches, so that the escape is reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;
