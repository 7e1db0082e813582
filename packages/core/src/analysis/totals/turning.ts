import type { GaitSegment } from '../../sessions/gait';
import type { SessionTotals } from '../../sessions/sessionAnalysis';
import type { TrackPoint } from '../../sessions/trackPoint';
import { normalizeAngleDeg } from '../geodesy';
import { findRangeAt } from '../offsetRanges';
import type { LocationFix } from '../samples';
import { MIN_MOVING_SPEED_MPS } from '../Track';

const MIN_TURN_RATE_DEG_PER_SEC = 10;
/** A turn rate describes at most this much time before its point. */
const MAX_TURN_INTERVAL_SEC = 3;

function getValidCourseDeg({ courseDeg, speedMps }: LocationFix): number | null {
  const isAtRest = speedMps !== null && speedMps >= 0 && speedMps < MIN_MOVING_SPEED_MPS;
  return courseDeg !== null && courseDeg >= 0 && courseDeg <= 360 && !isAtRest ? courseDeg : null;
}

/** The change of the reported course, positive to the left. Null unless both courses are valid. */
export function computeCourseTurnRateDegPerSec(previous: LocationFix, fix: LocationFix): number | null {
  const previousCourseDeg = getValidCourseDeg(previous);
  const courseDeg = getValidCourseDeg(fix);
  const intervalSec = fix.offsetSec - previous.offsetSec;
  if (previousCourseDeg === null || courseDeg === null) return null;
  if (intervalSec <= 0 || intervalSec > MAX_TURN_INTERVAL_SEC) return null;
  return normalizeAngleDeg(previousCourseDeg - courseDeg) / intervalSec;
}

export function computeTurnTotals(
  points: readonly TrackPoint[],
  gaitSegments: readonly GaitSegment[],
): Pick<SessionTotals, 'leftTurnSec' | 'rightTurnSec'> {
  let leftTurnSec = 0;
  let rightTurnSec = 0;
  points.forEach(({ offsetSec, turnRateDegPerSec }, index) => {
    if (turnRateDegPerSec === null || findRangeAt(gaitSegments, offsetSec)?.gait === 'halt') return;
    const intervalSec = offsetSec - (points[index - 1]?.offsetSec ?? offsetSec);
    if (intervalSec <= 0 || intervalSec > MAX_TURN_INTERVAL_SEC) return;
    if (turnRateDegPerSec > MIN_TURN_RATE_DEG_PER_SEC) leftTurnSec += intervalSec;
    if (turnRateDegPerSec < -MIN_TURN_RATE_DEG_PER_SEC) rightTurnSec += intervalSec;
  });
  return { leftTurnSec: Math.round(leftTurnSec), rightTurnSec: Math.round(rightTurnSec) };
}
