import type { Gait, GaitSegment } from '../../sessions/gait';

export const MIN_GAIT_RUN_SEC = 3;

/** Joins classified seconds into segments. A run under 3 seconds merges into its neighbor. */
export class GaitSegmentBuilder {
  private runGait: Gait | null = null;
  private runStartOffsetSec = 0;
  /** False while the last segment follows a gap and contains no run of 3 seconds. */
  private isLastGaitConfirmed = true;

  /** Only the last element of `segments` is ever replaced; the others are final. */
  constructor(readonly segments: GaitSegment[] = []) {}

  addSecond(startOffsetSec: number, gait: Gait): void {
    const endOffsetSec = startOffsetSec + 1;
    const lastIndex = this.segments.length - 1;
    const last = this.segments[lastIndex];
    if (last && startOffsetSec < last.endOffsetSec) return;
    const isAfterGap = last?.endOffsetSec !== startOffsetSec;
    if (isAfterGap || gait !== this.runGait) {
      this.runGait = gait;
      this.runStartOffsetSec = startOffsetSec;
    }
    if (isAfterGap) {
      this.segments.push({ startOffsetSec, endOffsetSec, gait });
      this.isLastGaitConfirmed = false;
    } else if (endOffsetSec - this.runStartOffsetSec < MIN_GAIT_RUN_SEC) {
      this.segments[lastIndex] = { ...last, endOffsetSec };
    } else if (gait === last.gait || !this.isLastGaitConfirmed) {
      this.segments[lastIndex] = { ...last, endOffsetSec, gait };
      this.isLastGaitConfirmed = true;
    } else {
      this.segments[lastIndex] = { ...last, endOffsetSec: this.runStartOffsetSec };
      this.segments.push({ startOffsetSec: this.runStartOffsetSec, endOffsetSec, gait });
    }
  }
}
