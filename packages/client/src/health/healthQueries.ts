import { addDays } from '@ride/core/time/localDates';
import { and, eq, exists, gt, gte, inArray, isNull, lt, ne, or, sql } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions, trackChunks } from '../sessions/sessionSchema';
import { watchSessions } from '../watch/watchSchema';
import { healthExports } from './healthSchema';

/** Allowing access, or turning the export on, writes the sessions of this many past days. */
const EXPORT_WINDOW_DAYS = 30;

const fingerprint = sql<string>`json_array(${sessions.trimStartOffsetSec}, ${sessions.trimEndOffsetSec},
  ${sessions.distanceM}, ${sessions.climbM}, ${sessions.trackRevision})`;

export interface PendingExport {
  sessionId: string;
  fingerprint: string;
}

/** The sessions whose workout is missing or outdated. An imported session already has one from its own app. */
export async function listPendingExports(
  { orm, accountId }: ClientDatabase,
  today: string,
): Promise<PendingExport[]> {
  const columns = { sessionId: sessions.id, fingerprint };
  const localChunks = orm
    .select({ chunkIndex: trackChunks.chunkIndex })
    .from(trackChunks)
    .where(
      and(eq(trackChunks.sessionId, sessions.id), eq(trackChunks.trackRevision, sessions.trackRevision)),
    );
  const hasLocalTrack = or(eq(sessions.trackChunkCount, 0), exists(localChunks));
  const hasNoWorkout = and(
    or(inArray(sessions.source, ['phone', 'manual']), eq(watchSessions.isWorkoutSaved, false)),
    gte(sessions.localStartDate, addDays(today, -EXPORT_WINDOW_DAYS)),
  );
  // The watch's workout also holds heart rate and energy, so nothing but a trim replaces it.
  const hasUntrimmedWatchWorkout = and(
    eq(watchSessions.isWorkoutSaved, true),
    or(gt(sessions.trimStartOffsetSec, 0), lt(sessions.trimEndOffsetSec, sessions.durationSec)),
  );

  const missing = await orm
    .select(columns)
    .from(sessions)
    .leftJoin(healthExports, eq(healthExports.sessionId, sessions.id))
    .leftJoin(watchSessions, eq(watchSessions.sessionId, sessions.id))
    .where(
      and(
        eq(sessions.userId, accountId),
        gt(sessions.elapsedSec, 0),
        isNull(healthExports.sessionId),
        or(hasNoWorkout, hasUntrimmedWatchWorkout),
        hasLocalTrack,
      ),
    );
  const outdated = await orm
    .select(columns)
    .from(healthExports)
    .innerJoin(sessions, eq(sessions.id, healthExports.sessionId))
    .where(and(ne(healthExports.fingerprint, fingerprint), hasLocalTrack));
  return [...missing, ...outdated];
}

/** The deleted sessions that still have a workout that the phone wrote. */
export async function listOrphanedSessionIds({ orm }: ClientDatabase): Promise<string[]> {
  const rows = await orm
    .select({ sessionId: healthExports.sessionId })
    .from(healthExports)
    .leftJoin(sessions, eq(sessions.id, healthExports.sessionId))
    .where(isNull(sessions.id));
  return rows.map((row) => row.sessionId);
}

/** The deleted rides that may still have a workout that the watch wrote. */
export async function listOrphanedWatchSessions({ orm }: ClientDatabase) {
  return orm
    .select({ sessionId: watchSessions.sessionId, lastReceivedAtMs: watchSessions.lastReceivedAtMs })
    .from(watchSessions)
    .leftJoin(sessions, eq(sessions.id, watchSessions.sessionId))
    .where(
      and(eq(watchSessions.isWorkoutSaved, true), ne(watchSessions.status, 'receiving'), isNull(sessions.id)),
    );
}
