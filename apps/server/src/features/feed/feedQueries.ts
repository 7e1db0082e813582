import type { FeedItem } from '@ride/core/feed/feedItem';
import { FEED_PAGE_ITEM_COUNT, type FeedCursor, type FeedPage } from '@ride/core/feed/feedRoutes';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';
import type { Database } from '../../database/Database';
import { users } from '../accounts/accountSchema';
import { challengeEntries, challenges } from '../challenges/challengeSchema';
import { RIDER_COLUMNS, selectFriendIds } from '../friends/friendQueries';
import { horses } from '../horses/horseSchema';
import { sessions } from '../sessions/sessionSchema';
import { buildFeedRide, FEED_RIDE_COLUMNS } from './buildFeedRide';
import { feedItems, feedReactions, sharedRoutes } from './feedSchema';

/** One more than a page, which tells whether another page follows. */
const ROW_LIMIT = FEED_PAGE_ITEM_COUNT + 1;

/**
 * A page can hold only items of the ROW_LIMIT friends who posted last, so each other friend costs one index
 * lookup.
 */
function selectPageItemIds(userId: string, cursor: Partial<FeedCursor>): SQL {
  const { beforeInstant = 'infinity', beforeId = NIL_UUID } = cursor;
  const isBeforeCursor = sql`(occurred_at, id) < (${beforeInstant}::timestamptz, ${beforeId}::uuid)`;
  const newestFirst = sql`order by occurred_at desc, id desc`;
  const selectItems = (condition: SQL, limit: number) => sql`(
    select id, occurred_at from ${feedItems} as items
    where ${condition} and ${isBeforeCursor} ${newestFirst} limit ${limit})`;
  const hasReaction = sql`exists (select from ${feedReactions} where feed_item_id = items.id)`;
  return sql`
    with recent_friends as (
      select friend_id from ${selectFriendIds(userId)} as friends (friend_id),
        lateral ${selectItems(sql`user_id = friend_id`, 1)} as latest
      ${newestFirst} limit ${ROW_LIMIT})
    select id from (
      select id, occurred_at from recent_friends, lateral ${selectItems(sql`user_id = friend_id`, ROW_LIMIT)} as recent
      union all ${selectItems(sql`user_id = ${userId} and ${hasReaction}`, ROW_LIMIT)}) as candidates
    ${newestFirst} limit ${ROW_LIMIT}`;
}

function listPageRows(database: Database, userId: string, cursor: Partial<FeedCursor>) {
  const isItemReaction = eq(feedReactions.feedItemId, feedItems.id);
  const { kind, title, metric, targetValue } = challenges;
  return database
    .select({
      id: feedItems.id,
      type: feedItems.type,
      occurredAt: feedItems.occurredAt,
      milestone: feedItems.milestone,
      rider: RIDER_COLUMNS,
      horseName: horses.name,
      session: FEED_RIDE_COLUMNS,
      cachedRouteLines: sharedRoutes.routeLines,
      challenge: { kind, title, metric, targetValue },
      reactionCount: database.$count(feedReactions, isItemReaction),
      ownReactionCount: database.$count(feedReactions, and(isItemReaction, eq(feedReactions.userId, userId))),
    })
    .from(feedItems)
    .innerJoin(users, eq(users.id, feedItems.userId))
    .leftJoin(sessions, and(eq(sessions.id, feedItems.sessionId), eq(sessions.isPrivate, false)))
    .leftJoin(horses, and(eq(horses.id, sessions.horseId), eq(sessions.isInHorseHistory, true)))
    .leftJoin(
      sharedRoutes,
      and(eq(sharedRoutes.sessionId, sessions.id), eq(sharedRoutes.sessionVersion, sessions.version)),
    )
    .leftJoin(challengeEntries, eq(challengeEntries.id, feedItems.challengeEntryId))
    .leftJoin(challenges, eq(challenges.id, challengeEntries.challengeId))
    .where(sql`${feedItems.id} = any(array(${selectPageItemIds(userId, cursor)}))`)
    .orderBy(desc(feedItems.occurredAt), desc(feedItems.id));
}

type PageRow = Awaited<ReturnType<typeof listPageRows>>[number];

/** Returns null for a milestone that a running refresh wrote after its ride became private. */
async function buildFeedItem(database: Database, row: PageRow): Promise<FeedItem | null> {
  const { id, occurredAt, rider, horseName, reactionCount, session, milestone, challenge } = row;
  const item = { id, occurredAt, rider, horseName, reactionCount, hasReacted: row.ownReactionCount > 0 };
  switch (row.type) {
    case 'ride':
      return (
        session && {
          ...item,
          type: 'ride',
          ride: await buildFeedRide(database, session, row.cachedRouteLines),
        }
      );
    case 'milestone':
      return session && milestone && { ...item, type: 'milestone', milestone };
    case 'badge': {
      // A rider wrote a head-to-head's title for their opponent alone.
      const isHeadToHead = challenge?.kind === 'head_to_head';
      return (
        challenge && {
          ...item,
          type: 'badge',
          challenge: isHeadToHead ? { ...challenge, title: 'Head to head' } : challenge,
        }
      );
    }
  }
}

export async function getFeedPage(
  database: Database,
  userId: string,
  cursor: Partial<FeedCursor>,
): Promise<FeedPage> {
  const rows = await listPageRows(database, userId, cursor);
  const items: FeedItem[] = [];
  for (const row of rows.slice(0, FEED_PAGE_ITEM_COUNT)) {
    const item = await buildFeedItem(database, row);
    if (item) items.push(item);
  }
  const lastRow = rows.length === ROW_LIMIT ? rows[FEED_PAGE_ITEM_COUNT - 1] : undefined;
  return { items, nextCursor: lastRow ? { beforeInstant: lastRow.occurredAt, beforeId: lastRow.id } : null };
}
