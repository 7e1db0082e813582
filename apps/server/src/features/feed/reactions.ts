import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { createNotFoundError } from '../../http/errors';
import { selectFriendIds } from '../friends/friendQueries';
import { buildPairCondition, type UserPair } from '../friends/userPairs';
import { feedItems, feedReactions } from './feedSchema';

export function setReaction(
  database: Database,
  { userId, feedItemId, hasReacted }: { userId: string; feedItemId: string; hasReacted: boolean },
): Promise<void> {
  return database.transaction(async (transaction) => {
    const [item] = await transaction
      .select({ id: feedItems.id })
      .from(feedItems)
      .where(and(eq(feedItems.id, feedItemId), sql`${feedItems.userId} in ${selectFriendIds(userId)}`))
      .for('key share');
    if (!item) throw createNotFoundError(`feed item ${feedItemId}`);
    if (hasReacted) {
      await transaction.insert(feedReactions).values({ feedItemId, userId }).onConflictDoNothing();
      return;
    }
    await transaction
      .delete(feedReactions)
      .where(and(eq(feedReactions.feedItemId, feedItemId), eq(feedReactions.userId, userId)));
  });
}

export async function deleteReactionsBetween(transaction: Database, userPair: UserPair): Promise<void> {
  await transaction.delete(feedReactions).where(
    and(
      inArray(feedReactions.userId, [...userPair]),
      sql`exists (
        select from ${feedItems} where ${feedItems.id} = ${feedReactions.feedItemId}
          and ${buildPairCondition(feedItems.userId, feedReactions.userId, userPair)})`,
    ),
  );
}
