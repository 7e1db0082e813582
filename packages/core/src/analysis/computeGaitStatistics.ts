import { GAITS, type Gait } from '../sessions/gait';
import type { OffsetRange } from '../sessions/offsetRange';
import type { TrackPoint } from '../sessions/trackPoint';
import { findFirstIndex } from './findFirstIndex';
import {
  computeOverlapSec,
  intersectRanges,
  listOverlappingRanges,
  subtractRanges,
  sumDurationSec,
} from './offsetRanges';
import { listRouteSteps, measureRoute, type RouteStep } from './route/measureRoute';
import { computeHeartRateTotals } from './totals/heartRate';
import type { Track } from './Track';

export interface GaitStatistics {
  gait: Gait;
  durationSec: number;
  distanceM: number;
  /** Over the time with a route. Null at halt and without a route. */
  averageSpeedMps: number | null;
  averageHeartRateBpm: number | null;
  maxHeartRateBpm: number | null;
}

function measureStepsWithin(steps: readonly RouteStep[], ranges: readonly OffsetRange[]) {
  let distanceM = 0;
  let durationSec = 0;
  for (const range of ranges) {
    for (const step of listOverlappingRanges(steps, range)) {
      const overlapSec = computeOverlapSec(step, range);
      distanceM += step.speedMps * overlapSec;
      durationSec += overlapSec;
    }
  }
  return { distanceM, averageSpeedMps: durationSec > 0 ? distanceM / durationSec : null };
}

function listPointsWithin(points: readonly TrackPoint[], ranges: readonly OffsetRange[]): TrackPoint[] {
  const findIndex = (offsetSec: number) => findFirstIndex(points, (point) => point.offsetSec >= offsetSec);
  const selectedPoints: TrackPoint[] = [];
  for (const { startOffsetSec, endOffsetSec } of ranges)
    for (const point of points.slice(findIndex(startOffsetSec), findIndex(endOffsetSec)))
      selectedPoints.push(point);
  return selectedPoints;
}

/** One entry for each gait that occurs within the track's range, from halt to canter. */
export function computeGaitStatistics(track: Track): GaitStatistics[] {
  const activeSegments = intersectRanges(track.gaitSegments, subtractRanges([track.range], track.pauses));
  const steps = listRouteSteps(measureRoute(track));
  return GAITS.map((gait) => {
    const segments = activeSegments.filter((segment) => segment.gait === gait);
    return {
      gait,
      durationSec: sumDurationSec(segments),
      ...measureStepsWithin(gait === 'halt' ? [] : steps, segments),
      ...computeHeartRateTotals(listPointsWithin(track.points, segments)),
    };
  }).filter((statistics) => statistics.durationSec > 0);
}
