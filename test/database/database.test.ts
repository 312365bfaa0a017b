import { createDatabase } from '@/lib/database/database';
import type { SqlDriver } from '@/lib/database/sql-driver';

import { openInMemorySqlDriver } from '../in-memory-sql-driver';

async function createCounterDatabase() {
  const driver = await openInMemorySqlDriver();
  await driver.executeScript('CREATE TABLE counter (value INTEGER); INSERT INTO counter VALUES (0)');
  return createDatabase(driver);
}

async function readCounter(driver: SqlDriver) {
  const [{ value }] = await driver.selectRows<{ value: number }>('SELECT value FROM counter');
  return value;
}

async function incrementCounter(driver: SqlDriver) {
  await driver.runStatement('UPDATE counter SET value = ?', [(await readCounter(driver)) + 1]);
}

async function incrementAndFail(driver: SqlDriver) {
  await incrementCounter(driver);
  await new Promise(setImmediate);
  throw new Error('injected fault');
}

test('overlapping read-modify-write transactions lose no update', async () => {
  const database = await createCounterDatabase();

  await Promise.all(Array.from({ length: 50 }, () => database.runTransaction(incrementCounter)));

  expect(await database.runExclusive(readCounter)).toBe(50);
});

test('a failed transaction does not roll back the transactions that overlap it', async () => {
  const database = await createCounterDatabase();

  await Promise.allSettled(
    [incrementCounter, incrementAndFail, incrementCounter].map(database.runTransaction),
  );

  expect(await database.runExclusive(readCounter)).toBe(2);
});

test('a read does not observe an uncommitted write', async () => {
  const database = await createCounterDatabase();
  let concurrentRead;

  const transaction = database.runTransaction(async (driver) => {
    await incrementCounter(driver);
    concurrentRead = database.runExclusive(readCounter);
    await incrementAndFail(driver);
  });

  await expect(transaction).rejects.toThrow('injected fault');
  expect(await concurrentRead).toBe(0);
});

test('reports the original error when ROLLBACK also fails', async () => {
  const database = await createCounterDatabase();

  const transaction = database.runTransaction(async (driver) => {
    await driver.executeScript('ROLLBACK');
    throw new Error('original error');
  });

  await expect(transaction).rejects.toThrow('original error');
});
