import { desc, notInArray } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { appliedMutations, bucketHashes, syncQueue, type QueueEntry } from './syncSchema';

/** A ride with its plan and a correction takes about five mutations, so this covers months of daily use. */
const MAX_HISTORY_MUTATION_COUNT = 1000;

/** Adds the entries to the history, and drops the oldest past its limit. */
export async function recordAppliedMutations({ orm }: ClientDatabase, entries: QueueEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await orm.insert(appliedMutations).values(entries);
  const newestSequenceNumbers = orm
    .select({ sequenceNumber: appliedMutations.sequenceNumber })
    .from(appliedMutations)
    .orderBy(desc(appliedMutations.sequenceNumber))
    .limit(MAX_HISTORY_MUTATION_COUNT);
  await orm
    .delete(appliedMutations)
    .where(notInArray(appliedMutations.sequenceNumber, newestSequenceNumbers));
}

export async function findLastAppliedMutationId({ orm }: ClientDatabase): Promise<string | undefined> {
  const [entry] = await orm
    .select({ id: appliedMutations.id })
    .from(appliedMutations)
    .orderBy(desc(appliedMutations.sequenceNumber))
    .limit(1);
  return entry?.id;
}

/**
 * Moves the history back to the front of the queue, for a server restored from a backup.
 * The mutations keep their ids, so the server applies only those that the backup lacks.
 */
export function requeueAppliedMutations(database: ClientDatabase): Promise<void> {
  return database.write(async ({ orm }) => {
    await orm.insert(syncQueue).select(orm.select().from(appliedMutations));
    await orm.delete(appliedMutations);
    await orm.delete(bucketHashes);
  });
}
