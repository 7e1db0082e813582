import { computeDistanceM, RADIANS_PER_DEGREE, type Position } from '../analysis/geodesy';
import { measureRoute } from '../analysis/route/measureRoute';
import { simplifyRoute } from '../analysis/route/simplifyRoute';
import { isUsableFix } from '../analysis/Track';
import { MAX_SESSION_DURATION_SEC } from '../sessions/offsetRange';
import type { Session } from '../sessions/session';
import type { RoutePoint, TrackPoint } from '../sessions/trackPoint';

const PRIVACY_ZONE_RADIUS_M = 800;
/** Just under half the radius, so that a zone always covers the 400 m around its end. */
const MAX_OFFSET_M = 399;
const METERS_PER_DEGREE = 111_195;
const MAX_SHARED_POINT_COUNT = 120;

/** Without the shift, the edges of three rides' zones would locate their common center. */
export interface PrivacyOffset {
  northM: number;
  eastM: number;
}

/** Uniform over a disc. `getRandomFraction` returns a secure random number from 0 to 1. */
export function createPrivacyOffset(getRandomFraction: () => number): PrivacyOffset {
  const distanceM = MAX_OFFSET_M * Math.sqrt(getRandomFraction());
  const bearingRad = 2 * Math.PI * getRandomFraction();
  return { northM: distanceM * Math.cos(bearingRad), eastM: distanceM * Math.sin(bearingRad) };
}

function shiftPosition({ latitude, longitude }: Position, { northM, eastM }: PrivacyOffset): Position {
  return {
    latitude: latitude + northM / METERS_PER_DEGREE,
    longitude: longitude + eastM / (METERS_PER_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE)),
  };
}

function listEnds(route: readonly Position[]): Position[] {
  return [...route.slice(0, 1), ...route.slice(-1)];
}

/** The trimmed route as separate lines, without any point in the privacy zone of an original or a trimmed end. */
export function hideRouteEnds(
  points: readonly TrackPoint[],
  session: Pick<Session, 'trimStartOffsetSec' | 'trimEndOffsetSec'>,
  offset: PrivacyOffset,
): RoutePoint[][] {
  const measureRange = (startOffsetSec: number, endOffsetSec: number) =>
    measureRoute({
      kind: 'ride',
      points,
      gaitSegments: [],
      pauses: [],
      range: { startOffsetSec, endOffsetSec },
    });
  const route = measureRange(session.trimStartOffsetSec, session.trimEndOffsetSec);
  // The first fix can be stale, and the measured route can skip a true one, so the ends of both are hidden.
  const zoneCenters = [points.filter(isUsableFix), measureRange(0, MAX_SESSION_DURATION_SEC), route]
    .flatMap(listEnds)
    .map((end) => shiftPosition(end, offset));

  const lines: RoutePoint[][] = [];
  let isLineOpen = false;
  for (const { offsetSec, latitude, longitude, isSectionStart } of route) {
    const point = { offsetSec, latitude, longitude };
    const isVisible = zoneCenters.every((center) => computeDistanceM(center, point) > PRIVACY_ZONE_RADIUS_M);
    if (isVisible && (isSectionStart || !isLineOpen)) lines.push([]);
    if (isVisible) lines.at(-1)?.push(point);
    isLineOpen = isVisible;
  }

  const visiblePointCount = lines.reduce((count, line) => count + line.length, 0);
  return lines.flatMap((line) => {
    const maxPointCount = Math.floor((MAX_SHARED_POINT_COUNT * line.length) / visiblePointCount);
    return line.length > 1 && maxPointCount > 1 ? [simplifyRoute(line, maxPointCount)] : [];
  });
}
