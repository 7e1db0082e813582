import { simplifyRoute } from '@ride/core/analysis/route/simplifyRoute';
import { MAX_SHARED_ROUTE_POINT_COUNT, type LocationShareUpdate } from '@ride/core/api/locationShareRoutes';
import type { UnitSystem } from '@ride/core/formatting/units';
import type { Recorder } from '../recording/Recorder';

/** Null for a recovered recording that has no new fix yet, so that the page keeps its last position. */
export function buildLocationShareUpdate(
  recorder: Recorder,
  unitSystem: UnitSystem,
): LocationShareUpdate | null {
  const { analyzer, positionTracker, setup, state } = recorder;
  if (state.status === 'finished') return { status: 'resumable' };
  const position = positionTracker.getPosition(analyzer.offsetSec);
  if (!position && analyzer.routePoints.length > 0) return null;
  const { elapsedSec, distanceM } = analyzer.getLiveFigures();
  const routePoints = simplifyRoute(analyzer.routePoints, MAX_SHARED_ROUTE_POINT_COUNT);
  return {
    status: 'live',
    snapshot: {
      kind: setup.kind,
      timeZone: setup.timeZone,
      unitSystem,
      isPaused: state.status === 'paused',
      elapsedSec,
      distanceM,
      route: routePoints.map(({ latitude, longitude }) => ({ latitude, longitude })),
      position,
    },
  };
}
