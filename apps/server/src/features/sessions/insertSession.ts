import type { SessionFields } from '@ride/core/sessions/session';
import type { TrackChunk } from '@ride/core/sessions/trackChunk';
import { and, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { horses } from '../horses/horseSchema';
import { horseAccess } from '../sharing/accessSchema';
import { sessions, trackChunks } from './sessionSchema';

/** True for the owner, and for a co-rider whose access had not ended when the session started. */
export async function canAddToHorseHistory(
  database: Database,
  userId: string,
  { horseId, startedAt }: Pick<SessionFields, 'horseId' | 'startedAt'>,
): Promise<boolean> {
  if (horseId === null) return false;
  if (await database.$count(horses, and(eq(horses.id, horseId), eq(horses.ownerId, userId)))) return true;
  const grantCount = await database.$count(
    horseAccess,
    and(
      eq(horseAccess.horseId, horseId),
      eq(horseAccess.granteeId, userId),
      eq(horseAccess.role, 'co_rider'),
      isNotNull(horseAccess.grantedAt),
      or(isNull(horseAccess.endedAt), gt(horseAccess.endedAt, startedAt)),
    ),
  );
  return grantCount > 0;
}

/** An import passes its chunks. A phone uploads them after the row is accepted. */
export async function insertSession(
  transaction: Database,
  session: SessionFields & { id: string; userId: string },
  chunks: TrackChunk[] = [],
): Promise<void> {
  await transaction.insert(sessions).values({
    ...session,
    isInHorseHistory: await canAddToHorseHistory(transaction, session.userId, session),
    isTrackStored: chunks.length === session.trackChunkCount,
  });
  if (chunks.length > 0) {
    await transaction
      .insert(trackChunks)
      .values(chunks.map((chunk, chunkIndex) => ({ sessionId: session.id, chunkIndex, chunk })));
  }
}
