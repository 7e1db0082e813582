import type { SQL } from 'drizzle-orm';
import type { Database } from '../../database/Database';

/** Describes one kind of synced row: who sees which rows, and with which fields. */
export interface SyncSource {
  /** Equals the `kind` of the phone's synced table. */
  kind: string;
  /**
   * A query for `(id, version, projection)` that lists each row visible to the user exactly once.
   * The data that loadRows returns may change only when the version or the projection does.
   */
  selectVisibleRows(userId: string): SQL;
  /** Loads rows that have one projection. Parse them with the row's schema, which drops server-only columns. */
  loadRows(transaction: Database, ids: string[], projection: string): Promise<{ id: string }[]>;
}
