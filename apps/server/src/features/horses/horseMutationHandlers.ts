import { and, eq } from 'drizzle-orm';
import { createForbiddenError, createNotFoundError } from '../../http/errors';
import { enqueuePhotoCleanup } from '../photos/photoJobs';
import { sessions } from '../sessions/sessionSchema';
import type { MutationContext, MutationHandlers } from '../sync/MutationHandlers';
import { hasTombstone, insertTombstone } from '../sync/tombstones';
import { horses } from './horseSchema';

/** Locks the row. Returns false when the horse does not exist, and throws when another user owns it. */
async function lockOwnHorse({ transaction, userId }: MutationContext, horseId: string): Promise<boolean> {
  const [horse] = await transaction
    .select({ ownerId: horses.ownerId })
    .from(horses)
    .where(eq(horses.id, horseId))
    .for('update');
  if (horse && horse.ownerId !== userId)
    throw createForbiddenError(`user ${userId} does not own horse ${horseId}`);
  return horse !== undefined;
}

export const horseMutationHandlers: MutationHandlers<'horse'> = {
  async 'horse.create'(context, { rowId, fields }) {
    if ((await lockOwnHorse(context, rowId)) || (await hasTombstone(context, rowId))) return;
    await context.transaction.insert(horses).values({ ...fields, id: rowId, ownerId: context.userId });
    // After a restore from backup, a phone can upload a horse's sessions before the horse.
    await context.transaction
      .update(sessions)
      .set({ isInHorseHistory: true })
      .where(and(eq(sessions.horseId, rowId), eq(sessions.userId, context.userId)));
  },

  async 'horse.update'(context, { rowId, changes }) {
    if (!(await lockOwnHorse(context, rowId))) throw createNotFoundError(`horse ${rowId}`);
    const isPhotoChanged = changes.photoId !== undefined;
    // The id keeps an update without changes from being an empty SET clause.
    await context.transaction
      .update(horses)
      .set({ ...changes, id: rowId, ...(isPhotoChanged && { isPhotoStored: false }) })
      .where(eq(horses.id, rowId));
    if (isPhotoChanged) await enqueuePhotoCleanup(context.transaction, context.userId);
  },

  async 'horse.delete'(context, { rowId }) {
    await lockOwnHorse(context, rowId);
    await context.transaction.delete(horses).where(eq(horses.id, rowId));
    await insertTombstone(context, rowId);
    await enqueuePhotoCleanup(context.transaction, context.userId);
  },
};
