import { describe, expect, it } from 'vitest';
import { buildTrackPoints } from '../../test/factories';
import type { Gait } from '../sessions/gait';
import { InactivityDetector } from './InactivityDetector';
import { proposeTrim } from './proposeTrim';

type Stretch = [durationSec: number, gait: Gait | null, speedMps: number | null];

function buildSamples(stretches: Stretch[]) {
  return stretches
    .flatMap(([durationSec, gait, speedMps]) =>
      Array.from({ length: durationSec }, () => ({ gait, speedMps })),
    )
    .map((sample, offsetSec) => ({ ...sample, offsetSec }));
}

function buildRide(stretches: Stretch[]) {
  const samples = buildSamples(stretches);
  return {
    kind: 'ride' as const,
    durationSec: samples.length,
    pauses: [],
    points: buildTrackPoints(samples.length).map((point, index) => ({
      ...point,
      speedMps: samples[index]?.speedMps ?? null,
    })),
    gaitSegments: samples.flatMap(({ offsetSec, gait }) =>
      gait ? [{ startOffsetSec: offsetSec, endOffsetSec: offsetSec + 1, gait }] : [],
    ),
  };
}

const RIDING: Stretch = [1200, 'trot', 3.3];
const DRIVING: Stretch = [600, null, 20];
const LONG_HALT: Stretch = [1000, 'halt', 0];
const SHORT_HALT: Stretch = [60, 'halt', 0];

describe('InactivityDetector', () => {
  it.each<[string, Stretch[], string | undefined]>([
    ['899 s at halt', [[899, 'halt', 0]], undefined],
    ['900 s at halt', [[900, 'halt', 0]], 'halt'],
    ['a long halt with a 10 s movement', [LONG_HALT, [10, 'walk', 1], SHORT_HALT], 'halt'],
    ['riding on after a long halt', [LONG_HALT, [30, 'walk', 1.6]], undefined],
    ['119 s at vehicle speed', [[119, null, 20]], undefined],
    ['120 s at vehicle speed', [[120, null, 20]], 'vehicle'],
    ['a drive with a traffic light', [[60, null, 14], SHORT_HALT, [60, null, 14]], 'vehicle'],
    ['a five-minute gallop', [[300, 'canter', 13]], undefined],
    ['an hour without sensor data', [[3600, null, null]], undefined],
  ])('classifies %s', (_description, stretches, expectedCause) => {
    const detector = new InactivityDetector('ride');
    buildSamples(stretches).forEach((sample) => detector.addSample(sample));
    expect(detector.currentEpisode?.cause).toBe(expectedCause);
  });
});

describe('proposeTrim', () => {
  it.each<[string, Stretch[], [number, number, string]]>([
    ['a long final halt', [RIDING, LONG_HALT], [0, 1200, 'halt']],
    ['the drive home and what follows it', [RIDING, DRIVING, [3000, 'walk', 1]], [0, 1200, 'vehicle']],
    ['the slow start of a drive', [RIDING, SHORT_HALT, [200, null, 8], DRIVING], [0, 1260, 'vehicle']],
    ['a long halt before the drive', [RIDING, LONG_HALT, DRIVING], [0, 1200, 'vehicle']],
    [
      'a long loading and the drive to the ride',
      [[1800, 'walk', 1], DRIVING, RIDING],
      [2400, 3600, 'vehicle'],
    ],
    [
      'a wait and the drive to a ride at walk',
      [[800, 'halt', 0], DRIVING, [700, 'walk', 1.6]],
      [1400, 2100, 'vehicle'],
    ],
    ['a drive to the start of the ride', [SHORT_HALT, DRIVING, RIDING], [660, 1860, 'vehicle']],
  ])('removes %s', (_description, stretches, [startOffsetSec, endOffsetSec, cause]) => {
    expect(proposeTrim(buildRide(stretches))).toEqual({ startOffsetSec, endOffsetSec, cause });
  });

  it.each<[string, Stretch[]]>([
    ['a short final halt', [RIDING, SHORT_HALT]],
    ['a long halt in the middle', [RIDING, LONG_HALT, RIDING]],
    ['nothing but a halt', [LONG_HALT]],
  ])('keeps a ride with %s', (_description, stretches) => {
    expect(proposeTrim(buildRide(stretches))).toBeNull();
  });
});
