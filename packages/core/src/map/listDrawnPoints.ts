import { measureRoute } from '../analysis/route/measureRoute';
import { listActivePoints, type Track } from '../analysis/Track';
import type { RoutePoint } from '../sessions/trackPoint';
import { samplePoints } from './buildRouteLines';

/** The route within the track's range, without rejected fixes. Only a bounded sample of it is filtered. */
export function listDrawnPoints(track: Track): RoutePoint[] {
  return measureRoute({ ...track, points: samplePoints(listActivePoints(track)) });
}
