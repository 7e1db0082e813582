import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { createNotFoundError } from '../../http/errors';
import { anonymizeHeadToHeadsBetween, endHeadToHeadsBetween } from '../challenges/endHeadToHeads';
import { deleteReactionsBetween } from '../feed/reactions';
import { endSharesBetween } from '../sharing/endShares';
import { assertOtherRider, hasBlockBetween } from './friendQueries';
import { blocks, friendships } from './friendSchema';
import { buildPairCondition, lockUserPair, type UserPair } from './userPairs';

function buildFriendshipCondition(userPair: UserPair) {
  return buildPairCondition(friendships.requesterId, friendships.addresseeId, userPair);
}

/** Returns false when the addressee has no request from the requester. */
async function answerRequest(
  transaction: Database,
  [requesterId, addresseeId]: UserPair,
  status: 'accepted' | 'declined',
): Promise<boolean> {
  const updatedRows = await transaction
    .update(friendships)
    .set({ status })
    .where(and(eq(friendships.requesterId, requesterId), eq(friendships.addresseeId, addresseeId)))
    .returning();
  return updatedRows.length > 0;
}

export function requestFriendship(database: Database, userId: string, riderId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockUserPair(transaction, [userId, riderId]);
    await assertOtherRider(transaction, userId, riderId);
    if (await hasBlockBetween(transaction, userId, riderId)) throw createNotFoundError(`rider ${riderId}`);
    if (await answerRequest(transaction, [riderId, userId], 'accepted')) return;
    await transaction
      .insert(friendships)
      .values({ requesterId: userId, addresseeId: riderId, status: 'pending' })
      .onConflictDoNothing();
  });
}

export function acceptFriendship(database: Database, userId: string, riderId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockUserPair(transaction, [userId, riderId]);
    if (!(await answerRequest(transaction, [riderId, userId], 'accepted')))
      throw createNotFoundError(`a friend request from rider ${riderId}`);
  });
}

/** A declined request keeps its row, so that sending it again does not show it to the addressee again. */
export function endFriendship(
  database: Database,
  userId: string,
  riderId: string,
  now: string,
): Promise<void> {
  const userPair = [userId, riderId] as const;
  return database.transaction(async (transaction) => {
    await lockUserPair(transaction, userPair);
    const [friendship] = await transaction
      .select()
      .from(friendships)
      .where(buildFriendshipCondition(userPair));
    if (friendship?.addresseeId === userId && friendship.status !== 'accepted') {
      await answerRequest(transaction, [riderId, userId], 'declined');
      return;
    }
    await endHeadToHeadsBetween(transaction, userPair, now);
    await transaction.delete(friendships).where(buildFriendshipCondition(userPair));
  });
}

export function blockRider(database: Database, userId: string, riderId: string, now: string): Promise<void> {
  const userPair = [userId, riderId] as const;
  return database.transaction(async (transaction) => {
    await lockUserPair(transaction, userPair);
    await assertOtherRider(transaction, userId, riderId);
    await transaction.insert(blocks).values({ blockerId: userId, blockedId: riderId }).onConflictDoNothing();
    await endSharesBetween(transaction, userId, riderId, now);
    await anonymizeHeadToHeadsBetween(transaction, userPair, now);
    await deleteReactionsBetween(transaction, userPair);
    await transaction.delete(friendships).where(buildFriendshipCondition(userPair));
  });
}

export async function unblockRider(database: Database, userId: string, riderId: string): Promise<void> {
  await database.delete(blocks).where(and(eq(blocks.blockerId, userId), eq(blocks.blockedId, riderId)));
}
