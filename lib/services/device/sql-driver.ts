import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/lib/database/sql-driver';

const DATABASE_FILE_NAME = 'munafuda.db';

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    closeConnection: () => connection.closeAsync(),
  };
}
