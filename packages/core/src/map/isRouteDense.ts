import type { RouteLine } from './buildRouteLines';
import { projectPosition } from './mercator';

/** A loop is about 2.5 times as long as its bounding box's diagonal, and an hour in an arena 100 times. */
const MIN_DENSE_LENGTH_RATIO = 12;

/** True when a route crosses the same ground so often that lines of full width would hide each other. */
export function isRouteDense(lines: readonly RouteLine[]): boolean {
  const points = lines.flatMap(({ positions }) => positions.map(projectPosition));
  const length = points.reduce((sum, point, index) => {
    const previous = points[index - 1] ?? point;
    return sum + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);
  const getExtent = (values: number[]) => Math.max(...values) - Math.min(...values);
  const diagonal = Math.hypot(getExtent(points.map(({ x }) => x)), getExtent(points.map(({ y }) => y)));
  return length > MIN_DENSE_LENGTH_RATIO * diagonal;
}
