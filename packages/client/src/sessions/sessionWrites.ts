import type { Session, SessionDetails, SessionFields, TrackDescriptor } from '@ride/core/sessions/session';
import type { SessionAnalysis } from '@ride/core/sessions/sessionAnalysis';
import { encodeTrack } from '@ride/core/sessions/trackChunk';
import type { TrackPoint } from '@ride/core/sessions/trackPoint';
import { eq } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { reopenPlan } from '../plans/planWrites';
import { writeMutation } from '../sync/writeMutation';
import { findSession } from './findSession';
import { sessions, sessionUploads, trackChunks } from './sessionSchema';
import { replaceTrackChunks } from './trackStorage';

export type NewSession = Omit<SessionFields, keyof TrackDescriptor> & { id: string };

/** Stores a finished session with its track, and queues both for upload. */
export function createSession(
  database: ClientDatabase,
  { id, ...session }: NewSession,
  points: TrackPoint[],
): Promise<void> {
  const chunks = encodeTrack(points);
  const fields = { ...session, trackRevision: 0, trackChunkCount: chunks.length };
  return writeMutation(database, { type: 'session.create', rowId: id, fields }, async (transaction) => {
    await transaction.orm.insert(sessions).values({
      ...fields,
      id,
      userId: database.accountId,
      projection: 'full',
      isInHorseHistory: fields.horseId !== null,
      isTrackStored: false,
    });
    await replaceTrackChunks(transaction, id, fields.trackRevision, chunks);
    await transaction.orm
      .insert(sessionUploads)
      .values({ sessionId: id, syncState: 'local', isAccepted: false, nextChunkIndex: 0 });
  });
}

/** `changes` holds only the changed fields, so that another device's edit of the others survives. */
export async function updateSession(
  database: ClientDatabase,
  sessionId: string,
  changes: Partial<SessionDetails>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const isInHorseHistory = changes.horseId === undefined ? undefined : changes.horseId !== null;
  await writeMutation(database, { type: 'session.update', rowId: sessionId, changes }, ({ orm }) =>
    orm
      .update(sessions)
      .set({ ...changes, isInHorseHistory })
      .where(eq(sessions.id, sessionId)),
  );
}

/** Stores a trim or a gait correction. */
export function replaceSessionAnalysis(
  database: ClientDatabase,
  sessionId: string,
  analysis: SessionAnalysis,
): Promise<void> {
  return writeMutation(database, { type: 'session.reanalyze', rowId: sessionId, analysis }, ({ orm }) =>
    orm.update(sessions).set(analysis).where(eq(sessions.id, sessionId)),
  );
}

/** Stores late sensor data: a new revision of the whole track, with the analysis that follows from it. */
export function replaceSessionTrack(
  database: ClientDatabase,
  session: Pick<Session, 'id' | 'trackRevision'>,
  analysis: SessionAnalysis,
  points: TrackPoint[],
): Promise<void> {
  const chunks = encodeTrack(points);
  const track = { trackRevision: session.trackRevision + 1, trackChunkCount: chunks.length };
  return writeMutation(
    database,
    { type: 'session.reanalyze', rowId: session.id, analysis, track },
    async (transaction) => {
      await transaction.orm
        .update(sessions)
        .set({ ...analysis, ...track, isTrackStored: false })
        .where(eq(sessions.id, session.id));
      await replaceTrackChunks(transaction, session.id, track.trackRevision, chunks);
      await transaction.orm
        .insert(sessionUploads)
        .values({ sessionId: session.id, syncState: 'local', isAccepted: true, nextChunkIndex: 0 })
        .onConflictDoUpdate({ target: sessionUploads.sessionId, set: { nextChunkIndex: 0 } });
    },
  );
}

/** Also reopens the session's plan, when no other session completed it. */
export function deleteSession(database: ClientDatabase, sessionId: string): Promise<void> {
  return database.write(async (transaction) => {
    const session = await findSession(transaction, sessionId);
    await writeMutation(transaction, { type: 'session.delete', rowId: sessionId }, async ({ orm }) => {
      await orm.delete(sessions).where(eq(sessions.id, sessionId));
      await orm.delete(trackChunks).where(eq(trackChunks.sessionId, sessionId));
      await orm.delete(sessionUploads).where(eq(sessionUploads.sessionId, sessionId));
    });
    if (session?.planId) await reopenPlan(transaction, session.planId);
  });
}
