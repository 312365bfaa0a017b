import { INITIAL_SCHEMA } from './001-initial-schema';

/** `MIGRATIONS[n]` upgrades schema version n to n + 1. A released migration is never edited. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
