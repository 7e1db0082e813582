import type { GaitSegment } from '../../sessions/gait';
import { MAX_SESSION_DURATION_SEC } from '../../sessions/offsetRange';
import type { MotionSample } from '../samples';
import { classifyGait } from './classifyGait';
import { MOTION_SAMPLE_RATE_HZ } from './gaitFeatures';
import { GaitSegmentBuilder } from './GaitSegmentBuilder';
import { MotionWindow, WINDOW_SAMPLE_COUNT } from './MotionWindow';

/** A longer interval between two samples is a gap, and is not interpolated. */
const MAX_SAMPLE_INTERVAL_SEC = 0.5;
const MAX_ACCELERATION_G = 32;
const MIN_WINDOW_SAMPLE_COUNT = MOTION_SAMPLE_RATE_HZ;
/** A window is centered on the second that it classifies, so it starts half a second earlier. */
const WINDOW_MARGIN_SAMPLE_COUNT = (WINDOW_SAMPLE_COUNT - MOTION_SAMPLE_RATE_HZ) / 2;
const MAX_TURN_RATE_AGE_SEC = 3;

function isValidSample(sample: MotionSample): boolean {
  return (
    sample.offsetSec >= 0 &&
    sample.offsetSec <= MAX_SESSION_DURATION_SEC &&
    Math.abs(sample.accelerationXG) <= MAX_ACCELERATION_G &&
    Math.abs(sample.accelerationYG) <= MAX_ACCELERATION_G &&
    Math.abs(sample.accelerationZG) <= MAX_ACCELERATION_G
  );
}

/** Turns motion samples into gait segments and a turn rate: 2-second windows in 1-second steps. */
export class MotionAnalyzer {
  private readonly window = new MotionWindow();
  private readonly builder: GaitSegmentBuilder;
  private previousSample: MotionSample | null = null;
  /** The sample indexes of the current uninterrupted run. The end is exclusive. */
  private runStartIndex = 0;
  private runEndIndex = 0;
  private nextSecond = 0;
  private turnRateDegPerSec: number | null = null;

  constructor(readonly gaitSegments: GaitSegment[] = []) {
    this.builder = new GaitSegmentBuilder(gaitSegments);
  }

  /** Ignores a sample that is invalid or not later than the previous one. */
  addSample(sample: MotionSample): void {
    let previous = this.previousSample;
    if (!isValidSample(sample) || (previous && sample.offsetSec <= previous.offsetSec)) return;
    if (!previous || sample.offsetSec - previous.offsetSec > MAX_SAMPLE_INTERVAL_SEC) {
      this.flushSamples();
      this.runStartIndex = Math.ceil(sample.offsetSec * MOTION_SAMPLE_RATE_HZ);
      this.runEndIndex = this.runStartIndex;
      this.nextSecond = Math.floor(sample.offsetSec);
      previous = sample;
    }
    const intervalSec = sample.offsetSec - previous.offsetSec;
    while (this.runEndIndex / MOTION_SAMPLE_RATE_HZ <= sample.offsetSec) {
      const elapsedSec = this.runEndIndex / MOTION_SAMPLE_RATE_HZ - previous.offsetSec;
      this.window.setSample(
        this.runEndIndex,
        previous,
        sample,
        intervalSec > 0 ? elapsedSec / intervalSec : 0,
      );
      this.runEndIndex += 1;
      if (this.runEndIndex === this.getWindowStartIndex() + WINDOW_SAMPLE_COUNT) this.classifyNextSecond();
    }
    this.previousSample = sample;
  }

  /** Classifies the last seconds of the run from shortened windows. */
  flushSamples(): void {
    while (this.nextSecond * MOTION_SAMPLE_RATE_HZ < this.runEndIndex) this.classifyNextSecond();
    this.previousSample = null;
  }

  /** The latest rate about gravity, positive to the left. Null without recent gyroscope data. */
  getTurnRateDegPerSec(offsetSec: number): number | null {
    return offsetSec - this.nextSecond < MAX_TURN_RATE_AGE_SEC ? this.turnRateDegPerSec : null;
  }

  private getWindowStartIndex(): number {
    return this.nextSecond * MOTION_SAMPLE_RATE_HZ - WINDOW_MARGIN_SAMPLE_COUNT;
  }

  private classifyNextSecond(): void {
    const startIndex = Math.max(this.runStartIndex, this.getWindowStartIndex());
    const measurement =
      this.runEndIndex - startIndex >= MIN_WINDOW_SAMPLE_COUNT
        ? this.window.measureSamples(startIndex, this.runEndIndex)
        : null;
    if (measurement) this.builder.addSecond(this.nextSecond, classifyGait(measurement.verticalSignal));
    this.turnRateDegPerSec = measurement?.turnRateDegPerSec ?? null;
    this.nextSecond += 1;
  }
}

/** The gait segments of samples that arrive all at once, such as a motion backfill. */
export function detectGaitSegments(samples: Iterable<MotionSample>): GaitSegment[] {
  const analyzer = new MotionAnalyzer();
  for (const sample of samples) analyzer.addSample(sample);
  analyzer.flushSamples();
  return analyzer.gaitSegments;
}
