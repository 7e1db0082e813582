import type { PullResponse } from '@ride/core/api/syncRoutes';
import { and, eq, exists, inArray, not, notInArray, sql } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions, sessionUploads, trackChunks } from '../sessions/sessionSchema';
import { buildBucketCondition } from './bucketCondition';
import { requeueLostRows } from './requeueRows';
import { SYNCED_TABLES } from './syncedTables';
import { bucketHashes, syncQueue } from './syncSchema';

/** Makes the local track tables follow the replaced session rows. */
async function reconcileTracks({ orm, accountId }: ClientDatabase, bucketIndexes: number[]): Promise<void> {
  const ownSession = orm
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.id, trackChunks.sessionId),
        eq(sessions.userId, accountId),
        eq(sessions.trackRevision, trackChunks.trackRevision),
      ),
    );
  // Another rider's cached track is dropped too, because their trim, privacy or grant may have changed.
  await orm
    .delete(trackChunks)
    .where(and(buildBucketCondition(trackChunks.sessionId, bucketIndexes), not(exists(ownSession))));
  await orm
    .delete(sessionUploads)
    .where(notInArray(sessionUploads.sessionId, orm.select({ id: sessions.id }).from(sessions)));

  const localTrack = orm
    .select({ id: trackChunks.sessionId })
    .from(trackChunks)
    .where(eq(trackChunks.sessionId, sessions.id));
  const tracksMissingOnServer = await orm
    .select({ sessionId: sessions.id })
    .from(sessions)
    .where(
      and(
        buildBucketCondition(sessions.id, bucketIndexes),
        exists(localTrack),
        eq(sessions.isTrackStored, false),
      ),
    );
  for (const { sessionId } of tracksMissingOnServer) {
    await orm
      .insert(sessionUploads)
      .values({ sessionId, syncState: 'local', isAccepted: true, nextChunkIndex: 0 })
      .onConflictDoNothing();
  }
}

/**
 * Replaces the pulled buckets in one transaction. Changes nothing when a mutation was written during the
 * request: only one sync runs at a time, so that mutation is still in the queue.
 */
export function applyPull(
  database: ClientDatabase,
  { buckets, rows }: PullResponse,
  appVersion: string,
): Promise<void> {
  return database.write(async (transaction) => {
    const { orm } = transaction;
    if ((await orm.$count(syncQueue)) > 0) return;

    const bucketIndexes = buckets.map(({ bucketIndex }) => bucketIndex);
    await orm.delete(bucketHashes).where(inArray(bucketHashes.bucketIndex, bucketIndexes));
    await orm.insert(bucketHashes).values(buckets.map((bucket) => ({ ...bucket, appVersion })));

    const requeuedIds = await requeueLostRows(transaction, bucketIndexes, new Set(rows.map(({ id }) => id)));
    const retainedIds = sql`(select value from json_each(${JSON.stringify(requeuedIds)})
      union select ${sessionUploads.sessionId} from ${sessionUploads} where not ${sessionUploads.isAccepted})`;
    for (const syncedTable of SYNCED_TABLES) {
      const { table, kind } = syncedTable;
      // The subquery reads only the primary key's index, not the table's wide rows.
      const idsInBuckets = orm
        .select({ id: table.id })
        .from(table)
        .where(buildBucketCondition(table.id, bucketIndexes));
      await orm.delete(table).where(and(inArray(table.id, idsInBuckets), notInArray(table.id, retainedIds)));
      await syncedTable.insertRows(
        transaction,
        rows.filter((row) => row.kind === kind).map((row) => row.data),
      );
    }
    await reconcileTracks(transaction, bucketIndexes);
  });
}
