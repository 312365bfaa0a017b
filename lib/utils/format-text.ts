/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins `items` as "a, b and c". */
export function joinWithAnd(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return `${text.charAt(0).toUpperCase()}${text.slice(1)}`;
}

/** Appends `suffix`, first truncating `text` so that the result has at most `maxLength` code points. */
export function appendWithinLength(text: string, suffix: string, maxLength: number): string {
  return [...text].slice(0, maxLength - [...suffix].length).join('') + suffix;
}

/** Returns `text`, or its start and an ellipsis if it has more than `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return [...text].length > maxLength ? appendWithinLength(text, '…', maxLength) : text;
}
