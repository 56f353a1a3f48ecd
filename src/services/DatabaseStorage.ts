export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  executeStatement(
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** The app's one encrypted SQLite database. */
export interface DatabaseStorage {
  /** Creates the database if it does not exist. */
  openConnection(): Promise<SqlConnection>;
  /** Deletes the file and its encryption key. The connection must be closed. */
  deleteDatabase(): Promise<void>;
}
