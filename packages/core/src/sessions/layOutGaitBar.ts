import type { Gait, GaitSegment } from './gait';
import type { OffsetRange } from './offsetRange';

export interface GaitBarBlock {
  /** Null for a pause or a gap in the motion data. */
  gait: Gait | null;
  startFraction: number;
  widthFraction: number;
}

/** Samples the gait at the middle of each column and joins equal neighbors: at most `columnCount` blocks. */
export function layOutGaitBar(
  segments: readonly GaitSegment[],
  range: OffsetRange,
  columnCount: number,
): GaitBarBlock[] {
  const columnSec = (range.endOffsetSec - range.startOffsetSec) / columnCount;
  const blocks: GaitBarBlock[] = [];
  let segmentIndex = 0;
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
    const offsetSec = range.startOffsetSec + (columnIndex + 0.5) * columnSec;
    while ((segments[segmentIndex]?.endOffsetSec ?? Infinity) <= offsetSec) segmentIndex += 1;
    const segment = segments[segmentIndex];
    const gait = segment && segment.startOffsetSec <= offsetSec ? segment.gait : null;
    const lastBlock = blocks.at(-1);
    if (lastBlock?.gait === gait)
      lastBlock.widthFraction = (columnIndex + 1) / columnCount - lastBlock.startFraction;
    else blocks.push({ gait, startFraction: columnIndex / columnCount, widthFraction: 1 / columnCount });
  }
  return blocks;
}
