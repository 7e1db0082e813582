import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { users } from '../accounts/accountSchema';
import { challengeEntries, challenges } from '../challenges/challengeSchema';
import { RIDER_COLUMNS, selectFriendIds } from '../friends/friendQueries';
import { createTableEntry, type ExportEntry } from './ExportEntry';

/** The user's profile, friends and challenges. */
export async function listAccountEntries(database: Database, userId: string): Promise<ExportEntry[]> {
  const profiles = await database.select().from(users).where(eq(users.id, userId));
  const friends = await database
    .select(RIDER_COLUMNS)
    .from(users)
    .where(sql`${users.id} in ${selectFriendIds(userId)}`)
    .orderBy(users.handle);
  const joinedChallenges = await database
    .select({ challenge: challenges, entry: challengeEntries })
    .from(challengeEntries)
    .innerJoin(challenges, eq(challenges.id, challengeEntries.challengeId))
    .where(eq(challengeEntries.userId, userId))
    .orderBy(challenges.startsOn);
  return [
    createTableEntry('profile.csv', profiles, {
      email: (user) => user.email,
      handle: (user) => user.handle,
      display_name: (user) => user.displayName,
      time_zone: (user) => user.timeZone,
      created_at: (user) => user.createdAt,
    }),
    createTableEntry('friends.csv', friends, {
      handle: (friend) => friend.handle,
      display_name: (friend) => friend.displayName,
    }),
    createTableEntry('challenges.csv', joinedChallenges, {
      title: ({ challenge }) => challenge.title,
      kind: ({ challenge }) => challenge.kind,
      starts_on: ({ challenge }) => challenge.startsOn,
      ends_on: ({ challenge }) => challenge.endsOn,
      metric: ({ challenge }) => challenge.metric,
      target_value: ({ challenge }) => challenge.targetValue,
      final_progress: ({ entry }) => entry.progress,
      completed_at: ({ entry }) => entry.completedAt,
      outcome: ({ entry }) => entry.outcome,
    }),
  ];
}
