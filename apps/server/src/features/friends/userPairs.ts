import { sql, type Column, type SQL } from 'drizzle-orm';
import { acquireTransactionLock } from '../../database/acquireTransactionLock';
import type { Database } from '../../database/Database';

export type UserPair = readonly [firstUserId: string, secondUserId: string];

/** Matches the rows whose two columns hold the two users, in either order. */
export function buildPairCondition(
  firstColumn: Column,
  secondColumn: Column,
  [first, second]: UserPair,
): SQL {
  return sql`(${firstColumn}, ${secondColumn}) in ((${first}, ${second}), (${second}, ${first}))`;
}

/** Serializes changes between two users until the transaction ends, so that none can overtake a block. */
export async function lockUserPair(transaction: Database, userPair: UserPair): Promise<void> {
  await acquireTransactionLock(transaction, userPair.toSorted().join());
}
