import { GAITS, type Gait } from '../sessions/gait';
import { findRangeAt, intersectRanges, subtractRanges, sumDurationSec } from './offsetRanges';
import { listRouteSteps, measureRoute } from './route/measureRoute';
import { computeHeartRateTotals } from './totals/heartRate';
import { listActivePoints, type Track } from './Track';

export interface GaitStatistics {
  gait: Gait;
  durationSec: number;
  distanceM: number;
  /** Over the time with a route. Null at halt and without a route. */
  averageSpeedMps: number | null;
  averageHeartRateBpm: number | null;
  maxHeartRateBpm: number | null;
}

/** One entry for each gait that occurs within the track's range, from halt to canter. */
export function computeGaitStatistics(track: Track): GaitStatistics[] {
  const activeSegments = intersectRanges(track.gaitSegments, subtractRanges([track.range], track.pauses));
  const points = listActivePoints(track);
  const steps = listRouteSteps(measureRoute(track));
  return GAITS.map((gait) => {
    const segments = activeSegments.filter((segment) => segment.gait === gait);
    const gaitSteps = gait === 'halt' ? [] : intersectRanges(steps, segments);
    const distanceM = gaitSteps.reduce((sum, step) => sum + step.speedMps * sumDurationSec([step]), 0);
    return {
      gait,
      durationSec: sumDurationSec(segments),
      distanceM,
      averageSpeedMps: gaitSteps.length > 0 ? distanceM / sumDurationSec(gaitSteps) : null,
      ...computeHeartRateTotals(points.filter((point) => findRangeAt(segments, point.offsetSec))),
    };
  }).filter((statistics) => statistics.durationSec > 0);
}
