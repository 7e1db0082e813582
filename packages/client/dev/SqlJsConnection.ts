import type { Database } from 'sql.js';
import type { SqlConnection, SqlValue } from '../src/database/SqlConnection';

/** SQLite compiled to WebAssembly, for the preview, tests and benchmarks. */
export class SqlJsConnection implements SqlConnection {
  /** While true, every write fails as it does on a full disk. */
  isDiskFull = false;

  constructor(protected readonly database: Database) {}

  execute(sql: string, parameters: SqlValue[]): Promise<unknown[][]> {
    return new Promise((resolve) => {
      if (this.isDiskFull && /^(insert|update|delete)/i.test(sql)) {
        throw new Error('database or disk is full');
      }
      resolve(this.database.exec(sql, parameters)[0]?.values ?? []);
    });
  }

  close(): Promise<void> {
    return Promise.resolve();
  }
}
