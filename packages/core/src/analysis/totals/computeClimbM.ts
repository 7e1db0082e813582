import type { OffsetRange } from '../../sessions/offsetRange';
import type { TrackPoint } from '../../sessions/trackPoint';
import { hasRangeBetween } from '../offsetRanges';
import { isUsableFix } from '../Track';

const SMOOTHING_POINT_COUNT = 5;
const HYSTERESIS_M = 3;
const MAX_VERTICAL_SPEED_MPS = 4;

/** Altitudes relative to the first one, without the steps that are not climb. */
function listContinuousAltitudesM(points: readonly TrackPoint[], pauses: readonly OffsetRange[]): number[] {
  // A barometric altitude has an arbitrary origin until the first usable fix calibrates it.
  const calibrationPoint = points.find((point) => isUsableFix(point) && point.altitudeM !== null);
  const altitudesM: number[] = [];
  let previous: { offsetSec: number; altitudeM: number } | null = null;
  let relativeAltitudeM = 0;
  for (const point of points) {
    const { offsetSec, altitudeM } = point;
    if (altitudeM === null || !Number.isFinite(altitudeM)) continue;
    if (previous && point !== calibrationPoint && !hasRangeBetween(pauses, previous.offsetSec, offsetSec)) {
      const stepM = altitudeM - previous.altitudeM;
      if (Math.abs(stepM) <= MAX_VERTICAL_SPEED_MPS * (offsetSec - previous.offsetSec))
        relativeAltitudeM += stepM;
    }
    altitudesM.push(relativeAltitudeM);
    previous = { offsetSec, altitudeM };
  }
  return altitudesM;
}

function computeMovingAverages(values: readonly number[]): number[] {
  const averages: number[] = [];
  let sum = 0;
  values.forEach((value, index) => {
    sum += value - (values[index - SMOOTHING_POINT_COUNT] ?? 0);
    if (index >= SMOOTHING_POINT_COUNT - 1) averages.push(sum / SMOOTHING_POINT_COUNT);
  });
  return averages;
}

/** Sums each rise from valley to peak after smoothing. A reversal under 3 m is neither. */
export function computeClimbM(points: readonly TrackPoint[], pauses: readonly OffsetRange[]): number {
  let climbM = 0;
  let isAscending = false;
  // The peak while ascending, otherwise the valley.
  let extremeM = Infinity;
  for (const altitudeM of computeMovingAverages(listContinuousAltitudesM(points, pauses))) {
    const riseM = altitudeM - extremeM;
    if (riseM >= (isAscending ? 0 : HYSTERESIS_M)) {
      climbM += riseM;
      isAscending = true;
      extremeM = altitudeM;
    } else if (riseM <= (isAscending ? -HYSTERESIS_M : 0)) {
      isAscending = false;
      extremeM = altitudeM;
    }
  }
  return climbM;
}
