import { DateTime } from 'luxon';
import type { RideType, Session, SessionKind } from './session';

export const SESSION_KIND_LABELS: Record<SessionKind, string> = {
  ride: 'Ride',
  walk: 'Walk',
  run: 'Run',
  bike: 'Bike ride',
  strength: 'Strength',
};

export const RIDE_TYPE_LABELS: Record<RideType, string> = {
  schooling: 'Schooling',
  hack: 'Hack',
  lesson: 'Lesson',
  jumping: 'Jumping',
  groundwork: 'Groundwork',
  competition: 'Competition',
};

function getDayPeriodLabel(hour: number): string {
  if (hour < 4 || hour >= 22) return 'Night';
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** The rider's own title, or one such as "Morning ride" from the local start time. */
export function getSessionTitle(
  session: Pick<Session, 'title' | 'kind' | 'rideType' | 'startedAt' | 'timeZone'>,
): string {
  if (session.title) return session.title;
  const { hour } = DateTime.fromISO(session.startedAt, { zone: session.timeZone });
  const activityLabel = session.rideType
    ? RIDE_TYPE_LABELS[session.rideType]
    : SESSION_KIND_LABELS[session.kind];
  return `${getDayPeriodLabel(hour)} ${activityLabel.toLowerCase()}`;
}
