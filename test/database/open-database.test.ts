import { MIGRATIONS } from '@/lib/database/migrations';
import { openDatabase } from '@/lib/database/open-database';

import { openInMemorySqlDriver, readDatabaseFile } from '../in-memory-sql-driver';

const [INITIAL_SCHEMA] = MIGRATIONS;
const ADD_PHOTOS = 'CREATE TABLE photos (id TEXT)';

const STATE_SQL = `SELECT schemaVersion,
  (SELECT GROUP_CONCAT(name) FROM sqlite_schema WHERE name IN ('photos', 'tags')) AS addedTables FROM settings`;

async function migrateFile(fileName: string, migrations: string[]) {
  const driver = await openInMemorySqlDriver(fileName);
  await openDatabase(driver, migrations);
  await driver.closeConnection();
}

async function readState(fileName: string) {
  const [state] = await (await openInMemorySqlDriver(fileName)).selectRows(STATE_SQL);
  return state;
}

async function queryNewDatabase(sql: string) {
  const database = await openDatabase(await openInMemorySqlDriver());
  return database.runExclusive((driver) => driver.selectRows(sql));
}

describe('a new database', () => {
  test('has schemaVersion 1', async () => {
    expect(await queryNewDatabase('SELECT schemaVersion FROM settings')).toEqual([{ schemaVersion: 1 }]);
  });

  test('enforces foreign keys', async () => {
    expect(await queryNewDatabase('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  test('has an index that starts with each foreign key', async () => {
    const foreignKeys = await queryNewDatabase(`
      SELECT tables.name AS tableName, keys."from" AS columnName, EXISTS (
        SELECT 1 FROM pragma_index_list(tables.name) AS indexes, pragma_index_info(indexes.name) AS columns
        WHERE columns.seqno = 0 AND columns.name = keys."from"
      ) AS isIndexed
      FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys`);

    expect(foreignKeys).toHaveLength(9);
    expect(foreignKeys.filter(({ isIndexed }) => !isIndexed)).toEqual([]);
  });
});

describe('migrations', () => {
  test('applies only the pending migrations', async () => {
    await migrateFile('/pending.db', [INITIAL_SCHEMA]);

    await migrateFile('/pending.db', [INITIAL_SCHEMA, ADD_PHOTOS]);

    expect(await readState('/pending.db')).toEqual({ schemaVersion: 2, addedTables: 'photos' });
  });

  test('rolls back a failed migration and keeps the earlier ones', async () => {
    const failingMigration = 'CREATE TABLE tags (id TEXT); INSERT INTO missing VALUES (1)';

    await expect(migrateFile('/failed.db', [INITIAL_SCHEMA, ADD_PHOTOS, failingMigration])).rejects.toThrow(
      'no such table',
    );

    expect(await readState('/failed.db')).toEqual({ schemaVersion: 2, addedTables: 'photos' });
  });

  test('rolls back a migration whose schemaVersion cannot be written', async () => {
    await migrateFile('/unversioned.db', [INITIAL_SCHEMA]);
    const driver = await openInMemorySqlDriver('/unversioned.db');
    jest.spyOn(driver, 'runStatement').mockRejectedValue(new Error('injected fault'));

    await expect(openDatabase(driver, [INITIAL_SCHEMA, ADD_PHOTOS])).rejects.toThrow('injected fault');

    expect(await readState('/unversioned.db')).toEqual({ schemaVersion: 1, addedTables: null });
  });
});

describe('a database from a newer version', () => {
  beforeAll(() => migrateFile('/newer.db', [INITIAL_SCHEMA, ADD_PHOTOS]));

  test('is rejected with its bytes unchanged', async () => {
    const expectedBytes = await readDatabaseFile('/newer.db');

    await expect(migrateFile('/newer.db', [INITIAL_SCHEMA])).rejects.toThrow(
      'schemaVersion 2 exceeds supported version 1',
    );

    expect((await readDatabaseFile('/newer.db')).equals(expectedBytes)).toBe(true);
  });

  test('is closed before any pragma runs', async () => {
    const driver = {
      ...(await openInMemorySqlDriver('/newer.db')),
      executeScript: jest.fn(),
      closeConnection: jest.fn(),
    };

    await expect(openDatabase(driver, [INITIAL_SCHEMA])).rejects.toThrow('schemaVersion 2');

    expect(driver.executeScript).not.toHaveBeenCalled();
    expect(driver.closeConnection).toHaveBeenCalledTimes(1);
  });
});
