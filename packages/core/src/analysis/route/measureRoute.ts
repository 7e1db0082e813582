import type { OffsetRange } from '../../sessions/offsetRange';
import { isUsableFix, listActivePoints, type Track } from '../Track';
import { RouteFilter, type MeasuredRoutePoint } from './RouteFilter';

/** The straight line between two consecutive route points of one section. */
export interface RouteStep extends OffsetRange {
  startDistanceM: number;
  distanceM: number;
  speedMps: number;
}

/** The fixes that count toward the distance, within the track's range. */
export function measureRoute(track: Track): MeasuredRoutePoint[] {
  const route: MeasuredRoutePoint[] = [];
  const filter = new RouteFilter(track);
  for (const point of listActivePoints(track)) if (isUsableFix(point)) filter.addFix(point, route);
  filter.closeSection(route);
  return route;
}

export function listRouteSteps(route: readonly MeasuredRoutePoint[]): RouteStep[] {
  const steps: RouteStep[] = [];
  route.forEach((end, index) => {
    const start = route[index - 1];
    if (!start || end.isSectionStart || end.offsetSec <= start.offsetSec) return;
    const distanceM = end.distanceM - start.distanceM;
    steps.push({
      startOffsetSec: start.offsetSec,
      endOffsetSec: end.offsetSec,
      startDistanceM: start.distanceM,
      distanceM,
      speedMps: distanceM / (end.offsetSec - start.offsetSec),
    });
  });
  return steps;
}
