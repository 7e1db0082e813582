import type { GaitSegment } from '../../sessions/gait';
import type { OffsetRange } from '../../sessions/offsetRange';
import type { RoutePoint, TrackPoint } from '../../sessions/trackPoint';
import { computeDistanceM } from '../geodesy';
import { appendRange, findRangeAt, subtractRanges } from '../offsetRanges';
import { measureRoute } from '../route/measureRoute';
import { isUsableFix, type UsableFix } from '../Track';
import { GaitSegmentBuilder, MIN_GAIT_RUN_SEC } from './GaitSegmentBuilder';

const MAX_WALK_SPEED_MPS = 1.8;
export const MIN_WALK_SPEED_DURATION_SEC = 10;
const MAX_ACCURATE_FIX_ACCURACY_M = 10;
const MAX_FIX_INTERVAL_SEC = 3;
const MAX_HALT_DISPLACEMENT_M = 30;
const HALT_DISPLACEMENT_WINDOW_SEC = 30;

export function isAtWalkSpeed({ horizontalAccuracyM, speedMps }: TrackPoint): boolean {
  return (
    (horizontalAccuracyM ?? Infinity) <= MAX_ACCURATE_FIX_ACCURACY_M &&
    (speedMps ?? Infinity) < MAX_WALK_SPEED_MPS
  );
}

function listWalkSpeedRanges(fixes: readonly UsableFix[]): OffsetRange[] {
  const ranges: OffsetRange[] = [];
  fixes.forEach((fix, index) => {
    const previous = fixes[index - 1];
    if (!previous || fix.offsetSec - previous.offsetSec > MAX_FIX_INTERVAL_SEC) return;
    if (isAtWalkSpeed(previous) && isAtWalkSpeed(fix))
      appendRange(ranges, Math.floor(previous.offsetSec), Math.ceil(fix.offsetSec));
  });
  return ranges.filter((range) => range.endOffsetSec - range.startOffsetSec >= MIN_WALK_SPEED_DURATION_SEC);
}

/** The times at which the position moves although the motion sensor is at rest. */
function listDisplacedHaltRanges(
  segments: readonly GaitSegment[],
  points: readonly TrackPoint[],
): OffsetRange[] {
  const range = { startOffsetSec: 0, endOffsetSec: Infinity };
  const route = measureRoute({ kind: 'ride', points, gaitSegments: [], pauses: [], range });
  const ranges: OffsetRange[] = [];
  let halt: GaitSegment | undefined;
  let recentFixes: RoutePoint[] = [];
  for (const fix of route) {
    const segment = findRangeAt(segments, fix.offsetSec);
    if (segment?.gait !== 'halt') continue;
    if (segment !== halt || fix.isSectionStart) recentFixes = [];
    halt = segment;
    recentFixes.push(fix);
    while (fix.offsetSec - (recentFixes[0] ?? fix).offsetSec > HALT_DISPLACEMENT_WINDOW_SEC)
      recentFixes.shift();
    const oldestFix = recentFixes[0] ?? fix;
    if (computeDistanceM(oldestFix, fix) <= MAX_HALT_DISPLACEMENT_M) continue;
    // Route points can be seconds apart. The margin leaves no short remainder of the halt.
    appendRange(
      ranges,
      Math.max(segment.startOffsetSec, Math.floor(oldestFix.offsetSec) - MIN_GAIT_RUN_SEC),
      Math.min(segment.endOffsetSec, Math.ceil(fix.offsetSec) + MIN_GAIT_RUN_SEC),
    );
  }
  return ranges;
}

/**
 * Checks detected segments against the positions. Trot or canter at a sustained walking speed is a
 * rider on foot, and becomes walk. A halt that covers ground is a phone left behind, and becomes a gap.
 * Do not apply it to segments that the rider has corrected.
 */
export function reconcileGaitSegments(
  detectedSegments: readonly GaitSegment[],
  points: readonly TrackPoint[],
): GaitSegment[] {
  const walkSpeedRanges = listWalkSpeedRanges(points.filter(isUsableFix));
  const builder = new GaitSegmentBuilder();
  for (const segment of subtractRanges(detectedSegments, listDisplacedHaltRanges(detectedSegments, points))) {
    for (let offsetSec = segment.startOffsetSec; offsetSec < segment.endOffsetSec; offsetSec += 1) {
      const isLimitedToWalk = segment.gait !== 'halt' && findRangeAt(walkSpeedRanges, offsetSec);
      builder.addSecond(offsetSec, isLimitedToWalk ? 'walk' : segment.gait);
    }
  }
  return builder.segments;
}
