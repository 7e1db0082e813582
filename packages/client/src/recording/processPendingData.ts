import type { ClientDatabase } from '../database/ClientDatabase';
import { backfillMotion, type MotionLog } from './backfillMotion';
import { deleteExpiredPendingData } from './pendingData';

/** The motion log outlives the timeout of a wait, so a session that has timed out still gets one backfill. */
export async function processPendingData(
  database: ClientDatabase,
  motionLog: MotionLog,
  nowMs: number,
): Promise<void> {
  try {
    await backfillMotion(database, motionLog, nowMs);
  } finally {
    await deleteExpiredPendingData(database, nowMs);
  }
}
