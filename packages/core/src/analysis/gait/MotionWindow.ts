import { RADIANS_PER_DEGREE } from '../geodesy';
import type { MotionSample } from '../samples';
import { MOTION_SAMPLE_RATE_HZ } from './gaitFeatures';

export const WINDOW_SAMPLE_COUNT = 2 * MOTION_SAMPLE_RATE_HZ;

/** A ring buffer of three-axis values, addressed by sample index. */
class VectorBuffer {
  private readonly x = new Float64Array(WINDOW_SAMPLE_COUNT);
  private readonly y = new Float64Array(WINDOW_SAMPLE_COUNT);
  private readonly z = new Float64Array(WINDOW_SAMPLE_COUNT);

  setVector(sampleIndex: number, x: number, y: number, z: number): void {
    const slot = sampleIndex % WINDOW_SAMPLE_COUNT;
    this.x[slot] = x;
    this.y[slot] = y;
    this.z[slot] = z;
  }

  computeMean(startIndex: number, endIndex: number): Vector {
    const sum = { x: 0, y: 0, z: 0 };
    for (let sampleIndex = startIndex; sampleIndex < endIndex; sampleIndex += 1) {
      const slot = sampleIndex % WINDOW_SAMPLE_COUNT;
      sum.x += this.x[slot] ?? 0;
      sum.y += this.y[slot] ?? 0;
      sum.z += this.z[slot] ?? 0;
    }
    const sampleCount = endIndex - startIndex;
    return { x: sum.x / sampleCount, y: sum.y / sampleCount, z: sum.z / sampleCount };
  }

  computeDotProduct(sampleIndex: number, { x, y, z }: Vector): number {
    const slot = sampleIndex % WINDOW_SAMPLE_COUNT;
    return (this.x[slot] ?? 0) * x + (this.y[slot] ?? 0) * y + (this.z[slot] ?? 0) * z;
  }
}

interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface WindowMeasurement {
  /** Acceleration along gravity in g, with its mean removed. Valid until the next measurement. */
  verticalSignal: Float64Array;
  /** Positive to the left. Null without gyroscope data. */
  turnRateDegPerSec: number | null;
}

/** A mean acceleration below this is not gravity: the sensor reports nothing. */
const MIN_GRAVITY_G = 0.2;

/** Hann weights for a full window. They keep the swing of each stride out of the turn rate. */
const TURN_RATE_WEIGHTS = Float64Array.from(
  { length: WINDOW_SAMPLE_COUNT },
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / WINDOW_SAMPLE_COUNT) ** 2 / (WINDOW_SAMPLE_COUNT / 2),
);

function interpolateValue(start: number | null, end: number | null, fraction: number): number {
  return start === null || end === null ? NaN : start + (end - start) * fraction;
}

/** The latest two seconds of motion at an even 50 Hz. Sample index n is at n / 50 seconds. */
export class MotionWindow {
  private readonly acceleration = new VectorBuffer();
  private readonly rotation = new VectorBuffer();
  private readonly verticalSignal = new Float64Array(WINDOW_SAMPLE_COUNT);

  /** Stores the value at `fraction` of the way from `start` to `end`. */
  setSample(sampleIndex: number, start: MotionSample, end: MotionSample, fraction: number): void {
    this.acceleration.setVector(
      sampleIndex,
      interpolateValue(start.accelerationXG, end.accelerationXG, fraction),
      interpolateValue(start.accelerationYG, end.accelerationYG, fraction),
      interpolateValue(start.accelerationZG, end.accelerationZG, fraction),
    );
    this.rotation.setVector(
      sampleIndex,
      interpolateValue(start.rotationXRadPerSec, end.rotationXRadPerSec, fraction),
      interpolateValue(start.rotationYRadPerSec, end.rotationYRadPerSec, fraction),
      interpolateValue(start.rotationZRadPerSec, end.rotationZRadPerSec, fraction),
    );
  }

  /** Projects the samples onto their mean acceleration, so that the phone's orientation has no effect. */
  measureSamples(startIndex: number, endIndex: number): WindowMeasurement | null {
    const gravity = this.acceleration.computeMean(startIndex, endIndex);
    const gravityG = Math.hypot(gravity.x, gravity.y, gravity.z);
    if (gravityG < MIN_GRAVITY_G) return null;
    const down = { x: gravity.x / gravityG, y: gravity.y / gravityG, z: gravity.z / gravityG };
    const sampleCount = endIndex - startIndex;
    let clockwiseRadPerSec = 0;
    for (let index = 0; index < sampleCount; index += 1) {
      this.verticalSignal[index] = this.acceleration.computeDotProduct(startIndex + index, down) - gravityG;
      clockwiseRadPerSec +=
        this.rotation.computeDotProduct(startIndex + index, down) * (TURN_RATE_WEIGHTS[index] ?? 0);
    }
    const hasTurnRate = sampleCount === WINDOW_SAMPLE_COUNT && Number.isFinite(clockwiseRadPerSec);
    return {
      verticalSignal: this.verticalSignal.subarray(0, sampleCount),
      turnRateDegPerSec: hasTurnRate ? -clockwiseRadPerSec / RADIANS_PER_DEGREE : null,
    };
  }
}
