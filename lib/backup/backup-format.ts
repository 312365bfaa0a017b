export const BACKUP_FORMAT = 'munafuda-backup';
export const BACKUP_SCHEMA_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** What a decoder substitutes for invalid bytes. An export contains it only as a JSON escape. */
export const REPLACEMENT_CHARACTER = '\ufffd';
