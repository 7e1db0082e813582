import { hasErrorCode } from '@ride/core/api/ApiError';
import { MAX_UPLOAD_CHUNK_COUNT, uploadTrackRoute } from '@ride/core/api/trackRoutes';
import { and, eq, gte, inArray } from 'drizzle-orm';
import type { ApiClient } from '../api/ApiClient';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions, sessionUploads, trackChunks } from '../sessions/sessionSchema';
import { syncQueue } from './syncSchema';

interface TrackUpload {
  sessionId: string;
  trackRevision: number;
  nextChunkIndex: number;
}

/** Returns the next chunk to send, or null when this phone has nothing more to send for the session. */
async function sendChunks(
  { orm }: ClientDatabase,
  apiClient: ApiClient,
  { sessionId, trackRevision, nextChunkIndex }: TrackUpload,
) {
  const rows = await orm
    .select({ chunk: trackChunks.chunk })
    .from(trackChunks)
    .where(
      and(
        eq(trackChunks.sessionId, sessionId),
        eq(trackChunks.trackRevision, trackRevision),
        gte(trackChunks.chunkIndex, nextChunkIndex),
      ),
    )
    .orderBy(trackChunks.chunkIndex)
    .limit(MAX_UPLOAD_CHUNK_COUNT);
  if (rows.length === 0) return null;
  try {
    const body = { trackRevision, firstChunkIndex: nextChunkIndex, chunks: rows.map((row) => row.chunk) };
    return (await apiClient.request(uploadTrackRoute, { params: { sessionId }, body })).missingChunkIndex;
  } catch (error) {
    // The server's row differs from ours. The next pull removes the session or queues its upload again.
    if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'track_replaced')) return null;
    throw error;
  }
}

/** Does nothing when late data has replaced the track since the request began. */
function storeProgress(
  database: ClientDatabase,
  { sessionId, trackRevision }: TrackUpload,
  nextChunkIndex: number | null,
) {
  const unchangedSessionIds = database.orm
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.trackRevision, trackRevision)));
  const isThisUpload = inArray(sessionUploads.sessionId, unchangedSessionIds);
  return nextChunkIndex === null
    ? database.write(async ({ orm }) => orm.delete(sessionUploads).where(isThisUpload))
    : database.writeSilently(async ({ orm }) =>
        orm.update(sessionUploads).set({ nextChunkIndex }).where(isThisUpload),
      );
}

/** Uploads the tracks of accepted sessions. It stops early when a mutation is queued, which must go first. */
export async function uploadTracks(database: ClientDatabase, apiClient: ApiClient): Promise<void> {
  while ((await database.orm.$count(syncQueue)) === 0) {
    const [upload] = await database.orm
      .select({
        sessionId: sessionUploads.sessionId,
        nextChunkIndex: sessionUploads.nextChunkIndex,
        trackRevision: sessions.trackRevision,
      })
      .from(sessionUploads)
      .innerJoin(sessions, eq(sessions.id, sessionUploads.sessionId))
      .where(eq(sessionUploads.isAccepted, true))
      .limit(1);
    if (!upload) return;
    await storeProgress(database, upload, await sendChunks(database, apiClient, upload));
  }
}
