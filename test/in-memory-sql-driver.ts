import type { SqlDriver } from '@/lib/database/sql-driver';

// sqlite-wasm is an ES module that Jest's loader cannot evaluate, so Node's own loader imports it.
const requireFromNode = process.getBuiltinModule('node:module').createRequire(__filename);
const sqliteModule = requireFromNode('@sqlite.org/sqlite-wasm').default();

/** Opens real SQLite. A `fileName` refers to the in-memory file system of the WebAssembly module. */
export async function openInMemorySqlDriver(fileName = ':memory:'): Promise<SqlDriver> {
  const { oo1 } = await sqliteModule;
  const connection = new oo1.DB(fileName);
  return {
    async executeScript(sql) {
      connection.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      connection.exec({ sql, bind: parameters });
    },
    async selectRows(sql, parameters = []) {
      const rows = connection.exec({ sql, bind: parameters, rowMode: 'object', returnValue: 'resultRows' });
      return rows.map((row) => ({ ...row }));
    },
    async closeConnection() {
      connection.close();
    },
  };
}
