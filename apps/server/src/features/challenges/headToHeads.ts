import type { Standing } from '@ride/core/challenges/challengeRoutes';
import { getChallengeEntryId } from '@ride/core/challenges/challenge';
import { getEarliestLocalDate } from '@ride/core/challenges/challengeDates';
import { and, eq, gte, ne, or, sql } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { users } from '../accounts/accountSchema';
import { RIDER_COLUMNS } from '../friends/friendQueries';
import { buildPairCondition, type UserPair } from '../friends/userPairs';
import { challengeEntries, challenges } from './challengeSchema';
import { loadProgress } from './loadProgress';

/** Neither rider learns the other's total before both have an entry. */
export async function listStandings(database: Database, userId: string): Promise<Standing[]> {
  const { id, creatorId, opponentId } = challenges;
  const rows = await database
    .select({ challenge: challenges, opponent: RIDER_COLUMNS, opponentEntry: challengeEntries })
    .from(challenges)
    .innerJoin(
      users,
      sql`${users.id} = case when ${creatorId} = ${userId} then ${opponentId} else ${creatorId} end`,
    )
    .leftJoin(
      challengeEntries,
      and(eq(challengeEntries.challengeId, id), ne(challengeEntries.userId, userId)),
    )
    .where(or(eq(creatorId, userId), eq(opponentId, userId)));

  const standings: Standing[] = [];
  for (const { challenge, opponent, opponentEntry } of rows) {
    let opponentProgress = opponentEntry?.progress ?? null;
    const isOwnEntry = eq(challengeEntries.id, getChallengeEntryId(challenge.id, userId));
    if (opponentEntry && !challenge.isClosed && (await database.$count(challengeEntries, isOwnEntry)) > 0)
      opponentProgress = (await loadProgress(database, challenge, opponent.id)).progress;
    standings.push({ challengeId: challenge.id, opponent, opponentProgress });
  }
  return standings;
}

function buildHeadToHeadCondition(userPair: UserPair) {
  return buildPairCondition(challenges.creatorId, challenges.opponentId, userPair);
}

/** A head-to-head whose last day has ended everywhere stays, so that the loser cannot erase its result. */
export async function deleteRunningHeadToHeads(transaction: Database, userPair: UserPair, now: string) {
  const isRunning = gte(challenges.endsOn, getEarliestLocalDate(Date.parse(now)));
  await transaction.delete(challenges).where(and(buildHeadToHeadCondition(userPair), isRunning));
}

export async function deleteAllHeadToHeads(transaction: Database, userPair: UserPair) {
  await transaction.delete(challenges).where(buildHeadToHeadCondition(userPair));
}
