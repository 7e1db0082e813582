import { MS_PER_DAY } from '@ride/core/time/durations';
import { and, eq, lte } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { pendingData } from './recordingSchema';

export type PendingData = typeof pendingData.$inferSelect;

const PENDING_DATA_TIMEOUT_MS = MS_PER_DAY;

/** Marks a session, saved or still being recorded, as processing for 24 hours at most. */
export async function addPendingData(
  database: ClientDatabase,
  sessionId: string,
  source: PendingData['source'],
  nowMs: number,
): Promise<void> {
  const row = { sessionId, source, expiresAtMs: nowMs + PENDING_DATA_TIMEOUT_MS };
  await database.write(async ({ orm }) => orm.insert(pendingData).values(row).onConflictDoNothing());
}

export async function resolvePendingData(
  database: ClientDatabase,
  sessionId: string,
  source: PendingData['source'],
): Promise<void> {
  const isResolved = and(eq(pendingData.sessionId, sessionId), eq(pendingData.source, source));
  await database.write(async ({ orm }) => orm.delete(pendingData).where(isResolved));
}

export async function deletePendingData(transaction: ClientDatabase, sessionId: string): Promise<void> {
  await transaction.orm.delete(pendingData).where(eq(pendingData.sessionId, sessionId));
}

export async function deleteExpiredPendingData(database: ClientDatabase, nowMs: number): Promise<void> {
  const isExpired = lte(pendingData.expiresAtMs, nowMs);
  if (await database.orm.$count(pendingData, isExpired))
    await database.write(async ({ orm }) => orm.delete(pendingData).where(isExpired));
}

export async function listPendingData({ orm }: ClientDatabase): Promise<PendingData[]> {
  return orm.select().from(pendingData);
}
