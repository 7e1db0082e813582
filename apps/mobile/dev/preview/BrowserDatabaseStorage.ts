import type { SqlValue } from '@ride/client/database/SqlConnection';
import { SqlJsConnection } from '@ride/client/dev/SqlJsConnection';
import { observable, runInAction, when } from 'mobx';
import initSqlJs, { type Database } from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { DatabaseStorage } from '../../src/platform/DatabaseStorage';

/** A stalled read waits for the next mode, which makes loading states visible. */
export type ReadMode = 'normal' | 'stalled' | 'failing';

/** Writes the whole database to its file after each commit. */
class PersistedConnection extends SqlJsConnection {
  constructor(
    database: Database,
    private readonly fileHandle: FileSystemFileHandle,
    private readonly applyReadMode: () => Promise<void>,
  ) {
    super(database);
  }

  override async execute(sql: string, parameters: SqlValue[]): Promise<unknown[][]> {
    if (sql.startsWith('select')) await this.applyReadMode();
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
  private readonly readMode = observable.box<ReadMode>('normal');

  async open(accountId: string): Promise<PersistedConnection> {
    const sqlJs = await initSqlJs({ locateFile: () => sqlJsWasmUrl });
    const directory = await navigator.storage.getDirectory();
    const fileHandle = await directory.getFileHandle(getFileName(accountId), { create: true });
    const bytes = new Uint8Array(await (await fileHandle.getFile()).arrayBuffer());
    this.connection = new PersistedConnection(new sqlJs.Database(bytes), fileHandle, () =>
      this.applyReadMode(),
    );
    return this.connection;
  }

  async delete(accountId: string): Promise<void> {
    await (await navigator.storage.getDirectory()).removeEntry(getFileName(accountId));
  }

  setDiskFull(isDiskFull: boolean): void {
    if (this.connection) this.connection.isDiskFull = isDiskFull;
  }

  setReadMode(readMode: ReadMode): void {
    runInAction(() => this.readMode.set(readMode));
  }

  private async applyReadMode(): Promise<void> {
    await when(() => this.readMode.get() !== 'stalled');
    if (this.readMode.get() === 'failing') throw new Error('disk I/O error');
  }
}
