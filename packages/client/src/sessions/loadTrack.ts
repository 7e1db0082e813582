import { downloadTrackRoute, MAX_DOWNLOAD_CHUNK_COUNT } from '@ride/core/api/trackRoutes';
import { decodeTrack, type TrackChunk } from '@ride/core/sessions/trackChunk';
import type { TrackPoint } from '@ride/core/sessions/trackPoint';
import { and, eq, gt } from 'drizzle-orm';
import type { ApiClient } from '../api/ApiClient';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from './sessionSchema';
import { findLocalTrack, replaceTrackChunks, type TrackReference } from './trackStorage';

/**
 * The session's points without applying its trim, downloaded and cached when this phone lacks them.
 * Throws a NetworkError offline, and the ApiError `track_not_stored` while the recording phone has not uploaded them.
 */
export async function loadTrack(
  database: ClientDatabase,
  apiClient: ApiClient,
  session: TrackReference,
): Promise<TrackPoint[]> {
  const localPoints = await findLocalTrack(database, session);
  if (localPoints) return localPoints;

  const { id: sessionId, trackRevision, trackChunkCount } = session;
  const chunks: TrackChunk[] = [];
  for (
    let firstChunkIndex = 0;
    firstChunkIndex < trackChunkCount;
    firstChunkIndex += MAX_DOWNLOAD_CHUNK_COUNT
  ) {
    const page = await apiClient.request(downloadTrackRoute, {
      params: { sessionId },
      querystring: { trackRevision, firstChunkIndex },
    });
    chunks.push(...page.chunks);
  }
  await database.writeSilently(async (transaction) => {
    // During the download, a pull may have removed the session, hidden its track or replaced it.
    const isCurrent = and(
      eq(sessions.id, sessionId),
      eq(sessions.trackRevision, trackRevision),
      gt(sessions.trackChunkCount, 0),
    );
    if (await transaction.orm.$count(sessions, isCurrent))
      await replaceTrackChunks(transaction, sessionId, trackRevision, chunks);
  });
  return decodeTrack(chunks);
}
