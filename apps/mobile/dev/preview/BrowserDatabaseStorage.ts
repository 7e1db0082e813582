import type { SqlValue } from '@ride/client/database/SqlConnection';
import { SqlJsConnection } from '@ride/client/dev/SqlJsConnection';
import initSqlJs, { type Database } from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { DatabaseStorage } from '../../src/platform/DatabaseStorage';

/** Writes the whole database to its file after each commit. */
class PersistedConnection extends SqlJsConnection {
  constructor(
    database: Database,
    private readonly fileHandle: FileSystemFileHandle,
  ) {
    super(database);
  }

  override async execute(sql: string, parameters: SqlValue[]): Promise<unknown[][]> {
    const rows = await super.execute(sql, parameters);
    if (sql === 'commit') {
      const file = await this.fileHandle.createWritable();
      await file.write(new Uint8Array(this.database.export()));
      await file.close();
    }
    return rows;
  }
}

const getFileName = (accountId: string) => `${accountId}.sqlite`;

/** Keeps each account's database in the browser's origin-private file system. */
export class BrowserDatabaseStorage implements DatabaseStorage {
  private connection: PersistedConnection | undefined;

  async open(accountId: string): Promise<PersistedConnection> {
    const sqlJs = await initSqlJs({ locateFile: () => sqlJsWasmUrl });
    const directory = await navigator.storage.getDirectory();
    const fileHandle = await directory.getFileHandle(getFileName(accountId), { create: true });
    const bytes = new Uint8Array(await (await fileHandle.getFile()).arrayBuffer());
    this.connection = new PersistedConnection(new sqlJs.Database(bytes), fileHandle);
    return this.connection;
  }

  async delete(accountId: string): Promise<void> {
    await (await navigator.storage.getDirectory()).removeEntry(getFileName(accountId));
  }

  setDiskFull(isDiskFull: boolean): void {
    if (this.connection) this.connection.isDiskFull = isDiskFull;
  }
}
