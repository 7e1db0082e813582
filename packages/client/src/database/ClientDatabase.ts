import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

type RunTransaction = <Result>(run: (transaction: ClientDatabase) => Promise<Result>) => Promise<Result>;

/**
 * One account's database, or a transaction on it. Inside a transaction use only the handle that it
 * passes in: the outer handle waits for the transaction to end. A nested write joins the transaction.
 */
export interface ClientDatabase {
  readonly accountId: string;
  readonly orm: SqliteRemoteDatabase;
  /** Runs a transaction, then notifies change listeners, so that screens read again. */
  readonly write: RunTransaction;
  /** Runs a transaction that no screen shows, such as a recorder checkpoint. */
  readonly writeSilently: RunTransaction;
}

export interface OpenClientDatabase extends ClientDatabase {
  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
  close(): Promise<void>;
}
