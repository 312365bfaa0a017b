import type { Database, SqlOperation } from '@/lib/database/database';
import { toIsoDate } from '@/lib/utils/dates';
import type { IsoDate, IsoTimestamp } from '@/types/common';

export type RepositoryDependencies = {
  createId(): string;
  getCurrentTime(): Date;
};

export type RepositoryContext = {
  database: Database;
  /** Runs `operation` in one transaction and records that the notebook has unexported changes. */
  writeNotebook<Result>(operation: SqlOperation<Result>): Promise<Result>;
  createId(): string;
  getToday(): IsoDate;
  getTimestamp(): IsoTimestamp;
};

export function createRepositoryContext(
  database: Database,
  { createId, getCurrentTime }: RepositoryDependencies,
): RepositoryContext {
  const getTimestamp = (): IsoTimestamp => getCurrentTime().toISOString();
  return {
    database,
    createId,
    getTimestamp,
    getToday: () => toIsoDate(getCurrentTime()),
    writeNotebook: (operation) =>
      database.runTransaction(async (driver) => {
        const result = await operation(driver);
        await driver.runStatement(
          'UPDATE settings SET firstUnexportedChangeAt = ? WHERE firstUnexportedChangeAt IS NULL',
          [getTimestamp()],
        );
        return result;
      }),
  };
}
