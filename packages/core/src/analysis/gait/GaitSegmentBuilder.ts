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
    const last = this.segments.at(-1);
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
      this.replaceLastSegment(last.startOffsetSec, endOffsetSec, last.gait);
    } else if (gait === last.gait || !this.isLastGaitConfirmed) {
      this.replaceLastSegment(last.startOffsetSec, endOffsetSec, gait);
      this.isLastGaitConfirmed = true;
    } else {
      this.replaceLastSegment(last.startOffsetSec, this.runStartOffsetSec, last.gait);
      this.segments.push({ startOffsetSec: this.runStartOffsetSec, endOffsetSec, gait });
    }
  }

  private replaceLastSegment(startOffsetSec: number, endOffsetSec: number, gait: Gait): void {
    this.segments[this.segments.length - 1] = { startOffsetSec, endOffsetSec, gait };
  }
}
