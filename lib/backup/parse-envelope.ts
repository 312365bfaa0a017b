import { z } from 'zod';

import { TABLE_METADATA } from '@/lib/constants/table-metadata';
import { UnsupportedSchemaVersionError } from '@/lib/domain/schema-version';
import { allowNull, timestampSchema } from '@/lib/validations/fields';
import { preferencesSchema } from '@/lib/validations/settings';
import type { Backup, TableName } from '@/types/notebook';

import { BackupError } from './backup-error';
import { BACKUP_FORMAT, BACKUP_SCHEMA_VERSION } from './backup-format';
import { parseValue } from './parse-value';

export type UnparsedTables = Record<TableName, unknown[]>;
type Envelope = { header: Omit<Backup, TableName>; tables: UnparsedTables };

const documentSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const headerSchema = versionSchema.extend({
  format: z.string(),
  exportedAt: allowNull(timestampSchema),
  settings: preferencesSchema,
});

/** Validates everything in a backup file except the rows of its tables. */
export function parseEnvelope(text: string): Envelope {
  const { data: document } = documentSchema.safeParse(parseJson(text));
  if (!document) {
    throw new BackupError(
      `format is not "${BACKUP_FORMAT}"`,
      'This file is not a Munafuda export. Choose a file made with “Export all data”.',
    );
  }

  // The version is checked first because a newer file may differ in any other field.
  const { schemaVersion } = parseValue(versionSchema, document, createHeaderError);
  if (schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError(
      new UnsupportedSchemaVersionError(schemaVersion, BACKUP_SCHEMA_VERSION).message,
      'This file comes from a newer Munafuda. Update the app, then try again.',
    );
  }

  return {
    header: parseValue(headerSchema, document, createHeaderError),
    tables: {
      buildings: requireTable(document, 'buildings'),
      units: requireTable(document, 'units'),
      tenancies: requireTable(document, 'tenancies'),
      rentChanges: requireTable(document, 'rentChanges'),
      equipment: requireTable(document, 'equipment'),
      events: requireTable(document, 'events'),
      scenarios: requireTable(document, 'scenarios'),
    },
  };
}

function parseJson(text: string): unknown {
  try {
    // trimStart also removes a byte-order mark.
    return JSON.parse(text.trimStart());
  } catch (error) {
    throw new BackupError(
      `text is not valid JSON: ${String(error)}`,
      'This file is not valid JSON. It may be damaged, cut short or another kind of file. Choose a file made with “Export all data”.',
    );
  }
}

function requireTable(document: Record<string, unknown>, table: TableName): unknown[] {
  const rows = document[table];
  if (Array.isArray(rows)) return rows;
  throw new BackupError(
    `table ${table} is missing or is not an array`,
    `This file is incomplete: its list of ${TABLE_METADATA[table].plural} (“${table}”) is missing.`,
  );
}

function createHeaderError(predicate: string, userPredicate: string): BackupError {
  return new BackupError(`header ${predicate}`, `This file ${userPredicate}`);
}
