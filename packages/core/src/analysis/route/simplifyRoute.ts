import { normalizeAngleDeg, RADIANS_PER_DEGREE, type Position } from '../geodesy';

/** A part of the route that is drawn as one line, and the point that is furthest from that line. */
interface Span {
  startIndex: number;
  endIndex: number;
  furthestIndex: number;
  squaredDeviation: number;
}

function measureSpan(points: readonly Position[], startIndex: number, endIndex: number): Span {
  const span = { startIndex, endIndex, furthestIndex: startIndex, squaredDeviation: 0 };
  const start = points[startIndex];
  const end = points[endIndex];
  if (!start || !end) return span;
  const longitudeScale = Math.cos(start.latitude * RADIANS_PER_DEGREE);
  const endX = normalizeAngleDeg(end.longitude - start.longitude) * longitudeScale;
  const endY = end.latitude - start.latitude;
  const squaredLength = endX * endX + endY * endY;
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const point = points[index] ?? start;
    const x = normalizeAngleDeg(point.longitude - start.longitude) * longitudeScale;
    const y = point.latitude - start.latitude;
    const fraction = squaredLength > 0 ? Math.min(1, Math.max(0, (x * endX + y * endY) / squaredLength)) : 0;
    const squaredDeviation = (x - fraction * endX) ** 2 + (y - fraction * endY) ** 2;
    if (squaredDeviation > span.squaredDeviation) {
      span.squaredDeviation = squaredDeviation;
      span.furthestIndex = index;
    }
  }
  return span;
}

/** Thinning the input to this many points per output point bounds the cost for any route length. */
const MAX_INPUT_POINTS_PER_OUTPUT_POINT = 25;

/** Keeps both ends and the points that matter most to the shape (Douglas-Peucker), in their order. */
export function simplifyRoute<Point extends Position>(
  route: readonly Point[],
  maxPointCount: number,
): Point[] {
  if (route.length <= maxPointCount) return [...route];
  const stride = Math.ceil(route.length / (maxPointCount * MAX_INPUT_POINTS_PER_OUTPUT_POINT));
  const points = route.filter((_, index) => index % stride === 0 || index === route.length - 1);
  const keptIndexes = new Set([0, points.length - 1]);
  const spans = [measureSpan(points, 0, points.length - 1)];
  while (keptIndexes.size < maxPointCount) {
    const worstSpan = spans.reduce((worst, span) =>
      span.squaredDeviation > worst.squaredDeviation ? span : worst,
    );
    if (worstSpan.squaredDeviation === 0) break;
    const { startIndex, furthestIndex, endIndex } = worstSpan;
    keptIndexes.add(furthestIndex);
    spans[spans.indexOf(worstSpan)] = measureSpan(points, startIndex, furthestIndex);
    spans.push(measureSpan(points, furthestIndex, endIndex));
  }
  return points.filter((_, index) => keptIndexes.has(index));
}
