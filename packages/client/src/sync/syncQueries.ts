import { BUCKET_COUNT } from '@ride/core/api/syncRoutes';
import { eq, inArray, max } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessionUploads } from '../sessions/sessionSchema';
import { bucketHashes, rejectedMutations, syncQueue } from './syncSchema';

export type SyncState = (typeof sessionUploads.$inferSelect)['syncState'] | 'synced';
export type RejectedMutation = typeof rejectedMutations.$inferSelect;

export async function getSyncState({ orm }: ClientDatabase, sessionId: string): Promise<SyncState> {
  const [upload] = await orm.select().from(sessionUploads).where(eq(sessionUploads.sessionId, sessionId));
  return upload?.syncState ?? 'synced';
}

export async function countUnsyncedSessions({ orm }: ClientDatabase): Promise<number> {
  return orm.$count(sessionUploads);
}

export async function countQueuedMutations({ orm }: ClientDatabase): Promise<number> {
  return orm.$count(syncQueue);
}

/** Grows with every queued mutation. 0 when the queue is empty. */
export async function getLastSequenceNumber({ orm }: ClientDatabase): Promise<number> {
  const [row] = await orm.select({ sequenceNumber: max(syncQueue.sequenceNumber) }).from(syncQueue);
  return row?.sequenceNumber ?? 0;
}

/** False while buckets are missing that no queued edit accounts for: the first sync has not finished. */
export async function hasPulledAllBuckets({ orm }: ClientDatabase): Promise<boolean> {
  return (await orm.$count(bucketHashes)) + (await orm.$count(syncQueue)) >= BUCKET_COUNT;
}

export async function listRejectedMutations({ orm }: ClientDatabase): Promise<RejectedMutation[]> {
  return orm.select().from(rejectedMutations);
}

export function dismissRejectedMutations(database: ClientDatabase, ids: string[]): Promise<void> {
  return database.write(async ({ orm }) => {
    await orm.delete(rejectedMutations).where(inArray(rejectedMutations.id, ids));
  });
}
