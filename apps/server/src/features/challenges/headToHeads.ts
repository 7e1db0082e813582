import type { Standing } from '@ride/core/challenges/challengeRoutes';
import { getChallengeEntryId } from '@ride/core/challenges/challenge';
import { and, eq, ne, not, or, sql } from 'drizzle-orm';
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

export async function deleteHeadToHeads(transaction: Database, userPair: UserPair, scope: 'open' | 'all') {
  const isBetweenPair = buildPairCondition(challenges.creatorId, challenges.opponentId, userPair);
  await transaction
    .delete(challenges)
    .where(and(isBetweenPair, scope === 'open' ? not(challenges.isClosed) : undefined));
}
