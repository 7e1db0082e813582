import type { GaitSegment } from '../sessions/gait';
import type { OffsetRange } from '../sessions/offsetRange';
import type { SessionKind } from '../sessions/session';
import type { TrackPoint } from '../sessions/trackPoint';
import { findFirstIndex } from './findFirstIndex';
import { isValidPosition, type Position } from './geodesy';
import { hasRangeBetween } from './offsetRanges';

/** Everything that a session's figures are computed from. Each list is in time order. */
export interface Track {
  kind: SessionKind;
  points: readonly TrackPoint[];
  gaitSegments: readonly GaitSegment[];
  pauses: readonly OffsetRange[];
  /** The trim. An untrimmed session has the range from 0 to its durationSec. */
  range: OffsetRange;
}

export type UsableFix = TrackPoint & Position;

const MAX_HORIZONTAL_ACCURACY_M = 25;
const MAX_SPEED_MPS = 25;
const MAX_BIKE_SPEED_MPS = 40;
export const MIN_MOVING_SPEED_MPS = 0.5;

export function getMaxPlausibleSpeedMps(kind: SessionKind): number {
  return kind === 'bike' ? MAX_BIKE_SPEED_MPS : MAX_SPEED_MPS;
}

function hasPosition(point: TrackPoint): point is UsableFix {
  return point.latitude !== null && point.longitude !== null;
}

/** A point that states no accuracy, as in most files, is usable. */
export function isUsableFix(point: TrackPoint): point is UsableFix {
  const accuracyM = point.horizontalAccuracyM ?? 0;
  return (
    hasPosition(point) && isValidPosition(point) && accuracyM >= 0 && accuracyM <= MAX_HORIZONTAL_ACCURACY_M
  );
}

/** The points within the range and outside the pauses. A point on a boundary is included. */
export function listActivePoints({ points, pauses, range }: Track): TrackPoint[] {
  const pointsInRange = points.slice(
    findFirstIndex(points, (point) => point.offsetSec >= range.startOffsetSec),
    findFirstIndex(points, (point) => point.offsetSec > range.endOffsetSec),
  );
  if (pauses.length === 0) return pointsInRange;
  return pointsInRange.filter(({ offsetSec }) => !hasRangeBetween(pauses, offsetSec, offsetSec));
}
