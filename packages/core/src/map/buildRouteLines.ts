import type { Gait, GaitSegment } from '../sessions/gait';
import type { OffsetRange } from '../sessions/offsetRange';
import type { RoutePoint } from '../sessions/trackPoint';
import type { Position } from './mercator';

export const MAX_DRAWN_POINT_COUNT = 2500;

export interface Route {
  points: readonly RoutePoint[];
  gaitSegments?: readonly GaitSegment[];
  /** No line crosses these ranges. */
  pauses?: readonly OffsetRange[];
  /** The range that a trim would keep. */
  keptRange?: OffsetRange;
}

export interface RouteLine {
  /** `unclassified` has no gait, and `removed` is outside the route's keptRange. */
  kind: Gait | 'unclassified' | 'removed';
  positions: Position[];
}

/** Every nth point and the last one. The time taken depends on the result's length only. */
function samplePoints(points: readonly RoutePoint[]): RoutePoint[] {
  const stride = Math.ceil(points.length / (MAX_DRAWN_POINT_COUNT - 1));
  const samples: RoutePoint[] = [];
  for (let index = 0; index < points.length - 1 + stride; index += stride) {
    const point = points[Math.min(index, points.length - 1)];
    if (point) samples.push(point);
  }
  return samples;
}

/** Returns the function that finds the first range that ends after an offset. Offsets must not decrease. */
function createRangeCursor<Range extends OffsetRange>(ranges: readonly Range[]) {
  let index = 0;
  return (offsetSec: number): Range | undefined => {
    while ((ranges[index]?.endOffsetSec ?? Infinity) <= offsetSec) index += 1;
    return ranges[index];
  };
}

/** Splits a route into lines of one kind each, through at most MAX_DRAWN_POINT_COUNT of its points. */
export function buildRouteLines({ points, gaitSegments = [], pauses = [], keptRange }: Route): RouteLine[] {
  const findSegment = createRangeCursor(gaitSegments);
  const findPause = createRangeCursor(pauses);

  function getKind(offsetSec: number): RouteLine['kind'] {
    if (keptRange && (offsetSec < keptRange.startOffsetSec || offsetSec >= keptRange.endOffsetSec))
      return 'removed';
    const segment = findSegment(offsetSec);
    return segment && segment.startOffsetSec <= offsetSec ? segment.gait : 'unclassified';
  }

  const lines: RouteLine[] = [];
  let openLine: RouteLine | null = null;
  let previous: { offsetSec: number; position: Position } | null = null;
  for (const { offsetSec, latitude, longitude } of samplePoints(points)) {
    // Longitudes continue past 180 degrees, so that a line across the antimeridian stays short.
    const turnCount: number = previous ? Math.round((previous.position[0] - longitude) / 360) : 0;
    const position: Position = [longitude + turnCount * 360, latitude];
    if (!previous || (findPause(previous.offsetSec)?.startOffsetSec ?? Infinity) < offsetSec) {
      openLine = null;
    } else {
      const kind = getKind((previous.offsetSec + offsetSec) / 2);
      if (openLine === null || openLine.kind !== kind) {
        openLine = { kind, positions: [previous.position] };
        lines.push(openLine);
      }
      openLine.positions.push(position);
    }
    previous = { offsetSec, position };
  }
  return lines;
}
