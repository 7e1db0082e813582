import type { OffsetRange } from '../../sessions/offsetRange';
import { appendRange, intersectRanges, subtractRanges, sumDurationSec } from '../offsetRanges';
import type { RouteStep } from '../route/measureRoute';
import { MIN_MOVING_SPEED_MPS, type Track, type UsableFix } from '../Track';

/** A longer interval between two fixes of a phone or watch is a signal outage. */
const MAX_FIX_INTERVAL_SEC = 10;

/** Unpaused time, less the halts and, where there is no gait, the steps under 0.5 m/s. */
export function listMovingRanges(track: Track, steps: readonly RouteStep[]): OffsetRange[] {
  const activeRanges = subtractRanges([track.range], track.pauses);
  if (track.kind === 'strength') return activeRanges;
  const halts = track.gaitSegments.filter((segment) => segment.gait === 'halt');
  const slowSteps = steps.filter((step) => step.speedMps < MIN_MOVING_SPEED_MPS);
  return subtractRanges(subtractRanges(activeRanges, halts), subtractRanges(slowSteps, track.gaitSegments));
}

/** True when under half of the moving time has usable fixes. */
export function hasWeakGps(movingRanges: readonly OffsetRange[], fixes: readonly UsableFix[]): boolean {
  const coveredRanges: OffsetRange[] = [];
  fixes.forEach((fix, index) => {
    const previous = fixes[index - 1];
    // A file that states no accuracy can be sparse by design.
    const maxIntervalSec = fix.horizontalAccuracyM === null ? Infinity : MAX_FIX_INTERVAL_SEC;
    if (previous && fix.offsetSec - previous.offsetSec <= maxIntervalSec)
      appendRange(coveredRanges, previous.offsetSec, fix.offsetSec);
  });
  return sumDurationSec(intersectRanges(movingRanges, coveredRanges)) < sumDurationSec(movingRanges) / 2;
}
