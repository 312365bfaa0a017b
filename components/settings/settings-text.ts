import { toIsoDate } from '@/lib/utils/dates';
import { formatDate } from '@/lib/utils/format-date';
import { version } from '@/package.json';
import type { IsoTimestamp } from '@/types/common';

export const VERSION_TEXT = `Version ${version}`;

/** Formats the local calendar date of `timestamp`. */
export function formatTimestampDate(timestamp: IsoTimestamp): string {
  return formatDate(toIsoDate(new Date(timestamp)));
}

export function formatLastExport(lastExportedAt: IsoTimestamp | null): string {
  return lastExportedAt === null ? 'Never' : formatTimestampDate(lastExportedAt);
}
