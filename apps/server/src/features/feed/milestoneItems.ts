import {
  listBestMilestones,
  listDistanceMilestones,
  listLevelMilestones,
  type RideMilestone,
} from '@ride/core/feed/milestones';
import { toInstant } from '@ride/core/time/Clock';
import { and, eq, isNull, notInArray, sql, type SQL } from 'drizzle-orm';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Database } from '../../database/Database';
import { sessions } from '../sessions/sessionSchema';
import { feedItems } from './feedSchema';
import {
  EARLIER_OCCURRED_AT,
  FEED_SESSION_COLUMNS,
  getOccurredAtMs,
  isVisibleToFriends,
  type FeedSession,
} from './rideItems';

/** Bounds the statement's parameters. Only the newest milestones of a rider or a horse have items. */
const MAX_MILESTONE_COUNT = 1000;

function buildItems(milestones: RideMilestone<FeedSession>[], horseId: string | null, now: string) {
  return milestones
    .filter(({ ride }) => isVisibleToFriends(ride))
    .slice(-MAX_MILESTONE_COUNT)
    .map(({ ride, milestone }) => ({
      id: createNameBasedUuid(`${milestone.kind} ${horseId ?? ''}`, ride.id),
      type: 'milestone' as const,
      userId: ride.userId,
      sessionId: ride.id,
      horseId,
      milestone,
      // One millisecond earlier lists it directly below its ride.
      occurredAt: toInstant(getOccurredAtMs(ride, now) - 1),
    }));
}

/** Makes the milestone items that match `scope` equal to `items`. An item that stays keeps its reactions. */
async function replaceItems(
  transaction: Database,
  scope: SQL | undefined,
  items: ReturnType<typeof buildItems>,
) {
  const itemIds = items.map(({ id }) => id);
  await transaction
    .delete(feedItems)
    .where(and(scope, eq(feedItems.type, 'milestone'), notInArray(feedItems.id, itemIds)));
  if (items.length === 0) return;
  await transaction
    .insert(feedItems)
    .values(items)
    .onConflictDoUpdate({
      target: feedItems.id,
      set: { milestone: sql`excluded.milestone`, occurredAt: EARLIER_OCCURRED_AT },
      setWhere: sql`${feedItems.milestone} <> excluded.milestone or ${feedItems.occurredAt} > excluded.occurred_at`,
    });
}

export async function refreshRiderMilestones(transaction: Database, userId: string, now: string) {
  const { distanceM, maxSpeedMps, longestCanterSec, climbM, movingSec, hasWeakGps } = sessions;
  const rides = await transaction
    .select({
      ...FEED_SESSION_COLUMNS,
      distanceM,
      maxSpeedMps,
      longestCanterSec,
      climbM,
      movingSec,
      hasWeakGps,
    })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), eq(sessions.kind, 'ride')))
    .orderBy(sessions.startedAt, sessions.id);
  await replaceItems(transaction, and(eq(feedItems.userId, userId), isNull(feedItems.horseId)), [
    ...buildItems(listBestMilestones(rides), null, now),
    ...buildItems(listDistanceMilestones(rides), null, now),
  ]);
}

export async function refreshLevelMilestones(transaction: Database, horseId: string, now: string) {
  const rides = await transaction
    .select({ ...FEED_SESSION_COLUMNS, movingSec: sessions.movingSec })
    .from(sessions)
    .where(and(eq(sessions.horseId, horseId), eq(sessions.isInHorseHistory, true)))
    .orderBy(sessions.startedAt, sessions.id);
  await replaceItems(
    transaction,
    eq(feedItems.horseId, horseId),
    buildItems(listLevelMilestones(rides), horseId, now),
  );
}
