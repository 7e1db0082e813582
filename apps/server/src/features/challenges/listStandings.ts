import type { Standing } from '@ride/core/challenges/challengeRoutes';
import { and, eq, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/Database';
import { users } from '../accounts/accountSchema';
import { RIDER_COLUMNS } from '../friends/friendQueries';
import { selectBlockedUserIds } from '../friends/selectBlockedUserIds';
import { challengeEntries, challenges } from './challengeSchema';
import { loadProgress } from './loadProgress';

/** Neither rider learns the other's total before both have an entry. A blocked or deleted rider has no standing. */
export async function listStandings(database: Database, userId: string): Promise<Standing[]> {
  const { id, creatorId, opponentId } = challenges;
  const ownEntries = alias(challengeEntries, 'own_entries');
  const opponentEntries = alias(challengeEntries, 'opponent_entries');
  const otherUserId = sql`case when ${creatorId} = ${userId} then ${opponentId} else ${creatorId} end`;
  const rows = await database
    .select({
      challenge: challenges,
      opponent: RIDER_COLUMNS,
      ownEntry: ownEntries,
      opponentEntry: opponentEntries,
    })
    .from(challenges)
    .innerJoin(users, eq(users.id, otherUserId))
    .leftJoin(ownEntries, and(eq(ownEntries.challengeId, id), eq(ownEntries.userId, userId)))
    .leftJoin(opponentEntries, and(eq(opponentEntries.challengeId, id), eq(opponentEntries.userId, users.id)))
    .where(
      and(
        or(eq(creatorId, userId), eq(opponentId, userId)),
        sql`${users.id} not in ${selectBlockedUserIds(userId)}`,
      ),
    );

  const standings: Standing[] = [];
  for (const { challenge, opponent, ownEntry, opponentEntry } of rows) {
    const opponentProgress =
      ownEntry && opponentEntry
        ? (opponentEntry.progress ?? (await loadProgress(database, challenge, opponent.id)).progress)
        : null;
    standings.push({ challengeId: challenge.id, opponent, opponentProgress });
  }
  return standings;
}
