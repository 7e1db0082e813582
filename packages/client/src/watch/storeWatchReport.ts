import type { WatchReport } from '@ride/core/watch/watchMessages';
import { and, eq, gt } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { addPendingData } from '../recording/pendingData';
import { watchReports, watchSessions } from './watchSchema';

interface StoredReport {
  /** True when the report commands a status and no later command has arrived before it. */
  isLatestCommand: boolean;
}

/** Returns null for a duplicate, and for a report of a closed session. */
export function storeWatchReport(
  database: ClientDatabase,
  report: WatchReport,
  nowMs: number,
): Promise<StoredReport | null> {
  const { sessionId, sequenceNumber } = report;
  return database.writeSilently(async (transaction) => {
    const { orm } = transaction;
    const [existing] = await orm.select().from(watchSessions).where(eq(watchSessions.sessionId, sessionId));
    if (existing?.status === 'closed') return null;
    const insertedRows = await orm
      .insert(watchReports)
      .values({ sessionId, sequenceNumber, report })
      .onConflictDoNothing()
      .returning({ sequenceNumber: watchReports.sequenceNumber });
    if (insertedRows.length === 0) return null;

    const isLatestCommand =
      report.isStatusCommand && sequenceNumber > (existing?.lastCommandSequenceNumber ?? -1);
    const laterReportCount = await orm.$count(
      watchReports,
      and(eq(watchReports.sessionId, sessionId), gt(watchReports.sequenceNumber, sequenceNumber)),
    );
    const changes = {
      lastReceivedAtMs: nowMs,
      hasUnappliedReports: true,
      ...(isLatestCommand && { lastCommandSequenceNumber: sequenceNumber }),
      ...(laterReportCount === 0 && {
        finalSequenceNumber: report.status === 'finished' ? sequenceNumber : null,
        isWorkoutSaved: report.isWorkoutSaved,
      }),
    };
    await orm
      .insert(watchSessions)
      .values({ sessionId, status: 'receiving', isWorkoutSaved: false, ...changes })
      .onConflictDoUpdate({ target: watchSessions.sessionId, set: changes });
    if (!existing) await addPendingData(transaction, sessionId, 'watch', nowMs);
    return { isLatestCommand };
  });
}
