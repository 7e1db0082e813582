import { MAX_SESSION_DURATION_SEC } from '@ride/core/sessions/offsetRange';
import { MS_PER_SECOND } from '@ride/core/time/durations';
import { hasAllReports, mergeReports } from '@ride/core/watch/mergeReports';
import { eq, inArray } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { resolvePendingData } from '../recording/pendingData';
import { createWatchRide, fillSessionFromWatch } from './applyWatchReports';
import { watchReports, watchSessions } from './watchSchema';

/** The watch can record out of range for a whole session, so only a longer silence means that reports are lost. */
const REPORT_TIMEOUT_MS = MAX_SESSION_DURATION_SEC * MS_PER_SECOND;

type WatchSessionRow = typeof watchSessions.$inferSelect;

async function applyStoredReports(
  transaction: ClientDatabase,
  { sessionId, status }: WatchSessionRow,
  { nowMs, isTimedOut }: { nowMs: number; isTimedOut: boolean },
): Promise<void> {
  const { orm } = transaction;
  const isOfSession = eq(watchReports.sessionId, sessionId);
  const rows = await orm.select().from(watchReports).where(isOfSession).orderBy(watchReports.sequenceNumber);
  const reports = rows.map((row) => row.report);
  const report = mergeReports(reports);
  if (report.source === 'watch' && status === 'receiving') await createWatchRide(transaction, report, nowMs);
  else await fillSessionFromWatch(transaction, report);

  const isClosed = isTimedOut || hasAllReports(reports);
  await orm
    .update(watchSessions)
    .set({ status: isClosed ? 'closed' : 'incomplete', hasUnappliedReports: false })
    .where(eq(watchSessions.sessionId, sessionId));
  if (isClosed) {
    await orm.delete(watchReports).where(isOfSession);
    await resolvePendingData(transaction, sessionId, 'watch');
  }
}

/**
 * Applies the reports of each session that the watch has finished or stopped reporting. Idempotent, but run one
 * at a time. `unsavedSessionId` is the phone's own recording, whose reports wait until it is saved or discarded.
 */
export async function reconcileWatchSessions(
  database: ClientDatabase,
  { nowMs, unsavedSessionId }: { nowMs: number; unsavedSessionId: string | null },
): Promise<void> {
  const openSessions = await database.orm
    .select()
    .from(watchSessions)
    .where(inArray(watchSessions.status, ['receiving', 'incomplete']));
  for (const row of openSessions) {
    const isTimedOut = nowMs - row.lastReceivedAtMs >= REPORT_TIMEOUT_MS;
    const isDue = isTimedOut || (row.finalSequenceNumber !== null && row.hasUnappliedReports);
    if (isDue && row.sessionId !== unsavedSessionId) {
      await database.write((transaction) => applyStoredReports(transaction, row, { nowMs, isTimedOut }));
    }
  }
}
