import { appendWithinLength } from '@/lib/utils/format-text';

/** Returns `text`, or its start and an ellipsis if it has more than `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return [...text].length > maxLength ? appendWithinLength(text, '…', maxLength) : text;
}
