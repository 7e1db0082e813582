import type { SessionKind } from '../../sessions/session';
import { computeDistanceM } from '../geodesy';
import type { MeasuredRoutePoint } from '../route/RouteFilter';
import { getMaxPlausibleSpeedMps, type UsableFix } from '../Track';

const MEDIAN_SAMPLE_COUNT = 5;
const DISPLACEMENT_WINDOW_SEC = 5;

function computeMaxMedian(speedsMps: readonly number[]): number {
  let maxMedian = 0;
  for (let endIndex = MEDIAN_SAMPLE_COUNT; endIndex <= speedsMps.length; endIndex += 1) {
    const window = speedsMps.slice(endIndex - MEDIAN_SAMPLE_COUNT, endIndex).sort((a, b) => a - b);
    maxMedian = Math.max(maxMedian, window[Math.floor(MEDIAN_SAMPLE_COUNT / 2)] ?? 0);
  }
  return maxMedian;
}

function computeMaxDisplacementSpeedMps(route: readonly MeasuredRoutePoint[]): number | null {
  let maxSpeedMps: number | null = null;
  let startIndex = 0;
  for (const [endIndex, end] of route.entries()) {
    if (end.isSectionStart) startIndex = endIndex;
    while (end.offsetSec - (route[startIndex + 1] ?? end).offsetSec >= DISPLACEMENT_WINDOW_SEC)
      startIndex += 1;
    const start = route[startIndex] ?? end;
    const durationSec = end.offsetSec - start.offsetSec;
    if (durationSec >= DISPLACEMENT_WINDOW_SEC)
      maxSpeedMps = Math.max(maxSpeedMps ?? 0, computeDistanceM(start, end) / durationSec);
  }
  return maxSpeedMps;
}

/** The highest 5-sample median of the reported speed, else the highest displacement over 5 seconds. */
export function computeMaxSpeedMps(
  kind: SessionKind,
  fixes: readonly UsableFix[],
  route: readonly MeasuredRoutePoint[],
): number | null {
  const reportedSpeedsMps = fixes
    .map((fix) => fix.speedMps ?? -1)
    .filter((speedMps) => speedMps >= 0 && speedMps <= getMaxPlausibleSpeedMps(kind));
  // Some devices write a constant speed of 0, or report it for only a few fixes.
  const maxMedianMps = reportedSpeedsMps.length >= fixes.length / 2 ? computeMaxMedian(reportedSpeedsMps) : 0;
  return maxMedianMps > 0 ? maxMedianMps : computeMaxDisplacementSpeedMps(route);
}
