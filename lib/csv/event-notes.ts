type LabelledValue = { label: string; value: string | null | undefined };

/** Appends a "label: value" line for each non-empty value that has no field of its own. */
export function appendToNotes(notes: string | null, values: readonly LabelledValue[]): string | null {
  const lines = values.flatMap(({ label, value }) => (value ? `${label}: ${value}` : []));
  return [notes, ...lines].filter(Boolean).join('\n') || null;
}
