import { mutationSchema, type Mutation } from '@ride/core/api/mutation';
import { getBucketIndex } from '@ride/core/api/syncRoutes';
import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { ClientDatabase } from '../database/ClientDatabase';
import { bucketHashes, syncQueue } from './syncSchema';

export async function enqueueMutation(transaction: ClientDatabase, mutation: Mutation): Promise<void> {
  await transaction.orm
    .insert(syncQueue)
    .values({ id: createUuid(), mutation: mutationSchema.parse(mutation) });
  // Without a hash the next pull replaces the bucket, which also undoes an edit that the server rejects.
  await transaction.orm
    .delete(bucketHashes)
    .where(eq(bucketHashes.bucketIndex, getBucketIndex(mutation.rowId)));
}

/**
 * The one way to edit a synced row: changes it and queues the mutation in one transaction.
 * `applyLocally` changes no synced row other than `mutation.rowId`.
 */
export function writeMutation(
  database: ClientDatabase,
  mutation: Mutation,
  applyLocally: (transaction: ClientDatabase) => PromiseLike<unknown>,
): Promise<void> {
  return database.write(async (transaction) => {
    await enqueueMutation(transaction, mutation);
    await applyLocally(transaction);
  });
}
