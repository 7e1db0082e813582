import {
  computeChallengeProgress,
  type ChallengeProgress,
  type ChallengeRules,
} from '@ride/core/challenges/challengeProgress';
import { addDays } from '@ride/core/time/localDates';
import { and, between, eq } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { sessions } from '../sessions/sessionSchema';

export async function loadProgress(
  database: Database,
  rules: ChallengeRules,
  userId: string,
): Promise<ChallengeProgress> {
  const { kind, source, localStartDate, startedAt, durationSec, distanceM, movingSec } = sessions;
  // The indexed UTC range covers the local dates in every time zone.
  const isNearRange = between(startedAt, addDays(rules.startsOn, -1), addDays(rules.endsOn, 2));
  const rows = await database
    .select({ kind, source, localStartDate, startedAt, durationSec, distanceM, movingSec })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), isNearRange))
    .orderBy(startedAt);
  return computeChallengeProgress(rules, rows);
}
