import { MAX_PUSH_MUTATION_COUNT, pushRoute, type MutationResult } from '@ride/core/api/syncRoutes';
import { eq } from 'drizzle-orm';
import type { ApiClient } from '../api/ApiClient';
import type { ClientDatabase } from '../database/ClientDatabase';
import { horses } from '../horses/horseSchema';
import { sessionUploads } from '../sessions/sessionSchema';
import { findLastAppliedMutationId, recordAppliedMutations } from './mutationHistory';
import { rejectedMutations, syncQueue, type QueueEntry } from './syncSchema';

/** A batch takes no further mutation past this size, so that a weak connection sends it within the timeout. */
const BATCH_CHARACTER_COUNT_LIMIT = 100_000;

async function readBatch({ orm }: ClientDatabase): Promise<QueueEntry[]> {
  const batch: QueueEntry[] = [];
  let characterCount = 0;
  for (const entry of await orm
    .select()
    .from(syncQueue)
    .orderBy(syncQueue.sequenceNumber)
    .limit(MAX_PUSH_MUTATION_COUNT)) {
    if (characterCount >= BATCH_CHARACTER_COUNT_LIMIT) break;
    batch.push(entry);
    characterCount += JSON.stringify(entry.mutation).length;
  }
  return batch;
}

async function storeResult(
  { orm }: ClientDatabase,
  { id, sequenceNumber, mutation }: QueueEntry,
  result: MutationResult,
) {
  await orm.delete(syncQueue).where(eq(syncQueue.sequenceNumber, sequenceNumber));
  if (mutation.type === 'session.create') {
    await orm
      .update(sessionUploads)
      .set(result.status === 'applied' ? { isAccepted: true } : { syncState: 'rejected' })
      .where(eq(sessionUploads.sessionId, mutation.rowId));
  }
  if (result.status === 'applied') return;
  await orm.insert(rejectedMutations).values({ id, type: mutation.type, code: result.code });
  // An own horse that is absent from a pull is queued again, so a rejected one must not stay.
  if (mutation.type === 'horse.create') await orm.delete(horses).where(eq(horses.id, mutation.rowId));
}

/** Sends the queue in order until it is empty. An entry leaves the queue only with its result. */
export async function pushMutations(database: ClientDatabase, apiClient: ApiClient): Promise<void> {
  for (;;) {
    const batch = await readBatch(database);
    if (batch.length === 0) return;
    const { results } = await apiClient.request(pushRoute, {
      body: {
        mutations: batch.map(({ id, mutation }) => ({ id, mutation })),
        lastAppliedMutationId: await findLastAppliedMutationId(database),
      },
    });
    await database.write(async (transaction) => {
      const appliedEntries: QueueEntry[] = [];
      for (const entry of batch) {
        const result = results.find(({ id }) => id === entry.id)?.result;
        if (!result) throw new Error(`push response has no result for mutation ${entry.id}`);
        await storeResult(transaction, entry, result);
        if (result.status === 'applied') appliedEntries.push(entry);
      }
      await recordAppliedMutations(transaction, appliedEntries);
    });
  }
}
