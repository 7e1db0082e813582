import type { OffsetRange } from '../sessions/offsetRange';
import { findFirstIndex } from './findFirstIndex';

// Every list of ranges in this module is ordered and has no overlaps.

export function sumDurationSec(ranges: readonly OffsetRange[]): number {
  return ranges.reduce((sum, range) => sum + range.endOffsetSec - range.startOffsetSec, 0);
}

/** The parts of `ranges` that are outside `removedRanges`. Each part keeps its range's other fields. */
export function subtractRanges<Range extends OffsetRange>(
  ranges: readonly Range[],
  removedRanges: readonly OffsetRange[],
): Range[] {
  const parts: Range[] = [];
  let removedIndex = 0;
  for (const range of ranges) {
    let startOffsetSec = range.startOffsetSec;
    let removed = removedRanges[removedIndex];
    while (removed && removed.startOffsetSec < range.endOffsetSec) {
      if (removed.startOffsetSec > startOffsetSec)
        parts.push({ ...range, startOffsetSec, endOffsetSec: removed.startOffsetSec });
      startOffsetSec = Math.max(startOffsetSec, removed.endOffsetSec);
      if (removed.endOffsetSec > range.endOffsetSec) break;
      removedIndex += 1;
      removed = removedRanges[removedIndex];
    }
    if (startOffsetSec < range.endOffsetSec) parts.push({ ...range, startOffsetSec });
  }
  return parts;
}

/** The parts of `ranges` that are inside `keptRanges`. Each part keeps its range's other fields. */
export function intersectRanges<Range extends OffsetRange>(
  ranges: readonly Range[],
  keptRanges: readonly OffsetRange[],
): Range[] {
  const allTime = { startOffsetSec: -Infinity, endOffsetSec: Infinity };
  return subtractRanges(ranges, subtractRanges([allTime], keptRanges));
}

/** Appends a range, or extends the last one when the two touch or overlap. */
export function appendRange(ranges: OffsetRange[], startOffsetSec: number, endOffsetSec: number): void {
  const lastRange = ranges.at(-1);
  if (lastRange && startOffsetSec <= lastRange.endOffsetSec) lastRange.endOffsetSec = endOffsetSec;
  else ranges.push({ startOffsetSec, endOffsetSec });
}

/** The index of the first range that ends after `offsetSec`, or `ranges.length`. Binary search. */
export function findNextRangeIndex(ranges: readonly OffsetRange[], offsetSec: number): number {
  return findFirstIndex(ranges, (range) => range.endOffsetSec > offsetSec);
}

export function findRangeAt<Range extends OffsetRange>(
  ranges: readonly Range[],
  offsetSec: number,
): Range | undefined {
  const range = ranges[findNextRangeIndex(ranges, offsetSec)];
  return range && range.startOffsetSec <= offsetSec ? range : undefined;
}

/** Both bounds are exclusive: a range that only touches the interval does not count. */
export function hasRangeBetween(
  ranges: readonly OffsetRange[],
  startOffsetSec: number,
  endOffsetSec: number,
): boolean {
  // A recording asks this for every sample, nearly always about a time after its last pause.
  if (startOffsetSec >= (ranges.at(-1)?.endOffsetSec ?? -Infinity)) return false;
  const range = ranges[findNextRangeIndex(ranges, startOffsetSec)];
  return range !== undefined && range.startOffsetSec < endOffsetSec;
}

/** The ranges that share time with `range`, uncut. Binary search. */
export function listOverlappingRanges<Range extends OffsetRange>(
  ranges: readonly Range[],
  range: OffsetRange,
): Range[] {
  return ranges.slice(
    findNextRangeIndex(ranges, range.startOffsetSec),
    findFirstIndex(ranges, ({ startOffsetSec }) => startOffsetSec >= range.endOffsetSec),
  );
}

/** The time that two ranges share. */
export function computeOverlapSec(first: OffsetRange, second: OffsetRange): number {
  const startOffsetSec = Math.max(first.startOffsetSec, second.startOffsetSec);
  return Math.max(0, Math.min(first.endOffsetSec, second.endOffsetSec) - startOffsetSec);
}
