import type { Formatter } from '../formatting/Formatter';
import { formatCount } from '../formatting/text';
import { countDaysBetween } from '../time/localDates';
import type { Challenge, ChallengeKind, ChallengeMetric } from './challenge';
import { getChallengePhase } from './challengeDates';

export const CHALLENGE_KIND_LABELS: Record<ChallengeKind, string> = {
  monthly: 'Monthly',
  event: 'Event',
  personal: 'Personal goal',
  head_to_head: 'Head to head',
};

export const HEAD_TO_HEAD_GOAL_LABELS: Record<ChallengeMetric, string> = {
  distance_km: 'Furthest ridden',
  ride_count: 'Most rides',
  hours: 'Most hours',
};

type Dates = Pick<Challenge, 'startsOn' | 'endsOn'>;

/** 14 May to 16 May, with the year when that is not today's. */
export function formatDateRange(formatter: Formatter, { startsOn, endsOn }: Dates, today?: string): string {
  const isThisYear = today?.startsWith(endsOn.slice(0, 'YYYY'.length));
  const endText = formatter.formatDate(endsOn, isThisYear ? 'short' : 'withYear');
  return startsOn === endsOn ? endText : `${formatter.formatDate(startsOn, 'short')} to ${endText}`;
}

/** The time left in a running challenge, else its dates. */
export function describeTiming(formatter: Formatter, dates: Dates, today: string): string {
  if (getChallengePhase(dates, today) !== 'active') return formatDateRange(formatter, dates, today);
  const dayCount = countDaysBetween(today, dates.endsOn);
  return dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
}
