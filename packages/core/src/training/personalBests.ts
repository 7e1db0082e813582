import type { Formatter, Quantity } from '../formatting/Formatter';
import { formatDuration } from '../formatting/text';
import type { Session, SessionKind } from '../sessions/session';
import { SESSION_KIND_LABELS } from '../sessions/sessionLabels';

/** Each metric is the name of a session field. */
export const BEST_METRICS = ['distanceM', 'maxSpeedMps', 'longestCanterSec', 'climbM', 'movingSec'] as const;
export type BestMetric = (typeof BEST_METRICS)[number];

/** Sessions compete only with others of their kind. */
export const BEST_METRICS_BY_KIND: Record<SessionKind, readonly BestMetric[]> = {
  ride: BEST_METRICS,
  walk: ['distanceM'],
  run: ['distanceM'],
  bike: ['distanceM'],
  strength: ['movingSec'],
};

export type BestInput = Pick<Session, 'kind' | 'hasWeakGps' | BestMetric>;

/** Null when the session sets no record in the metric: its value is zero, or it is a speed measured with weak GPS. */
export function getBestValue(session: BestInput, metric: BestMetric): number | null {
  const value = session[metric];
  return value === 0 || (metric === 'maxSpeedMps' && session.hasWeakGps) ? null : value;
}

/**
 * The metrics in which `session` exceeds `previousMaximums`: the greatest getBestValue of the rider's other
 * sessions of its kind. Neither a tie nor the first value of a metric is a new best.
 */
export function listNewBestMetrics(
  session: BestInput,
  previousMaximums: Partial<Record<BestMetric, number | null>>,
): BestMetric[] {
  return BEST_METRICS_BY_KIND[session.kind].filter((metric) => {
    const previousMaximum = previousMaximums[metric] ?? 0;
    return previousMaximum > 0 && (getBestValue(session, metric) ?? 0) > previousMaximum;
  });
}

export function getBestLabel(kind: SessionKind, metric: BestMetric): string {
  switch (metric) {
    case 'distanceM':
      return `Longest ${SESSION_KIND_LABELS[kind].toLowerCase()}`;
    case 'maxSpeedMps':
      return 'Top speed';
    case 'longestCanterSec':
      return 'Longest canter';
    case 'climbM':
      return 'Biggest climb';
    case 'movingSec':
      return kind === 'ride' ? 'Longest in the saddle' : 'Longest workout';
  }
}

/** The unit of a duration is empty. */
export function formatBestValue(formatter: Formatter, metric: BestMetric, value: number): Quantity {
  switch (metric) {
    case 'distanceM':
      return formatter.formatDistance(value);
    case 'maxSpeedMps':
      return formatter.formatSpeed(value);
    case 'climbM':
      return formatter.formatHeight(value);
    case 'longestCanterSec':
    case 'movingSec':
      return { value: formatDuration(value), unit: '' };
  }
}
