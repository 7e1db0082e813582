import { appendRange, findRangeAt } from '../analysis/offsetRanges';
import { isUsableFix } from '../analysis/Track';
import type { OffsetRange } from '../sessions/offsetRange';
import type { TrackPoint } from '../sessions/trackPoint';

/** Two devices' positions differ by meters, so alternating between them would add distance. */
const MIN_FIX_SEPARATION_SEC = 3;

const NO_FIX = { latitude: null, longitude: null, horizontalAccuracyM: null, speedMps: null };

/** Adds another device's positions and heart rates to the seconds in which `points` has none. */
export function fillTrackGaps(
  points: readonly TrackPoint[],
  latePoints: readonly TrackPoint[],
): TrackPoint[] {
  const coveredRanges: OffsetRange[] = [];
  for (const { offsetSec } of points.filter(isUsableFix))
    appendRange(coveredRanges, offsetSec - MIN_FIX_SEPARATION_SEC, offsetSec + MIN_FIX_SEPARATION_SEC);
  // Two altimeters differ by meters too, which would count as climb.
  const hasAltitudes = points.some((point) => point.altitudeM !== null);

  const mergedPoints = [...points];
  const indexesBySecond = new Map(points.map((point, index) => [Math.floor(point.offsetSec), index]));
  for (const latePoint of latePoints) {
    const index = indexesBySecond.get(Math.floor(latePoint.offsetSec)) ?? mergedPoints.length;
    const point = mergedPoints[index] ?? { ...latePoint, ...NO_FIX, altitudeM: null };
    const fix =
      isUsableFix(latePoint) && !findRangeAt(coveredRanges, latePoint.offsetSec) ? latePoint : point;
    mergedPoints[index] = {
      ...fix,
      altitudeM: hasAltitudes ? point.altitudeM : latePoint.altitudeM,
      turnRateDegPerSec: point.turnRateDegPerSec ?? latePoint.turnRateDegPerSec,
      heartRateBpm: point.heartRateBpm ?? latePoint.heartRateBpm,
    };
  }
  return mergedPoints.sort((first, second) => first.offsetSec - second.offsetSec);
}
