import { MAX_SESSION_DURATION_SEC } from '@ride/core/sessions/offsetRange';
import type { SessionFields } from '@ride/core/sessions/session';
import { MS_PER_SECOND } from '@ride/core/time/durations';
import { and, between, eq, ne } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { sessions } from '../sessions/sessionSchema';

/**
 * The user's session that starts at the same instant or covers over half of the activity. That finds
 * the same recording in another format, and a ride that both the app and another device recorded.
 */
export async function findDuplicateSessionId(
  database: Database,
  userId: string,
  { startedAt, durationSec }: Pick<SessionFields, 'startedAt' | 'durationSec'>,
): Promise<string | undefined> {
  const startTimeMs = Date.parse(startedAt);
  const toInstant = (offsetSec: number) => new Date(startTimeMs + offsetSec * MS_PER_SECOND).toISOString();
  const candidates = await database
    .select({
      id: sessions.id,
      startedAt: sessions.startedAt,
      trimStartOffsetSec: sessions.trimStartOffsetSec,
      trimEndOffsetSec: sessions.trimEndOffsetSec,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        between(sessions.startedAt, toInstant(-MAX_SESSION_DURATION_SEC), toInstant(durationSec)),
        // The time of a manual entry is approximate.
        ne(sessions.source, 'manual'),
      ),
    );
  return candidates.find((candidate) => {
    const shiftSec = (Date.parse(candidate.startedAt) - startTimeMs) / MS_PER_SECOND;
    const overlapSec =
      Math.min(durationSec, shiftSec + candidate.trimEndOffsetSec) -
      Math.max(0, shiftSec + candidate.trimStartOffsetSec);
    return shiftSec === 0 || overlapSec > durationSec / 2;
  })?.id;
}
