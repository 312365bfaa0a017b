import type { Tone } from '@/lib/theme/colors';

/** Returns the danger tone for a negative amount. */
export function getAmountTone(amount: number | null): Tone | undefined {
  return amount !== null && amount < 0 ? 'danger' : undefined;
}
