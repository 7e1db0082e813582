export const MOTION_SAMPLE_RATE_HZ = 50;

const MIN_PERIOD_SEC = 0.26;
const MAX_PERIOD_SEC = 0.84;
/** A peak is strong when it reaches this fraction of the highest one. */
const STRONG_PEAK_FRACTION = 0.5;
const SMOOTHING_SAMPLE_COUNT = 7;

export interface Bounce {
  periodSec: number;
  /** The autocorrelation at periodSec: 1 for a signal that repeats exactly. */
  regularity: number;
}

// Every `signal` is vertical acceleration in g at MOTION_SAMPLE_RATE_HZ, with its mean removed.

/** The root mean square of the deviation from the signal's own mean. */
export function computeRms(signal: Float64Array): number {
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < signal.length; index += 1) {
    const value = signal[index] ?? 0;
    sum += value;
    squareSum += value * value;
  }
  return Math.sqrt(Math.max(0, squareSum / signal.length - (sum / signal.length) ** 2));
}

/** A centered moving average, which passes the bounce and little above 5 Hz. */
export function smoothSignal(signal: Float64Array): Float64Array {
  const smoothed = new Float64Array(signal.length);
  const marginCount = SMOOTHING_SAMPLE_COUNT >> 1;
  let sum = 0;
  for (let index = 0; index < signal.length + marginCount; index += 1) {
    if (index < signal.length) sum += signal[index] ?? 0;
    if (index >= SMOOTHING_SAMPLE_COUNT) sum -= signal[index - SMOOTHING_SAMPLE_COUNT] ?? 0;
    if (index >= marginCount) smoothed[index - marginCount] = sum / SMOOTHING_SAMPLE_COUNT;
  }
  return smoothed;
}

function computeAutocorrelation(signal: Float64Array, lag: number): number {
  let productSum = 0;
  let squareSum = 0;
  for (let index = lag; index < signal.length; index += 1) {
    const value = signal[index] ?? 0;
    const earlierValue = signal[index - lag] ?? 0;
    productSum += value * earlierValue;
    squareSum += value * value + earlierValue * earlierValue;
  }
  return squareSum > 0 ? (2 * productSum) / squareSum : 0;
}

/** The first strong autocorrelation peak, or null when the signal has no positive peak. */
export function findBounce(signal: Float64Array): Bounce | null {
  const peaks: Bounce[] = [];
  const minLag = Math.round(MIN_PERIOD_SEC * MOTION_SAMPLE_RATE_HZ);
  let previous = computeAutocorrelation(signal, minLag - 1);
  let current = computeAutocorrelation(signal, minLag);
  for (let lag = minLag; lag <= MAX_PERIOD_SEC * MOTION_SAMPLE_RATE_HZ; lag += 1) {
    const next = computeAutocorrelation(signal, lag + 1);
    if (current > 0 && current > previous && current >= next) {
      // The vertex of the parabola through the three values locates the peak between two lags.
      const vertexLag = lag + (previous - next) / (2 * (previous - 2 * current + next));
      peaks.push({ periodSec: vertexLag / MOTION_SAMPLE_RATE_HZ, regularity: current });
    }
    previous = current;
    current = next;
  }
  const maxRegularity = Math.max(...peaks.map((peak) => peak.regularity));
  return peaks.find((peak) => peak.regularity >= STRONG_PEAK_FRACTION * maxRegularity) ?? null;
}

/** The power at one frequency, by the Goertzel algorithm. */
function computePower(signal: Float64Array, frequencyHz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / MOTION_SAMPLE_RATE_HZ);
  let last = 0;
  let beforeLast = 0;
  for (let index = 0; index < signal.length; index += 1) {
    const current = (signal[index] ?? 0) + coefficient * last - beforeLast;
    beforeLast = last;
    last = current;
  }
  return last * last + beforeLast * beforeLast - coefficient * last * beforeLast;
}

/** The combined amplitude at the given multiples of the bounce frequency, relative to the bounce itself. */
export function computeAmplitudeRatio(
  signal: Float64Array,
  periodSec: number,
  frequencyMultiples: readonly number[],
): number {
  const power = frequencyMultiples.reduce(
    (sum, multiple) => sum + computePower(signal, multiple / periodSec),
    0,
  );
  return Math.sqrt(power / computePower(signal, 1 / periodSec));
}
