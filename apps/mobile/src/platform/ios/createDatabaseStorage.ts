import type { DB } from '@op-engineering/op-sqlite';
import type { DatabaseStorage } from '../DatabaseStorage';

type OpenDatabase = (options: { name: string }) => Promise<Pick<DB, 'executeRaw' | 'closeAsync' | 'delete'>>;

/** `openAsync` is op-sqlite's. It stores the files in the app's Library directory. */
export function createDatabaseStorage(openAsync: OpenDatabase): DatabaseStorage {
  const openFile = (accountId: string) => openAsync({ name: `${accountId}.sqlite` });
  return {
    async open(accountId) {
      const database = await openFile(accountId);
      await database.executeRaw('pragma journal_mode = wal');
      return {
        execute: async (sql, parameters) => (await database.executeRaw(sql, parameters)).rawRows,
        close: () => database.closeAsync(),
      };
    },
    async delete(accountId) {
      (await openFile(accountId)).delete();
    },
  };
}
