import type { Challenge } from '@ride/core/challenges/challenge';
import { HEAD_TO_HEAD_GOAL_LABELS } from '@ride/core/challenges/challengeText';
import { toLocalDate } from '@ride/core/time/localDates';
import { and, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { users } from '../accounts/accountSchema';
import { buildPairCondition, type UserPair } from '../friends/userPairs';
import { challengeEntries, challenges } from './challengeSchema';
import { closeChallenge } from './closeChallenges';

/** True once both riders have joined and the last day has ended for either. Neither can erase the result then. */
export async function isFinishedHeadToHead(database: Database, challenge: Challenge, now: string) {
  if (challenge.kind !== 'head_to_head') return false;
  if (challenge.isClosed) return true;
  const riders = await database
    .select({ timeZone: users.timeZone })
    .from(challengeEntries)
    .innerJoin(users, eq(users.id, challengeEntries.userId))
    .where(eq(challengeEntries.challengeId, challenge.id));
  const hasEnded = riders.some(({ timeZone }) => toLocalDate(Date.parse(now), timeZone) > challenge.endsOn);
  return riders.length === 2 && hasEnded;
}

/** Deletes the unfinished head-to-heads that match `condition`, and returns the finished ones. */
async function deleteUnfinished(transaction: Database, condition: SQL | undefined, now: string) {
  const finishedChallenges: Challenge[] = [];
  for (const challenge of await transaction.select().from(challenges).where(condition).for('update')) {
    if (await isFinishedHeadToHead(transaction, challenge, now)) finishedChallenges.push(challenge);
    else await transaction.delete(challenges).where(eq(challenges.id, challenge.id));
  }
  return finishedChallenges;
}

/** A title can name the other rider, or be their own text. */
async function resetTitle(transaction: Database, { id, metric }: Challenge) {
  await transaction
    .update(challenges)
    .set({ title: HEAD_TO_HEAD_GOAL_LABELS[metric] })
    .where(eq(challenges.id, id));
}

/** For the end of a friendship. Returns the finished head-to-heads, which stay. */
export function endHeadToHeadsBetween(transaction: Database, userPair: UserPair, now: string) {
  const isBetweenPair = buildPairCondition(challenges.creatorId, challenges.opponentId, userPair);
  return deleteUnfinished(transaction, isBetweenPair, now);
}

/** For a block. Each rider keeps their results, and listStandings omits the other rider. */
export async function anonymizeHeadToHeadsBetween(transaction: Database, userPair: UserPair, now: string) {
  for (const challenge of await endHeadToHeadsBetween(transaction, userPair, now))
    await resetTitle(transaction, challenge);
}

/**
 * Call it before the user is deleted, while their sessions exist. It closes their finished head-to-heads and makes
 * the other rider the only party, so that the deletion does not cascade to that rider's result.
 */
export async function detachUserFromHeadToHeads(transaction: Database, userId: string, now: string) {
  const { id, creatorId, opponentId } = challenges;
  const isParty = and(isNotNull(opponentId), or(eq(creatorId, userId), eq(opponentId, userId)));
  for (const challenge of await deleteUnfinished(transaction, isParty, now)) {
    await closeChallenge(transaction, challenge.id, now);
    await resetTitle(transaction, challenge);
    const otherUserId = challenge.creatorId === userId ? challenge.opponentId : challenge.creatorId;
    await transaction
      .update(challenges)
      .set({ creatorId: otherUserId, opponentId: null })
      .where(eq(id, challenge.id));
  }
}
