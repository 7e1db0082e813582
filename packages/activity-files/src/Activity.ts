import type { SkipReason } from '@ride/core/imports/skipReason';
import type { SessionKind } from '@ride/core/sessions/session';

/** One record of a file. Null means not stated. */
export interface ActivityPoint {
  /** Milliseconds since the Unix epoch. */
  timeMs: number | null;
  /** NaN when the file states a coordinate that is not a number. */
  latitude: number | null;
  longitude: number | null;
  altitudeM: number | null;
  horizontalAccuracyM: number | null;
  speedMps: number | null;
  courseDeg: number | null;
  heartRateBpm: number | null;
}

type Sport = SessionKind | 'other_sport';

/** The contents of a GPX, TCX or FIT file. */
export interface Activity {
  name: string | null;
  /** Null when the file names no specific sport. */
  kind: Sport | null;
  energyKcal: number | null;
  segments: ActivityPoint[][];
  /** Exporters also start a segment at each lap, so a shorter interval between segments is not a pause. */
  minPauseSec: number;
}

export class ActivityFileError extends Error {
  constructor(
    readonly reason: SkipReason,
    message: string,
  ) {
    super(message);
  }
}

export function createActivityPoint(): ActivityPoint {
  return {
    timeMs: null,
    latitude: null,
    longitude: null,
    altitudeM: null,
    horizontalAccuracyM: null,
    speedMps: null,
    courseDeg: null,
    heartRateBpm: null,
  };
}

const SPORT_PATTERNS: [RegExp, Sport][] = [
  [/horse|equestrian|dressage/i, 'ride'],
  [/motor/i, 'other_sport'],
  [/bik|cycl/i, 'bike'],
  [/run/i, 'run'],
  [/walk|hik/i, 'walk'],
  [/strength/i, 'strength'],
];

/** The values that exporters write for an activity without a sport of its own, such as a horse ride. */
const UNSPECIFIC_SPORT_PATTERN = /^(\d*|generic|other|unknown|uncategorized|workout|ride|riding)$/i;

export function parseSport(sport: string): Sport | null {
  if (UNSPECIFIC_SPORT_PATTERN.test(sport)) return null;
  return SPORT_PATTERNS.find(([pattern]) => pattern.test(sport))?.[1] ?? 'other_sport';
}
