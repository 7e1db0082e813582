import { careEventSchema } from '@ride/core/care/careEvent';
import { eq, inArray, sql } from 'drizzle-orm';
import { createForbiddenError, createNotFoundError } from '../../http/errors';
import { hasHorseAccess, selectAccessibleHorseIds } from '../sharing/accessQueries';
import type { MutationContext, MutationHandlers } from '../sync/MutationHandlers';
import type { SyncSource } from '../sync/SyncSource';
import { careEvents } from './careSchema';

async function assertCanLogCare({ transaction, userId }: MutationContext, horseId: string): Promise<void> {
  if (await hasHorseAccess(transaction, userId, horseId, ['co_rider'])) return;
  throw (await hasHorseAccess(transaction, userId, horseId))
    ? createForbiddenError(`user ${userId} may not log care for horse ${horseId}`)
    : createNotFoundError('the horse of the care event');
}

/** Locks the row. Returns false when the entry does not exist, and throws when the user may not edit it. */
async function lockEditableCareEvent(context: MutationContext, careEventId: string): Promise<boolean> {
  const [careEvent] = await context.transaction
    .select({ horseId: careEvents.horseId })
    .from(careEvents)
    .where(eq(careEvents.id, careEventId))
    .for('update');
  if (careEvent) await assertCanLogCare(context, careEvent.horseId);
  return careEvent !== undefined;
}

export const careMutationHandlers: MutationHandlers<'careEvent'> = {
  async 'careEvent.create'(context, { rowId, fields }) {
    await assertCanLogCare(context, fields.horseId);
    await context.transaction.insert(careEvents).values({ ...fields, id: rowId });
  },

  async 'careEvent.update'(context, { rowId, changes }) {
    if (!(await lockEditableCareEvent(context, rowId))) throw createNotFoundError(`care event ${rowId}`);
    // The id keeps an update without changes from being an empty SET clause.
    await context.transaction
      .update(careEvents)
      .set({ ...changes, id: rowId })
      .where(eq(careEvents.id, rowId));
  },

  async 'careEvent.delete'(context, { rowId }) {
    await lockEditableCareEvent(context, rowId);
    await context.transaction.delete(careEvents).where(eq(careEvents.id, rowId));
  },
};

export const careSyncSources: SyncSource[] = [
  {
    kind: 'careEvent',
    selectVisibleRows: (userId) =>
      sql`select id, version, 'full' from ${careEvents} where horse_id in ${selectAccessibleHorseIds(userId)}`,
    async loadRows(transaction, ids) {
      const rows = await transaction.select().from(careEvents).where(inArray(careEvents.id, ids));
      return rows.map((row) => careEventSchema.parse(row));
    },
  },
];
