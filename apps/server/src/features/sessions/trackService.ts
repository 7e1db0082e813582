import { ApiError } from '@ride/core/api/ApiError';
import { MAX_DOWNLOAD_CHUNK_COUNT } from '@ride/core/api/trackRoutes';
import { decodeTrackChunk, encodeTrackChunk, type TrackChunk } from '@ride/core/sessions/trackChunk';
import { and, eq, gte } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { createNotFoundError } from '../../http/errors';
import { hasBlockBetween } from '../friends/friendQueries';
import { hasHorseAccess } from '../sharing/accessQueries';
import { sessions, trackChunks, type SessionRow } from './sessionSchema';

interface TrackRequest {
  userId: string;
  sessionId: string;
  trackRevision: number;
  firstChunkIndex: number;
}

/** Returns the index of the first chunk that is still missing, or null when the track is complete. */
export function storeTrackChunks(
  database: Database,
  request: TrackRequest,
  chunks: TrackChunk[],
): Promise<number | null> {
  const { userId, sessionId, trackRevision, firstChunkIndex } = request;
  return database.transaction(async (transaction) => {
    const [session] = await transaction
      .select({
        trackRevision: sessions.trackRevision,
        chunkCount: sessions.trackChunkCount,
        isTrackStored: sessions.isTrackStored,
      })
      .from(sessions)
      .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)))
      .for('no key update');
    if (!session) throw createNotFoundError(`session ${sessionId}`);
    if (session.trackRevision !== trackRevision) {
      throw new ApiError(
        409,
        'track_replaced',
        `trackRevision ${trackRevision} is not the session's ${session.trackRevision}`,
      );
    }
    if (firstChunkIndex + chunks.length > session.chunkCount) {
      throw new ApiError(
        400,
        'invalid_request',
        `firstChunkIndex ${firstChunkIndex} with ${chunks.length} chunks exceeds trackChunkCount ${session.chunkCount}`,
      );
    }
    if (session.isTrackStored) return null;

    await transaction
      .insert(trackChunks)
      .values(chunks.map((chunk, index) => ({ sessionId, chunkIndex: firstChunkIndex + index, chunk })))
      .onConflictDoNothing();
    const nextChunkIndex = firstChunkIndex + chunks.length;
    if (nextChunkIndex < session.chunkCount) return nextChunkIndex;
    return completeTrack(transaction, sessionId, session.chunkCount);
  });
}

/** A server that was restored during an upload lacks earlier chunks, so the last chunk does not prove completeness. */
async function completeTrack(
  transaction: Database,
  sessionId: string,
  chunkCount: number,
): Promise<number | null> {
  const rows = await transaction
    .select({ chunkIndex: trackChunks.chunkIndex })
    .from(trackChunks)
    .where(eq(trackChunks.sessionId, sessionId))
    .orderBy(trackChunks.chunkIndex);
  if (rows.length < chunkCount) return rows.findIndex((row, index) => row.chunkIndex !== index);
  await transaction.update(sessions).set({ isTrackStored: true }).where(eq(sessions.id, sessionId));
  return null;
}

async function canSeeTrack(database: Database, userId: string, session: SessionRow): Promise<boolean> {
  if (session.userId === userId) return true;
  if (session.isPrivate || !session.isInHorseHistory || session.horseId === null) return false;
  if (await hasBlockBetween(database, userId, session.userId)) return false;
  return hasHorseAccess(database, userId, session.horseId);
}

function projectChunkForOtherRider(
  chunk: TrackChunk,
  { trimStartOffsetSec, trimEndOffsetSec }: SessionRow,
): TrackChunk {
  return encodeTrackChunk(
    decodeTrackChunk(chunk)
      .filter(({ offsetSec }) => offsetSec >= trimStartOffsetSec && offsetSec <= trimEndOffsetSec)
      .map((point) => ({ ...point, heartRateBpm: null })),
  );
}

export async function listTrackChunks(database: Database, request: TrackRequest): Promise<TrackChunk[]> {
  const { userId, sessionId, trackRevision, firstChunkIndex } = request;
  const [session] = await database.select().from(sessions).where(eq(sessions.id, sessionId));
  if (!session || !(await canSeeTrack(database, userId, session)))
    throw createNotFoundError(`session ${sessionId}`);
  if (!session.isTrackStored || session.trackRevision !== trackRevision) {
    throw new ApiError(
      409,
      'track_not_stored',
      `trackRevision ${trackRevision} of session ${sessionId} is not stored`,
    );
  }
  const rows = await database
    .select({ chunk: trackChunks.chunk })
    .from(trackChunks)
    .where(and(eq(trackChunks.sessionId, sessionId), gte(trackChunks.chunkIndex, firstChunkIndex)))
    .orderBy(trackChunks.chunkIndex)
    .limit(MAX_DOWNLOAD_CHUNK_COUNT);
  return rows.map(({ chunk }) =>
    session.userId === userId ? chunk : projectChunkForOtherRider(chunk, session),
  );
}
