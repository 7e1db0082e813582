import { eq } from 'drizzle-orm';
import { createForbiddenError, createNotFoundError } from '../../http/errors';
import { updateFeedForSession } from '../feed/rideItems';
import type { MutationContext, MutationHandlers } from '../sync/MutationHandlers';
import { hasTombstone, insertTombstone } from '../sync/tombstones';
import { canAddToHorseHistory, insertSession } from './insertSession';
import { sessions, trackChunks } from './sessionSchema';

/** Locks the row. Returns undefined when the session does not exist, and throws when another user recorded it. */
async function lockOwnSession({ transaction, userId }: MutationContext, sessionId: string) {
  const [session] = await transaction
    .select({ userId: sessions.userId, startedAt: sessions.startedAt, horseId: sessions.horseId })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('update');
  if (session && session.userId !== userId)
    throw createForbiddenError(`user ${userId} did not record session ${sessionId}`);
  return session;
}

export const sessionMutationHandlers: MutationHandlers<'session'> = {
  async 'session.create'(context, { rowId, fields }) {
    if ((await lockOwnSession(context, rowId)) || (await hasTombstone(context, rowId))) return;
    await insertSession(context.transaction, { ...fields, id: rowId, userId: context.userId });
    await updateFeedForSession(context, rowId);
  },

  async 'session.update'(context, { rowId, changes }) {
    const { transaction, userId } = context;
    const session = await lockOwnSession(context, rowId);
    if (!session) throw createNotFoundError(`session ${rowId}`);
    const { horseId = session.horseId } = changes;
    const isInHorseHistory =
      horseId === session.horseId
        ? undefined
        : await canAddToHorseHistory(transaction, userId, { ...session, horseId });
    await transaction
      .update(sessions)
      .set({ ...changes, horseId, isInHorseHistory })
      .where(eq(sessions.id, rowId));
    await updateFeedForSession(context, rowId);
  },

  async 'session.reanalyze'(context, { rowId, analysis, track }) {
    const { transaction } = context;
    if (!(await lockOwnSession(context, rowId))) throw createNotFoundError(`session ${rowId}`);
    if (track) await transaction.delete(trackChunks).where(eq(trackChunks.sessionId, rowId));
    const trackChanges = track && { ...track, isTrackStored: track.trackChunkCount === 0 };
    await transaction
      .update(sessions)
      .set({ ...analysis, ...trackChanges })
      .where(eq(sessions.id, rowId));
    await updateFeedForSession(context, rowId);
  },

  async 'session.delete'(context, { rowId }) {
    await lockOwnSession(context, rowId);
    await context.transaction.delete(sessions).where(eq(sessions.id, rowId));
    await insertTombstone(context, rowId);
    await updateFeedForSession(context, rowId);
  },
};
