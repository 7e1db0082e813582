import { findRangeAt, hasRangeBetween } from '../analysis/offsetRanges';
import type { Gait, GaitSegment } from '../sessions/gait';
import type { OffsetRange } from '../sessions/offsetRange';
import type { RoutePoint } from '../sessions/trackPoint';
import type { Position } from './mercator';

const MAX_DRAWN_POINT_COUNT = 2500;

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
export function samplePoints<Point>(points: readonly Point[]): Point[] {
  const stride = Math.max(1, Math.ceil((points.length - 1) / (MAX_DRAWN_POINT_COUNT - 1)));
  const samples: Point[] = [];
  for (let index = 0; index < points.length - 1 + stride; index += stride) {
    const point = points[Math.min(index, points.length - 1)];
    if (point) samples.push(point);
  }
  return samples;
}

/** Splits a route into lines of one kind each, through at most MAX_DRAWN_POINT_COUNT of its points. */
export function buildRouteLines({ points, gaitSegments = [], pauses = [], keptRange }: Route): RouteLine[] {
  function getKind(offsetSec: number): RouteLine['kind'] {
    if (keptRange && (offsetSec < keptRange.startOffsetSec || offsetSec >= keptRange.endOffsetSec))
      return 'removed';
    return findRangeAt(gaitSegments, offsetSec)?.gait ?? 'unclassified';
  }

  const lines: RouteLine[] = [];
  let openLine: RouteLine | null = null;
  let previous: { offsetSec: number; position: Position } | null = null;
  for (const { offsetSec, latitude, longitude } of samplePoints(points)) {
    // Longitudes continue past 180 degrees, so that a line across the antimeridian stays short.
    const turnCount: number = previous ? Math.round((previous.position[0] - longitude) / 360) : 0;
    const position: Position = [longitude + turnCount * 360, latitude];
    if (!previous || hasRangeBetween(pauses, previous.offsetSec, offsetSec)) {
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
