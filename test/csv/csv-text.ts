import { parseEventCsv } from '@/lib/csv/parse-event-csv';
import { parseRentRollCsv } from '@/lib/csv/parse-rent-roll-csv';
import type { CsvReadOptions } from '@/types/csv';

export const TODAY = '2027-01-08';

export function parseEvents(content: string | Uint8Array, options: Partial<CsvReadOptions> = {}) {
  return parseEventCsv(toBytes(content), { today: TODAY, ...options });
}

export function parseRentRoll(content: string | Uint8Array, options: Partial<CsvReadOptions> = {}) {
  return parseRentRollCsv(toBytes(content), { today: TODAY, ...options });
}

/** Returns a plain `Uint8Array`, as the file service does, and not a Node `Buffer`. */
export function toBytes(content: string | Uint8Array) {
  return new Uint8Array(Buffer.from(content));
}
