/**
 * Matches text that a spreadsheet would evaluate, which the writer prefixes with an apostrophe. Text that
 * already has apostrophes before such a character also matches, so that the escape is reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

// Other programs write ="0101" to stop a spreadsheet from converting the text to a number.
const STRING_FORMULA_PATTERN = /^="([^"]*)"$/;

/** Returns the text that an escaped `cell` stands for. */
export function unescapeFormula(cell: string): string {
  if (cell.startsWith("'") && FORMULA_PATTERN.test(cell)) return cell.slice(1);
  return cell.replace(STRING_FORMULA_PATTERN, '$1');
}
