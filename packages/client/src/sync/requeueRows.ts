import { sessionFieldsSchema } from '@ride/core/sessions/session';
import { and, eq, notInArray } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { horses } from '../horses/horseSchema';
import { findSession } from '../sessions/findSession';
import { sessions, sessionUploads } from '../sessions/sessionSchema';
import { buildBucketCondition } from './bucketCondition';
import { enqueueMutation } from './writeMutation';

/** Queues the session's creation again, after a rejection or when the server has lost it. */
export function requeueSession(database: ClientDatabase, sessionId: string): Promise<void> {
  return database.write(async (transaction) => {
    const fields = sessionFieldsSchema.parse(await findSession(transaction, sessionId));
    await enqueueMutation(transaction, { type: 'session.create', rowId: sessionId, fields });
    const upload = { syncState: 'local', isAccepted: false, nextChunkIndex: 0 } as const;
    await transaction.orm
      .insert(sessionUploads)
      .values({ sessionId, ...upload })
      .onConflictDoUpdate({ target: sessionUploads.sessionId, set: upload });
  });
}

/**
 * An own horse or session that a pull lacks, without a tombstone, was lost by a server restored from
 * a backup. Queues each one again and returns their ids.
 */
export async function requeueLostRows(
  transaction: ClientDatabase,
  bucketIndexes: number[],
  pulledIds: Set<string>,
): Promise<string[]> {
  const { orm, accountId } = transaction;
  const ownHorses = await orm
    .select()
    .from(horses)
    .where(and(eq(horses.ownerId, accountId), buildBucketCondition(horses.id, bucketIndexes)));
  const lostHorses = ownHorses.filter(({ id }) => !pulledIds.has(id));
  for (const horse of lostHorses) {
    await enqueueMutation(transaction, { type: 'horse.create', rowId: horse.id, fields: horse });
  }

  const unacceptedIds = orm
    .select({ id: sessionUploads.sessionId })
    .from(sessionUploads)
    .where(eq(sessionUploads.isAccepted, false));
  const ownSessions = await orm
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, accountId),
        buildBucketCondition(sessions.id, bucketIndexes),
        notInArray(sessions.id, unacceptedIds),
      ),
    );
  const lostSessions = ownSessions.filter(({ id }) => !pulledIds.has(id));
  for (const { id } of lostSessions) {
    await requeueSession(transaction, id);
  }
  return [...lostHorses, ...lostSessions].map(({ id }) => id);
}
