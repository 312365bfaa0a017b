/** Returns the form in which unit labels must be unique within a building. */
export function normalizeUnitLabel(label: string): string {
  return label.normalize('NFKC').trim();
}
