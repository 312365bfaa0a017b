import { UnsupportedSchemaVersionError } from '@/lib/domain/schema-version';

import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';
import type { SqlDriver } from './sql-driver';

// The page cache is limited to 32 MB. With the default of 2 MB, an import rewrites most pages many times.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY`;

/**
 * Configures the connection and applies each pending migration in one transaction with its
 * `schemaVersion`. On failure the connection is closed; the file is never deleted or recreated.
 */
export async function openDatabase(
  driver: SqlDriver,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  try {
    // The version check precedes the pragmas because setting journal_mode writes to the file.
    const storedVersion = await readSchemaVersion(driver);
    if (storedVersion > migrations.length)
      throw new UnsupportedSchemaVersionError(storedVersion, migrations.length);
    await driver.executeScript(CONNECTION_PRAGMAS);

    const database = createDatabase(driver);
    for (const [index, migration] of migrations.entries()) {
      if (index < storedVersion) continue;
      await database.runTransaction(async () => {
        await driver.executeScript(migration);
        await driver.runStatement('UPDATE settings SET schemaVersion = ?', [index + 1]);
      });
    }
    return database;
  } catch (error) {
    await driver.closeConnection();
    throw error;
  }
}

/** Returns 0 for a database without a settings table. */
async function readSchemaVersion(driver: SqlDriver): Promise<number> {
  const tables = await driver.selectRows("SELECT name FROM sqlite_schema WHERE name = 'settings'");
  if (tables.length === 0) return 0;
  const [settings] = await driver.selectRows<{ schemaVersion: number }>('SELECT schemaVersion FROM settings');
  if (!settings) throw new Error('settings table has 0 rows, expected 1');
  return settings.schemaVersion;
}
