import type { OffsetRange } from './offsetRange';

export const MIN_TRIMMED_DURATION_SEC = 10;

export type TrimEdge = keyof OffsetRange;

/** Moves one edge to a whole second within `bounds`, keeping at least MIN_TRIMMED_DURATION_SEC. */
export function moveTrimEdge(
  range: OffsetRange,
  edge: TrimEdge,
  offsetSec: number,
  bounds: OffsetRange,
): OffsetRange {
  const wholeSec = Math.round(offsetSec);
  if (edge === 'startOffsetSec') {
    const latestSec = range.endOffsetSec - MIN_TRIMMED_DURATION_SEC;
    return { ...range, startOffsetSec: Math.max(bounds.startOffsetSec, Math.min(wholeSec, latestSec)) };
  }
  const earliestSec = range.startOffsetSec + MIN_TRIMMED_DURATION_SEC;
  return { ...range, endOffsetSec: Math.min(bounds.endOffsetSec, Math.max(wholeSec, earliestSec)) };
}
