import { sql } from 'drizzle-orm';
import type { Database } from './Database';

/** Waits until no other transaction holds `lockName`, and holds it until this one ends. */
export async function acquireTransactionLock(transaction: Database, lockName: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
