import {
  MAX_SEARCH_RESULT_COUNT,
  MIN_HANDLE_PREFIX_LENGTH,
  normalizeHandlePrefix,
  type Relationships,
} from '@ride/core/friends/friendRoutes';
import type { RiderProfile } from '@ride/core/friends/riderProfile';
import { and, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { createNotFoundError } from '../../http/errors';
import { users } from '../accounts/accountSchema';
import { blocks, friendships } from './friendSchema';
import { selectBlockedUserIds } from './selectBlockedUserIds';
import { buildPairCondition } from './userPairs';

/** A user's public profile. Only onboarded users, who have both names, are ever shown to others. */
export const RIDER_COLUMNS = {
  id: users.id,
  handle: sql<string>`coalesce(${users.handle}, '')`,
  displayName: sql<string>`coalesce(${users.displayName}, '')`,
};

export function selectFriendIds(userId: string): SQL {
  return sql`(
    select addressee_id from ${friendships} where requester_id = ${userId} and status = 'accepted'
    union all select requester_id from ${friendships} where addressee_id = ${userId} and status = 'accepted')`;
}

export async function areFriends(database: Database, firstUserId: string, secondUserId: string) {
  const pairCondition = buildPairCondition(friendships.requesterId, friendships.addresseeId, [
    firstUserId,
    secondUserId,
  ]);
  return (await database.$count(friendships, and(pairCondition, eq(friendships.status, 'accepted')))) > 0;
}

/** True when either user has blocked the other. */
export async function hasBlockBetween(database: Database, firstUserId: string, secondUserId: string) {
  const pairCondition = buildPairCondition(blocks.blockerId, blocks.blockedId, [firstUserId, secondUserId]);
  return (await database.$count(blocks, pairCondition)) > 0;
}

/** Throws a 404 unless `riderId` is an onboarded user other than `userId`. */
export async function assertOtherRider(database: Database, userId: string, riderId: string): Promise<void> {
  const riderCount = await database.$count(users, and(eq(users.id, riderId), isNotNull(users.handle)));
  if (riderId === userId || riderCount === 0) throw createNotFoundError(`rider ${riderId}`);
}

export async function searchRiders(
  database: Database,
  userId: string,
  text: string,
): Promise<RiderProfile[]> {
  const handlePrefix = normalizeHandlePrefix(text);
  if (handlePrefix.length < MIN_HANDLE_PREFIX_LENGTH) return [];
  return database
    .select(RIDER_COLUMNS)
    .from(users)
    .where(
      and(
        sql`starts_with(${users.handle}, ${handlePrefix})`,
        ne(users.id, userId),
        sql`${users.id} not in ${selectBlockedUserIds(userId)}`,
      ),
    )
    .orderBy(sql`length(${users.handle})`, users.handle)
    .limit(MAX_SEARCH_RESULT_COUNT);
}

export async function listRelationships(database: Database, userId: string): Promise<Relationships> {
  const listRiders = (riderIds: SQL) =>
    database
      .select(RIDER_COLUMNS)
      .from(users)
      .where(sql`${users.id} in ${riderIds}`)
      .orderBy(sql`lower(${users.displayName})`, users.handle);
  return {
    friends: await listRiders(selectFriendIds(userId)),
    incomingRequests: await listRiders(
      sql`(select requester_id from ${friendships} where addressee_id = ${userId} and status = 'pending')`,
    ),
    outgoingRequests: await listRiders(
      sql`(select addressee_id from ${friendships} where requester_id = ${userId} and status <> 'accepted')`,
    ),
    blockedRiders: await listRiders(sql`(select blocked_id from ${blocks} where blocker_id = ${userId})`),
  };
}
