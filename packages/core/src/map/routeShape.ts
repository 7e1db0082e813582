import type { Session } from '../sessions/session';
import { buildRouteLines, type RouteLine } from './buildRouteLines';
import { getWorldLengthM, projectPosition } from './mercator';

/** A loop is about 2.5 times as long as its bounding box's diagonal, and an hour in an arena 100 times. */
const MIN_DENSE_LENGTH_RATIO = 12;
/** The largest outdoor arenas, with the way to their gate. */
const MAX_ARENA_DIAGONAL_M = 200;

/** The lines' length and their bounding box's diagonal, in WorldPoint units. */
function measureLines(lines: readonly RouteLine[]) {
  const points = lines.flatMap(({ positions }) => positions.map(projectPosition));
  const length = points.reduce((sum, point, index) => {
    const previous = points[index - 1] ?? point;
    return sum + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);
  const getExtent = (values: number[]) => Math.max(...values) - Math.min(...values);
  const diagonal = Math.hypot(getExtent(points.map(({ x }) => x)), getExtent(points.map(({ y }) => y)));
  return { length, diagonal };
}

/** True when a route crosses the same ground so often that lines of full width would hide each other. */
export function isRouteDense(lines: readonly RouteLine[]): boolean {
  const { length, diagonal } = measureLines(lines);
  return length > MIN_DENSE_LENGTH_RATIO * diagonal;
}

/** True for many laps of a small area. Its routePreview has too few points for each lap to show their shape. */
export function isArenaRoute(routePreview: Session['routePreview']): boolean {
  const [start] = routePreview;
  if (!start) return false;
  const lines = buildRouteLines({ points: routePreview });
  const diagonalM = measureLines(lines).diagonal * getWorldLengthM(start.latitude);
  return diagonalM <= MAX_ARENA_DIAGONAL_M && isRouteDense(lines);
}
