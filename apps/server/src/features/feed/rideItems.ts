import { isRecordedSession } from '@ride/core/sessions/isRecordedSession';
import { toInstant } from '@ride/core/time/Clock';
import { MS_PER_SECOND } from '@ride/core/time/durations';
import { and, eq, sql } from 'drizzle-orm';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Database } from '../../database/Database';
import { sessions, type SessionRow } from '../sessions/sessionSchema';
import { enqueueAchievementRefresh } from './enqueueAchievementRefresh';
import { feedItems } from './feedSchema';

export const FEED_SESSION_COLUMNS = {
  id: sessions.id,
  userId: sessions.userId,
  kind: sessions.kind,
  source: sessions.source,
  isPrivate: sessions.isPrivate,
  startedAt: sessions.startedAt,
  trimEndOffsetSec: sessions.trimEndOffsetSec,
};
export type FeedSession = Pick<SessionRow, keyof typeof FEED_SESSION_COLUMNS>;

export function isVisibleToFriends(session: FeedSession): boolean {
  return session.kind === 'ride' && isRecordedSession(session) && !session.isPrivate;
}

/** For an upsert: a trim moves an item back in time, and no edit moves it forward. */
export const EARLIER_OCCURRED_AT = sql`least(${feedItems.occurredAt}, excluded.occurred_at)`;

/** The trimmed end of the ride, but not later than `now`: a wrong device clock must not keep an item at the top. */
export function getOccurredAtMs({ startedAt, trimEndOffsetSec }: FeedSession, now: string): number {
  return Math.min(Date.parse(startedAt) + trimEndOffsetSec * MS_PER_SECOND, Date.parse(now));
}

/** Call it in the transaction of every write to a session, including its deletion. */
export async function updateFeedForSession(
  { transaction, userId, now }: { transaction: Database; userId: string; now: string },
  sessionId: string,
): Promise<void> {
  await enqueueAchievementRefresh(transaction, userId);
  const [session] = await transaction
    .select(FEED_SESSION_COLUMNS)
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
  if (!session) return;
  if (!isVisibleToFriends(session)) {
    await transaction.delete(feedItems).where(eq(feedItems.sessionId, sessionId));
    return;
  }
  await transaction
    .insert(feedItems)
    .values({
      id: createNameBasedUuid('ride', sessionId),
      type: 'ride',
      userId,
      sessionId,
      occurredAt: toInstant(getOccurredAtMs(session, now)),
    })
    .onConflictDoUpdate({ target: feedItems.id, set: { occurredAt: EARLIER_OCCURRED_AT } });
}
