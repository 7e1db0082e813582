export type SqlValue = string | number | null;

/** One open SQLite database. The caller runs one statement at a time. */
export interface SqlConnection {
  /** Returns each row as an array of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
