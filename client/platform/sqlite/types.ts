export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Returns each row as an array in column order. */
  queryRows(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Writes a consistent copy of the database, without its deleted content, to a new file. */
  exportDatabase(targetUri: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens or creates the database file at `uri`. Its directory must exist. */
  openConnection(uri: string): Promise<SqlConnection>;
}
