import type { SqlDriver } from '@/lib/database/sql-driver';

// sqlite-wasm is an ES module that Jest's loader cannot evaluate, so Node's own loader imports it.
const requireFromNode = process.getBuiltinModule('node:module').createRequire(__filename);
const sqliteModule = requireFromNode('@sqlite.org/sqlite-wasm').default();

/** Opens real SQLite. A `fileName` refers to the in-memory file system of the WebAssembly module. */
export async function openInMemorySqlDriver(fileName = ':memory:'): Promise<SqlDriver> {
  const { config, oo1 } = await sqliteModule;
  // sqlite-wasm would otherwise log each error that it also throws.
  config.warn = () => undefined;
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

export async function writeDatabaseFile(fileName: string, bytes: Buffer) {
  const { capi } = await sqliteModule;
  capi.sqlite3_js_posix_create_file(fileName, new Uint8Array(bytes));
}

/** Returns every page of the database, including the free ones. */
export async function readDatabaseFile(fileName: string): Promise<Buffer> {
  const { capi, oo1 } = await sqliteModule;
  const connection = new oo1.DB(fileName);
  const bytes = Buffer.from(capi.sqlite3_js_db_export(connection));
  connection.close();
  return bytes;
}
