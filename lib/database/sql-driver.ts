export type SqlValue = string | number | null;

/** One open SQLite connection. Each host supplies an implementation through `AppServices`. */
export type SqlDriver = {
  /** Executes one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  closeConnection(): Promise<void>;
};
