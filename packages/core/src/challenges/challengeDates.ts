import { MS_PER_HOUR } from '../time/durations';
import { addDays, toLocalDate } from '../time/localDates';
import type { Challenge } from './challenge';

const LATE_UPLOAD_HOUR_COUNT = 72;
const EARLIEST_TIME_ZONE = 'UTC+14';
const LATEST_TIME_ZONE = 'UTC-12';

export type ChallengePhase = 'upcoming' | 'active' | 'past';

export function getChallengePhase(
  { startsOn, endsOn }: Pick<Challenge, 'startsOn' | 'endsOn'>,
  today: string,
): ChallengePhase {
  if (today < startsOn) return 'upcoming';
  return today > endsOn ? 'past' : 'active';
}

export function hasJoiningOpened({ joinOpensOn }: Pick<Challenge, 'joinOpensOn'>, today: string): boolean {
  return joinOpensOn === null || today >= joinOpensOn;
}

/** The latest date that any rider has at this instant. */
export function getLatestLocalDate(nowMs: number): string {
  return toLocalDate(nowMs, EARLIEST_TIME_ZONE);
}

/** The earliest date that any rider has at this instant: every day before it has ended everywhere. */
export function getEarliestLocalDate(nowMs: number): string {
  return toLocalDate(nowMs, LATEST_TIME_ZONE);
}

/** A challenge whose endsOn is at most this date is due to close. */
export function getLastClosableDate(nowMs: number): string {
  return addDays(getEarliestLocalDate(nowMs - LATE_UPLOAD_HOUR_COUNT * MS_PER_HOUR), -1);
}
