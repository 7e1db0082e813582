import { formatQuantity, type Formatter, type Quantity } from '../formatting/Formatter';
import { formatCount, formatRoundedDuration } from '../formatting/text';
import { METERS_PER_KILOMETER } from '../formatting/units';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../time/durations';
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

type Measure = Pick<Challenge, 'metric'> & Partial<Pick<Challenge, 'countedSessions'>>;
type Dates = Pick<Challenge, 'startsOn' | 'endsOn'>;

/** Absorbs the error of binary fractions, so that 10.2 rounds to 10.2 in both directions. */
const ROUNDING_TOLERANCE = 1e-6;
const ROUNDING_FUNCTIONS = {
  down: (value: number) => Math.floor(value + ROUNDING_TOLERANCE),
  up: (value: number) => Math.ceil(value - ROUNDING_TOLERANCE),
};

function toDistanceUnits(formatter: Formatter, distanceKm: number): number {
  return (distanceKm * METERS_PER_KILOMETER) / formatter.units.metersPerDistanceUnit;
}

function getCountUnit({ countedSessions = 'rides' }: Measure, count: number): string {
  return `${countedSessions === 'rides' ? 'ride' : 'session'}${count === 1 ? '' : 's'}`;
}

/** 100 km, 6.2 mi, 12 rides or 10 hours. */
export function formatTarget(formatter: Formatter, measure: Measure, targetValue: number): Quantity {
  const formatTenths = (value: number) =>
    formatter.formatNumber(value, Math.round(value * 10) % 10 === 0 ? 0 : 1);
  switch (measure.metric) {
    case 'distance_km':
      return {
        value: formatTenths(toDistanceUnits(formatter, targetValue)),
        unit: formatter.units.distanceUnit,
      };
    case 'ride_count':
      return { value: formatter.formatNumber(targetValue), unit: getCountUnit(measure, targetValue) };
    case 'hours':
      return { value: formatTenths(targetValue), unit: targetValue === 1 ? 'hour' : 'hours' };
  }
}

/** Progress rounds down and a remainder rounds up, so that an unfinished goal never reads as reached. */
export function formatAmount(
  formatter: Formatter,
  measure: Measure,
  amount: number,
  direction: keyof typeof ROUNDING_FUNCTIONS = 'down',
): Quantity {
  const roundValue = ROUNDING_FUNCTIONS[direction];
  switch (measure.metric) {
    case 'distance_km':
      return {
        value: formatter.formatNumber(roundValue(toDistanceUnits(formatter, amount) * 10) / 10, 1),
        unit: formatter.units.distanceUnit,
      };
    case 'ride_count':
      return { value: formatter.formatNumber(amount), unit: getCountUnit(measure, amount) };
    case 'hours': {
      const minuteCount = roundValue((amount * SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
      return { value: formatRoundedDuration(minuteCount * SECONDS_PER_MINUTE), unit: '' };
    }
  }
}

export function describeAmount(...parameters: Parameters<typeof formatAmount>): string {
  return formatQuantity(formatAmount(...parameters)).trim();
}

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

/** How far a joined rider is from the target. */
export function describeRemainder(
  formatter: Formatter,
  challenge: Measure & Dates & { targetValue: number; progress: number; hasBadge: boolean },
  today: string,
): string {
  const { startsOn, endsOn, targetValue, progress, hasBadge } = challenge;
  if (hasBadge) return 'Completed';
  const remainderText = describeAmount(formatter, challenge, Math.max(0, targetValue - progress), 'up');
  return getChallengePhase({ startsOn, endsOn }, today) === 'past'
    ? `${remainderText} short`
    : `${remainderText} to go`;
}

/** Compares progress with an even share of the target for each day so far. Null outside the dates. */
export function describePace(
  { startsOn, endsOn, targetValue, progress }: Dates & { targetValue: number; progress: number },
  today: string,
): 'Ahead of pace' | 'On pace' | 'Behind pace' | null {
  if (getChallengePhase({ startsOn, endsOn }, today) !== 'active') return null;
  const dailyValue = targetValue / (countDaysBetween(startsOn, endsOn) + 1);
  const expectedByYesterday = dailyValue * countDaysBetween(startsOn, today);
  if (progress > expectedByYesterday + dailyValue) return 'Ahead of pace';
  return progress >= expectedByYesterday ? 'On pace' : 'Behind pace';
}
