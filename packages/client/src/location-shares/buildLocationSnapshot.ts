import { simplifyRoute } from '@ride/core/analysis/route/simplifyRoute';
import { MAX_SHARED_ROUTE_POINT_COUNT, type LocationSnapshot } from '@ride/core/api/locationShareRoutes';
import type { Recorder } from '../recording/Recorder';

/** Null for a recovered recording that has no new fix yet, so that the page keeps its last position. */
export function buildLocationSnapshot(recorder: Recorder): LocationSnapshot | null {
  const { analyzer, positionTracker, setup, state } = recorder;
  const position = positionTracker.getPosition(analyzer.offsetSec);
  if (!position && analyzer.routePoints.length > 0) return null;
  const { elapsedSec, distanceM } = analyzer.getLiveFigures();
  return {
    kind: setup.kind,
    timeZone: setup.timeZone,
    isPaused: state.status === 'paused',
    elapsedSec,
    distanceM,
    route: simplifyRoute(analyzer.routePoints, MAX_SHARED_ROUTE_POINT_COUNT).map(
      ({ latitude, longitude }) => ({
        latitude,
        longitude,
      }),
    ),
    position,
  };
}
