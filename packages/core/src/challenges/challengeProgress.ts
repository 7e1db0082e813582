import { METERS_PER_KILOMETER } from '../formatting/units';
import { isRecordedSession } from '../sessions/isRecordedSession';
import type { Session } from '../sessions/session';
import { toInstant } from '../time/Clock';
import { MS_PER_SECOND, SECONDS_PER_HOUR } from '../time/durations';
import { countDaysBetween } from '../time/localDates';
import type { Challenge, ChallengeMetric, HeadToHeadOutcome } from './challenge';
import { getChallengePhase } from './challengeDates';

export type ChallengeRules = Pick<
  Challenge,
  'kind' | 'metric' | 'targetValue' | 'countedSessions' | 'startsOn' | 'endsOn'
>;

export type ProgressSession = Pick<
  Session,
  'kind' | 'source' | 'localStartDate' | 'startedAt' | 'durationSec' | 'distanceM' | 'movingSec'
>;

export interface ChallengeProgress {
  /** In the metric's unit. */
  progress: number;
  /** The end of the session that reached the target. */
  completedAt: string | null;
}

/** Amounts are summed as integers, so that neither their order nor rounding decides a result. */
const METRIC_RULES: Record<
  ChallengeMetric,
  { getAmount: (session: ProgressSession) => number; amountPerUnit: number }
> = {
  distance_km: { getAmount: (session) => Math.round(session.distanceM), amountPerUnit: METERS_PER_KILOMETER },
  ride_count: { getAmount: () => 1, amountPerUnit: 1 },
  hours: { getAmount: (session) => session.movingSec, amountPerUnit: SECONDS_PER_HOUR },
};

export function isCountedSession(rules: ChallengeRules, session: ProgressSession): boolean {
  if (session.localStartDate < rules.startsOn || session.localStartDate > rules.endsOn) return false;
  if (rules.kind !== 'personal' && !isRecordedSession(session)) return false;
  const category = session.kind === 'ride' ? 'rides' : 'fitness';
  return rules.countedSessions === 'all' || rules.countedSessions === category;
}

/** `sessions` are one rider's, oldest first. Those that do not count are ignored. */
export function computeChallengeProgress(
  rules: ChallengeRules,
  sessions: readonly ProgressSession[],
): ChallengeProgress {
  const { getAmount, amountPerUnit } = METRIC_RULES[rules.metric];
  const targetAmount = Math.round((rules.targetValue ?? Infinity) * amountPerUnit);
  let totalAmount = 0;
  let completedAt: string | null = null;
  for (const session of sessions) {
    if (!isCountedSession(rules, session)) continue;
    totalAmount += getAmount(session);
    if (totalAmount >= targetAmount)
      completedAt ??= toInstant(Date.parse(session.startedAt) + session.durationSec * MS_PER_SECOND);
  }
  return { progress: totalAmount / amountPerUnit, completedAt };
}

/** True while a running challenge's progress exceeds an even share of the target for each day up to today. */
export function isAheadOfPace(
  goal: Pick<Challenge, 'startsOn' | 'endsOn'> & { targetValue: number; progress: number },
  today: string,
): boolean {
  if (getChallengePhase(goal, today) !== 'active') return false;
  const dayCount = countDaysBetween(goal.startsOn, goal.endsOn) + 1;
  const elapsedDayCount = countDaysBetween(goal.startsOn, today) + 1;
  return goal.progress > (goal.targetValue * elapsedDayCount) / dayCount;
}

export function getHeadToHeadOutcome(ownProgress: number, opponentProgress: number): HeadToHeadOutcome {
  if (ownProgress === opponentProgress) return 'tied';
  return ownProgress > opponentProgress ? 'won' : 'lost';
}

/** A rosette is earned by reaching the target, or by winning a head-to-head. */
export function hasEarnedBadge(result: { completedAt: string | null; outcome: HeadToHeadOutcome | null }) {
  return result.completedAt !== null || result.outcome === 'won';
}
