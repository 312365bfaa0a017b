// File systems limit a name to 255 bytes, and a code point takes up to 4.
const MAX_PART_LENGTH = 40;

/**
 * Joins `parts` with hyphens and appends the extension. A part can be user text, so each run of characters
 * other than letters and digits, which a path or URI may reserve, becomes one hyphen.
 */
export function buildCsvFileName(parts: readonly string[]): string {
  const words = parts.flatMap(
    (part) =>
      [...part]
        .slice(0, MAX_PART_LENGTH)
        .join('')
        .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [],
  );
  return `${words.join('-')}.csv`;
}
