import type { Gait, GaitSegment } from '../sessions/gait';
import { MAX_ROUTE_PREVIEW_POINT_COUNT, type SessionAnalysis } from '../sessions/sessionAnalysis';
import { listTransitions, mergeGaitSegments } from './gait/gaitSegments';
import { intersectRanges, subtractRanges, sumDurationSec } from './offsetRanges';
import { listRouteSteps, measureRoute } from './route/measureRoute';
import { simplifyRoute } from './route/simplifyRoute';
import { computeClimbM } from './totals/computeClimbM';
import { computeMaxSpeedMps } from './totals/computeMaxSpeedMps';
import { computeHeartRateTotals } from './totals/heartRate';
import { hasWeakGps, listMovingRanges } from './totals/movingTime';
import { computeTurnTotals } from './totals/turning';
import { isUsableFix, listActivePoints, type Track } from './Track';

function computeGaitTotals(segments: readonly GaitSegment[]) {
  const listSegments = (gait: Gait) => segments.filter((segment) => segment.gait === gait);
  const sumGaitSec = (gait: Gait) => Math.round(sumDurationSec(listSegments(gait)));
  return {
    haltSec: sumGaitSec('halt'),
    walkSec: sumGaitSec('walk'),
    trotSec: sumGaitSec('trot'),
    canterSec: sumGaitSec('canter'),
    longestCanterSec: Math.round(
      listSegments('canter').reduce((max, segment) => Math.max(max, sumDurationSec([segment])), 0),
    ),
    transitionCount: listTransitions(segments).length,
  };
}

/** Computes every stored figure of a session. Saving, recovery, corrections and imports all use it. */
export function analyzeTrack(track: Track): SessionAnalysis {
  const { kind, pauses, range } = track;
  const activeRanges = subtractRanges([range], pauses);
  const allSegments = subtractRanges(mergeGaitSegments(track.gaitSegments), pauses);
  const gaitSegments = intersectRanges(allSegments, activeRanges);
  const points = listActivePoints(track);
  const fixes = points.filter(isUsableFix);
  const route = measureRoute(track);
  const movingRanges = listMovingRanges(track, listRouteSteps(route));
  return {
    elapsedSec: Math.round(sumDurationSec(activeRanges)),
    movingSec: Math.round(sumDurationSec(movingRanges)),
    distanceM: route.at(-1)?.distanceM ?? 0,
    climbM: computeClimbM(points, pauses),
    maxSpeedMps: computeMaxSpeedMps(kind, fixes, route),
    hasWeakGps: kind !== 'strength' && hasWeakGps(movingRanges, fixes),
    ...computeTurnTotals(kind === 'ride' ? points : [], track.gaitSegments),
    ...computeGaitTotals(gaitSegments),
    ...computeHeartRateTotals(points),
    trimStartOffsetSec: range.startOffsetSec,
    trimEndOffsetSec: range.endOffsetSec,
    gaitSegments,
    trimmedGaitSegments: subtractRanges(allSegments, [range]),
    routePreview: simplifyRoute(route, MAX_ROUTE_PREVIEW_POINT_COUNT).map(
      ({ offsetSec, latitude, longitude }) => ({ offsetSec, latitude, longitude }),
    ),
  };
}
