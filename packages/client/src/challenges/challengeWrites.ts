import {
  CHALLENGE_DEFAULTS,
  getChallengeEntryId,
  type ChallengeFields,
} from '@ride/core/challenges/challenge';
import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { ClientDatabase } from '../database/ClientDatabase';
import { writeMutation } from '../sync/writeMutation';
import { challengeEntries, challenges } from './challengeSchema';

/** Also accepts a head-to-head. */
export function joinChallenge(database: ClientDatabase, challengeId: string): Promise<void> {
  const id = getChallengeEntryId(challengeId, database.accountId);
  return writeMutation(database, { type: 'challengeEntry.create', rowId: id, challengeId }, ({ orm }) =>
    orm
      .insert(challengeEntries)
      .values({ id, challengeId, userId: database.accountId, badgeShown: false })
      .onConflictDoNothing(),
  );
}

export function leaveChallenge(database: ClientDatabase, challengeId: string): Promise<void> {
  const id = getChallengeEntryId(challengeId, database.accountId);
  return writeMutation(database, { type: 'challengeEntry.delete', rowId: id }, ({ orm }) =>
    orm.delete(challengeEntries).where(eq(challengeEntries.id, id)),
  );
}

export function markBadgeShown(database: ClientDatabase, challengeId: string): Promise<void> {
  const id = getChallengeEntryId(challengeId, database.accountId);
  return writeMutation(database, { type: 'challengeEntry.markBadgeShown', rowId: id }, ({ orm }) =>
    orm.update(challengeEntries).set({ badgeShown: true }).where(eq(challengeEntries.id, id)),
  );
}

/** Creates and joins the challenge, and returns its id. */
export function createChallenge(database: ClientDatabase, fields: ChallengeFields): Promise<string> {
  const id = createUuid();
  return database.write(async (transaction) => {
    await writeMutation(transaction, { type: 'challenge.create', rowId: id, fields }, ({ orm }) =>
      orm.insert(challenges).values({ ...CHALLENGE_DEFAULTS, ...fields, id, creatorId: database.accountId }),
    );
    await joinChallenge(transaction, id);
    return id;
  });
}

/** The next pull removes the entry. */
export function deleteChallenge(database: ClientDatabase, challengeId: string): Promise<void> {
  return writeMutation(database, { type: 'challenge.delete', rowId: challengeId }, ({ orm }) =>
    orm.delete(challenges).where(eq(challenges.id, challengeId)),
  );
}
