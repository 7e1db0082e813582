import type { LocationFix, MotionSample, SensorBatch } from '../src/analysis/samples';
import { SessionAnalyzer } from '../src/analysis/SessionAnalyzer';
import type { SessionKind } from '../src/sessions/session';

/** Vertical acceleration in g as a function of time. */
export type Signal = (offsetSec: number) => number;

export const METERS_PER_LATITUDE_DEGREE = 111_195;

export function createSineSignal(frequencyHz: number, amplitudeG: number): Signal {
  return (offsetSec) => amplitudeG * Math.sin(2 * Math.PI * frequencyHz * offsetSec);
}

export function createThreeBeatSignal(frequencyHz: number): Signal {
  return (offsetSec) => {
    const phase = 2 * Math.PI * frequencyHz * offsetSec;
    return 0.8 * Math.sin(phase) + 0.45 * Math.sin(2 * phase + 0.8) + 0.3 * Math.sin(3 * phase + 1.9);
  };
}

export const GAIT_SIGNALS = {
  halt: createSineSignal(7, 0.01),
  walk: createSineSignal(1.3, 0.25),
  trot: createSineSignal(2.5, 0.8),
  canter: createThreeBeatSignal(1.7),
};

/** 50 Hz samples of a phone that lies face up. */
export function buildMotionSamples(
  signal: Signal,
  startOffsetSec: number,
  endOffsetSec: number,
  getLeftTurnRateRadPerSec?: Signal,
): MotionSample[] {
  return Array.from({ length: Math.round((endOffsetSec - startOffsetSec) * 50) }, (_, index) => {
    const offsetSec = startOffsetSec + index / 50;
    return {
      offsetSec,
      accelerationXG: 0,
      accelerationYG: 0,
      accelerationZG: -1 - signal(offsetSec),
      rotationXRadPerSec: getLeftTurnRateRadPerSec ? 0 : null,
      rotationYRadPerSec: getLeftTurnRateRadPerSec ? 0 : null,
      rotationZRadPerSec: getLeftTurnRateRadPerSec?.(offsetSec) ?? null,
    };
  });
}

/** An accurate fix `northM` north of (50, 8) that reports no speed, course or altitude. */
export function buildFix(
  offsetSec: number,
  northM: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    offsetSec,
    latitude: 50 + northM / METERS_PER_LATITUDE_DEGREE,
    longitude: 8,
    altitudeM: null,
    horizontalAccuracyM: 5,
    speedMps: null,
    courseDeg: null,
    ...overrides,
  };
}

/** One value for each whole second from `startOffsetSec` to `endOffsetSec`, both inclusive. */
export function mapSeconds<Value>(
  startOffsetSec: number,
  endOffsetSec: number,
  getValue: (offsetSec: number) => Value,
): Value[] {
  return Array.from({ length: endOffsetSec - startOffsetSec + 1 }, (_, index) =>
    getValue(startOffsetSec + index),
  );
}

export function buildBatch(endOffsetSec: number, samples: Partial<SensorBatch> = {}): SensorBatch {
  return {
    endOffsetSec,
    motionSamples: [],
    locationFixes: [],
    altitudeSamples: [],
    heartRateSamples: [],
    ...samples,
  };
}

/** Splits a batch at the given ascending offsets. */
export function splitBatch(batch: SensorBatch, splitOffsetsSec: readonly number[]): SensorBatch[] {
  return [...splitOffsetsSec, batch.endOffsetSec].map((endOffsetSec, index) => {
    const isInBatch = ({ offsetSec }: { offsetSec: number }) =>
      offsetSec > (splitOffsetsSec[index - 1] ?? -Infinity) && offsetSec <= endOffsetSec;
    return {
      endOffsetSec,
      motionSamples: batch.motionSamples.filter(isInBatch),
      locationFixes: batch.locationFixes.filter(isInBatch),
      altitudeSamples: batch.altitudeSamples.filter(isInBatch),
      heartRateSamples: batch.heartRateSamples.filter(isInBatch),
    };
  });
}

export function analyzeSamples(
  durationSec: number,
  samples: Partial<SensorBatch>,
  kind: SessionKind = 'ride',
) {
  const analyzer = new SessionAnalyzer(kind);
  analyzer.addBatch(buildBatch(durationSec, samples));
  return analyzer.finish(durationSec).analysis;
}
