import { Mutex } from 'async-mutex';

import type { SqlDriver } from './sql-driver';

export type SqlOperation<Result> = (driver: SqlDriver) => Promise<Result>;

/** Serializes all access to one connection. The mutex is not reentrant: operations must not nest. */
export type Database = {
  /** Runs `operation` outside a transaction. No write interleaves, so its reads are consistent. */
  runExclusive<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Commits if `operation` resolves and rolls back if it rejects. */
  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result>;
};

export function createDatabase(driver: SqlDriver): Database {
  const mutex = new Mutex();
  return {
    runExclusive: (operation) => mutex.runExclusive(() => operation(driver)),
    runTransaction: (operation) => mutex.runExclusive(() => executeTransaction(driver, operation)),
  };
}

// expo-sqlite's helpers are unsuitable: withTransactionAsync can roll back another caller's write, and
// withExclusiveTransactionAsync opens a second connection on which foreign keys are disabled.
async function executeTransaction<Result>(
  driver: SqlDriver,
  operation: SqlOperation<Result>,
): Promise<Result> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(driver);
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back and ROLLBACK throws; `error` is the cause.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
