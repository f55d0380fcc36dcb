export type SqlValue = string | number | null;

/** One open connection. Callers never overlap calls; `SqliteConnection` serializes them. */
export interface SqliteDatabase {
  /** Runs any number of statements without parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns its rows as plain objects. */
  executeStatement<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqliteDatabase>;
  /** The database must exist and be closed. */
  deleteDatabase(fileName: string): Promise<void>;
}
