import type { Session } from '@ride/core/sessions/session';
import { decodeTrack, type TrackChunk } from '@ride/core/sessions/trackChunk';
import type { TrackPoint } from '@ride/core/sessions/trackPoint';
import { and, eq } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { trackChunks } from './sessionSchema';

export type TrackReference = Pick<Session, 'id' | 'trackRevision' | 'trackChunkCount'>;

export async function replaceTrackChunks(
  transaction: ClientDatabase,
  sessionId: string,
  trackRevision: number,
  chunks: TrackChunk[],
): Promise<void> {
  await transaction.orm.delete(trackChunks).where(eq(trackChunks.sessionId, sessionId));
  for (const [chunkIndex, chunk] of chunks.entries()) {
    await transaction.orm.insert(trackChunks).values({ sessionId, chunkIndex, trackRevision, chunk });
  }
}

/** The session's points, without applying its trim. Null when this phone does not hold the track. */
export async function findLocalTrack(
  { orm }: ClientDatabase,
  session: TrackReference,
): Promise<TrackPoint[] | null> {
  const rows = await orm
    .select({ chunk: trackChunks.chunk })
    .from(trackChunks)
    .where(and(eq(trackChunks.sessionId, session.id), eq(trackChunks.trackRevision, session.trackRevision)))
    .orderBy(trackChunks.chunkIndex);
  return rows.length === session.trackChunkCount ? decodeTrack(rows.map((row) => row.chunk)) : null;
}
