type LabelledValue = { label: string; value: string | null | undefined };

/** Appends a "label: value" line for each non-empty value that has no field of its own. */
export function appendToNotes(notes: string | null, values: readonly LabelledValue[]): string | null {
  const lines = values.flatMap(({ label, value }) => (value ? `${label}: ${value}` : []));
  return [notes, ...lines].filter(Boolean).join('\n') || null;
}

/** Returns the value that `appendToNotes` appended under `label`, or an empty string. */
export function readNoteValue(notes: string | null, label: string): string {
  const prefix = `${label}: `;
  const line = notes?.split('\n').findLast((text) => text.startsWith(prefix));
  return line?.slice(prefix.length) ?? '';
}
