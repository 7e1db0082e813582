import type { Gait, GaitSegment } from '../../sessions/gait';
import { subtractRanges } from '../offsetRanges';

export interface Transition {
  offsetSec: number;
  fromGait: Gait;
  toGait: Gait;
}

/** Joins neighbors that touch and have the same gait, as they do after a correction. */
export function mergeGaitSegments(segments: readonly GaitSegment[]): GaitSegment[] {
  const merged: GaitSegment[] = [];
  for (const segment of segments) {
    const last = merged.at(-1);
    if (last?.gait === segment.gait && last.endOffsetSec === segment.startOffsetSec)
      last.endOffsetSec = segment.endOffsetSec;
    else merged.push({ ...segment });
  }
  return merged;
}

/** Adds `lateSegments` only where `segments` has a gap, so that it overrides no correction. */
export function fillGaitGaps(
  segments: readonly GaitSegment[],
  lateSegments: readonly GaitSegment[],
): GaitSegment[] {
  return mergeGaitSegments(
    [...segments, ...subtractRanges(lateSegments, segments)].sort(
      (first, second) => first.startOffsetSec - second.startOffsetSec,
    ),
  );
}

/** Every gait change, except out of the initial halt, into the final halt, and across a pause or a gap. */
export function listTransitions(segments: readonly GaitSegment[]): Transition[] {
  // A pause or a gap can split the initial and the final halt into several segments.
  const movingSegments = segments.filter((segment) => segment.gait !== 'halt');
  return segments.flatMap((segment, index) => {
    const previous = segments[index - 1];
    if (previous?.endOffsetSec !== segment.startOffsetSec || previous.gait === segment.gait) return [];
    const isMounting = segment === movingSegments[0];
    const isDismounting = previous === movingSegments.at(-1);
    if (isMounting || isDismounting) return [];
    return [{ offsetSec: segment.startOffsetSec, fromGait: previous.gait, toGait: segment.gait }];
  });
}
