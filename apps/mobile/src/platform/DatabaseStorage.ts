import type { SqlConnection } from '@ride/client/database/SqlConnection';

/** Each account has its own SQLite file, so unsynced data survives sign-out and reaches no other account. */
export interface DatabaseStorage {
  open(accountId: string): Promise<SqlConnection>;
  /** The account's connection must be closed. */
  delete(accountId: string): Promise<void>;
}
