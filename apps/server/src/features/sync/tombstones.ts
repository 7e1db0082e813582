import { TOMBSTONE_KIND } from '@ride/core/api/syncRoutes';
import { and, eq, sql } from 'drizzle-orm';
import type { MutationContext } from './MutationHandlers';
import { tombstones } from './syncSchema';
import type { SyncSource } from './SyncSource';

type TombstoneContext = Pick<MutationContext, 'transaction' | 'userId'>;

export async function hasTombstone(
  { transaction, userId }: TombstoneContext,
  rowId: string,
): Promise<boolean> {
  return (
    (await transaction.$count(tombstones, and(eq(tombstones.userId, userId), eq(tombstones.id, rowId)))) > 0
  );
}

export async function insertTombstone(
  { transaction, userId }: TombstoneContext,
  rowId: string,
): Promise<void> {
  await transaction.insert(tombstones).values({ userId, id: rowId }).onConflictDoNothing();
}

export const tombstoneSyncSource: SyncSource = {
  kind: TOMBSTONE_KIND,
  selectVisibleRows: (userId) => sql`select id, version, 'full' from ${tombstones} where user_id = ${userId}`,
  loadRows: (_transaction, ids) => Promise.resolve(ids.map((id) => ({ id }))),
};
