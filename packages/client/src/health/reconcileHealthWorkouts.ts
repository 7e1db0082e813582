import { buildHealthWorkout } from '@ride/core/health/buildHealthWorkout';
import type { HealthStore } from '@ride/core/health/HealthStore';
import { MS_PER_DAY } from '@ride/core/time/durations';
import { eq } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { getPreferences } from '../preferences/preferences';
import { findSession } from '../sessions/findSession';
import { findLocalTrack } from '../sessions/trackStorage';
import { watchSessions } from '../watch/watchSchema';
import {
  listOrphanedSessionIds,
  listOrphanedWatchSessions,
  listPendingExports,
  type PendingExport,
} from './healthQueries';
import { healthExports } from './healthSchema';

/** Apple Health can copy a workout from the watch to the phone after the rider has deleted its ride. */
const WATCH_WORKOUT_TRANSFER_TIMEOUT_MS = MS_PER_DAY;

async function exportSession(
  database: ClientDatabase,
  healthStore: HealthStore,
  row: PendingExport,
): Promise<void> {
  const session = await findSession(database, row.sessionId);
  const points = session && (await findLocalTrack(database, session));
  if (!session || !points) return;
  await healthStore.saveWorkout(buildHealthWorkout(session, points));
  await database.write(async ({ orm }) =>
    orm.insert(healthExports).values(row).onConflictDoUpdate({ target: healthExports.sessionId, set: row }),
  );
}

async function deleteExport(
  database: ClientDatabase,
  healthStore: HealthStore,
  sessionId: string,
): Promise<void> {
  await healthStore.deleteWorkout(sessionId);
  await database.writeSilently(async ({ orm }) =>
    orm.delete(healthExports).where(eq(healthExports.sessionId, sessionId)),
  );
}

async function deleteWatchWorkout(
  database: ClientDatabase,
  healthStore: HealthStore,
  { sessionId, isLastAttempt }: { sessionId: string; isLastAttempt: boolean },
): Promise<void> {
  await healthStore.deleteWorkout(sessionId);
  if (!isLastAttempt) return;
  await database.writeSilently(async ({ orm }) =>
    orm.update(watchSessions).set({ isWorkoutSaved: false }).where(eq(watchSessions.sessionId, sessionId)),
  );
}

/**
 * Makes Apple Health follow the rider's sessions. Idempotent, but run one at a time.
 * A workout that fails blocks no other, and stays pending for the next run.
 */
export async function reconcileHealthWorkouts(
  database: ClientDatabase,
  healthStore: HealthStore,
  today: string,
): Promise<void> {
  if ((await healthStore.getPermissionStatus()) !== 'granted') return;
  for (const sessionId of await listOrphanedSessionIds(database)) {
    await Promise.allSettled([deleteExport(database, healthStore, sessionId)]);
  }
  for (const { sessionId, lastReceivedAtMs } of await listOrphanedWatchSessions(database)) {
    const isLastAttempt = Date.parse(today) - lastReceivedAtMs >= WATCH_WORKOUT_TRANSFER_TIMEOUT_MS;
    await Promise.allSettled([deleteWatchWorkout(database, healthStore, { sessionId, isLastAttempt })]);
  }
  if (!(await getPreferences(database)).isHealthExportEnabled) return;
  for (const pendingExport of await listPendingExports(database, today)) {
    await Promise.allSettled([exportSession(database, healthStore, pendingExport)]);
  }
}
