import type { OffsetRange } from '../sessions/offsetRange';
import { intersectRanges, listOverlappingRanges, sumDurationSec } from './offsetRanges';
import { listRouteSteps, measureRoute } from './route/measureRoute';
import { listMovingRanges } from './totals/movingTime';
import type { Track } from './Track';

export interface Split extends OffsetRange {
  /** Less than the split distance for the last split only. */
  distanceM: number;
  movingSec: number;
  /** Over the moving time. Null when there is none. */
  averageSpeedMps: number | null;
}

/** A shorter remainder is not listed. */
const MIN_LAST_SPLIT_DISTANCE_M = 10;

export function computeSplits(track: Track, splitDistanceM: number): Split[] {
  const route = measureRoute(track);
  const steps = listRouteSteps(route);
  const movingRanges = listMovingRanges(track, steps);
  const splits: Split[] = [];

  function appendSplit(endOffsetSec: number, distanceM: number): void {
    const range = { startOffsetSec: splits.at(-1)?.endOffsetSec ?? track.range.startOffsetSec, endOffsetSec };
    const movingSec = sumDurationSec(intersectRanges([range], listOverlappingRanges(movingRanges, range)));
    splits.push({
      ...range,
      distanceM,
      movingSec,
      averageSpeedMps: movingSec > 0 ? distanceM / movingSec : null,
    });
  }

  for (const step of steps) {
    while ((splits.length + 1) * splitDistanceM <= step.startDistanceM + step.distanceM) {
      const remainingM = (splits.length + 1) * splitDistanceM - step.startDistanceM;
      appendSplit(step.startOffsetSec + remainingM / step.speedMps, splitDistanceM);
    }
  }
  const lastDistanceM = (route.at(-1)?.distanceM ?? 0) - splits.length * splitDistanceM;
  if (lastDistanceM >= MIN_LAST_SPLIT_DISTANCE_M) appendSplit(track.range.endOffsetSec, lastDistanceM);
  return splits;
}
