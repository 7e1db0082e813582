import type { Challenge, ChallengeEntry, HeadToHeadOutcome } from '@ride/core/challenges/challenge';
import {
  computeChallengeProgress,
  hasEarnedBadge,
  isCountedSession,
  type ChallengeProgress,
} from '@ride/core/challenges/challengeProgress';
import { and, between, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from '../sessions/sessionSchema';
import { challengeEntries, challenges } from './challengeSchema';

/** Before joining, `progress` is what would count at once. */
export interface ChallengeWithProgress extends Challenge, ChallengeProgress {
  hasJoined: boolean;
  hasBadge: boolean;
  badgeShown: boolean;
  outcome: HeadToHeadOutcome | null;
}

/** The rider's sessions that count toward the challenge, oldest first. */
export async function listCountedSessions({ orm, accountId }: ClientDatabase, challenge: Challenge) {
  const { id, horseId, kind, source, localStartDate, startedAt, durationSec, distanceM, movingSec } =
    sessions;
  const { title, rideType, timeZone } = sessions;
  const rows = await orm
    .select({
      id,
      horseId,
      kind,
      source,
      localStartDate,
      startedAt,
      durationSec,
      distanceM,
      movingSec,
      title,
      rideType,
      timeZone,
    })
    .from(sessions)
    .where(and(eq(sessions.userId, accountId), between(localStartDate, challenge.startsOn, challenge.endsOn)))
    .orderBy(localStartDate, startedAt);
  return rows.filter((session) => isCountedSession(challenge, session));
}

async function addProgress(
  database: ClientDatabase,
  challenge: Challenge,
  entry: ChallengeEntry | null,
): Promise<ChallengeWithProgress> {
  const { progress, completedAt } =
    entry && entry.progress !== null
      ? { progress: entry.progress, completedAt: entry.completedAt }
      : computeChallengeProgress(challenge, await listCountedSessions(database, challenge));
  const outcome = entry?.outcome ?? null;
  return {
    ...challenge,
    progress,
    completedAt,
    outcome,
    hasJoined: entry !== null,
    hasBadge: entry !== null && hasEarnedBadge({ completedAt, outcome }),
    badgeShown: entry?.badgeShown ?? false,
  };
}

async function listChallengesWhere(database: ClientDatabase, condition: SQL | undefined) {
  const rows = await database.orm
    .select({ challenge: challenges, entry: challengeEntries })
    .from(challenges)
    .leftJoin(challengeEntries, eq(challengeEntries.challengeId, challenges.id))
    .where(condition)
    .orderBy(challenges.endsOn, challenges.metric, challenges.title);
  return Promise.all(rows.map(({ challenge, entry }) => addProgress(database, challenge, entry)));
}

/** The open challenges, and the closed ones that the rider took part in, by last day. */
export function listChallenges(database: ClientDatabase): Promise<ChallengeWithProgress[]> {
  return listChallengesWhere(database, or(eq(challenges.isClosed, false), isNotNull(challengeEntries.id)));
}

export type ChallengeReference = { challengeId: string } | { slug: string };

export async function findChallenge(
  database: ClientDatabase,
  reference: ChallengeReference,
): Promise<ChallengeWithProgress | null> {
  const condition =
    'slug' in reference ? eq(challenges.slug, reference.slug) : eq(challenges.id, reference.challengeId);
  return (await listChallengesWhere(database, condition))[0] ?? null;
}

/** The challenges whose badge is earned and has not been shown on any of the rider's phones. */
export async function listUnshownBadges(database: ClientDatabase): Promise<ChallengeWithProgress[]> {
  const candidates = await listChallengesWhere(database, eq(challengeEntries.badgeShown, false));
  return candidates.filter((challenge) => challenge.hasBadge);
}
