import type { RowCounts } from '@/types/notebook';

import { selectSingleRow } from './entity-reads';
import type { RepositoryContext } from './repository-context';
import { TABLE_NAMES } from './table-columns';

export type BackupRepository = { countRows(): Promise<RowCounts> };

const ROW_COUNTS_SQL = `SELECT ${TABLE_NAMES.map((table) => `(SELECT COUNT(*) FROM ${table}) AS ${table}`).join(', ')}`;

export function createBackupRepository({ database }: RepositoryContext): BackupRepository {
  return { countRows: () => database.runExclusive((driver) => selectSingleRow(driver, ROW_COUNTS_SQL)) };
}
