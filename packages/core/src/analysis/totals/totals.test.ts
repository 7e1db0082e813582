import { describe, expect, it } from 'vitest';
import {
  analyzeSamples,
  buildFix,
  buildMotionSamples,
  createSineSignal,
  GAIT_SIGNALS,
  mapSeconds,
  type Signal,
} from '../../../test/sensorSamples';
import type { LocationFix } from '../samples';

/** Fixes at 4 m/s, one for each value. */
function analyzeFixValues(field: keyof LocationFix, values: number[]) {
  const locationFixes = values.map((value, second) => buildFix(second, second * 4, { [field]: value }));
  return analyzeSamples(values.length - 1, { locationFixes });
}

describe('climb', () => {
  const RAMP_M = [
    ...mapSeconds(1, 5, () => 100),
    ...mapSeconds(101, 109, (value) => value),
    ...mapSeconds(1, 5, () => 110),
  ];

  it.each([
    ['a 1 m wave', mapSeconds(0, 600, (second) => 100 + Math.sin((2 * Math.PI * second) / 60)), 0],
    ['a 10 m ramp', RAMP_M, 10],
    ['two hills', [...RAMP_M, ...RAMP_M.toReversed(), ...RAMP_M], 20],
    ['4 m spikes of one point', mapSeconds(0, 60, (second) => (second % 10 === 5 ? 104 : 100)), 0],
    ['an impossible step', mapSeconds(0, 40, (second) => (second < 20 ? 100 : 180)), 0],
  ])('measures %s', (_, altitudesM, climbM) => {
    expect(analyzeFixValues('altitudeM', altitudesM).climbM).toBeCloseTo(climbM, 5);
  });

  it('prefers the barometer to the GPS altitude', () => {
    const locationFixes = mapSeconds(0, 60, (second) => buildFix(second, second * 4, { altitudeM: second }));
    const altitudeSamples = mapSeconds(0, 60, (offsetSec) => ({ offsetSec, relativeAltitudeM: 0 }));

    expect(analyzeSamples(60, { locationFixes, altitudeSamples }).climbM).toBe(0);
  });

  it('does not count the calibration of the barometer by a late first fix', () => {
    const locationFixes = mapSeconds(20, 60, (second) => buildFix(second, second * 4, { altitudeM: 3.9 }));
    const altitudeSamples = mapSeconds(0, 60, (offsetSec) => ({ offsetSec, relativeAltitudeM: 0 }));

    expect(analyzeSamples(60, { locationFixes, altitudeSamples }).climbM).toBe(0);
  });
});

describe('maximum speed', () => {
  it('ignores a spike in the reported speed', () => {
    expect(analyzeFixValues('speedMps', [4, 4, 4, 19, 20, 4, 4, 4]).maxSpeedMps).toBe(4);
  });

  it('uses the displacement when the reported speed is -1', () => {
    expect(
      analyzeFixValues(
        'speedMps',
        mapSeconds(0, 10, () => -1),
      ).maxSpeedMps,
    ).toBeCloseTo(4, 2);
  });

  it('ignores reported speeds that no horse reaches', () => {
    expect(analyzeFixValues('speedMps', [4, 4, 4, 4, 4, 30, 30, 30]).maxSpeedMps).toBe(4);
  });

  it('is null for one fix with a speed of -1', () => {
    expect(analyzeFixValues('speedMps', [-1]).maxSpeedMps).toBeNull();
  });
});

describe('turning', () => {
  const analyzeRotation = (signal: Signal, getRateRadPerSec: Signal) =>
    analyzeSamples(60, { motionSamples: buildMotionSamples(signal, 0, 60, getRateRadPerSec) });

  it.each([
    [[90, -1, 90], 0, 0],
    [[20, 5, 350, 335], 3, 0],
    [[340, 355, 10], 0, 2],
    [[0, 10, 20], 0, 0],
    [[0, 11, 22], 0, 2],
  ])('reads the courses %j as %i s left and %i s right', (coursesDeg, leftTurnSec, rightTurnSec) => {
    expect(analyzeFixValues('courseDeg', coursesDeg)).toMatchObject({ leftTurnSec, rightTurnSec });
  });

  it('reads counterclockwise rotation of a phone that lies face up as left', () => {
    expect(analyzeRotation(GAIT_SIGNALS.trot, () => 0.3)).toMatchObject({
      leftTurnSec: expect.closeTo(60, -1),
      rightTurnSec: 0,
    });
  });

  it.each([0.9, 1.25, 1.7])('finds no turn in a pocket that swings at %f Hz', (strideHz) => {
    expect(analyzeRotation(GAIT_SIGNALS.trot, createSineSignal(strideHz, 2))).toMatchObject({
      leftTurnSec: 0,
      rightTurnSec: 0,
    });
  });

  it('finds a circle in a swinging pocket', () => {
    const getSwingRadPerSec = createSineSignal(1.25, 2);

    expect(
      analyzeRotation(GAIT_SIGNALS.trot, (offsetSec) => getSwingRadPerSec(offsetSec) - 0.3),
    ).toMatchObject({
      leftTurnSec: 0,
      rightTurnSec: expect.closeTo(60, -1),
    });
  });

  it('counts no turn at halt', () => {
    expect(analyzeRotation(GAIT_SIGNALS.halt, () => 0.3).leftTurnSec).toBe(0);
  });
});

describe('moving time', () => {
  it('excludes the halt of a ride', () => {
    const motionSamples = [
      ...buildMotionSamples(GAIT_SIGNALS.halt, 0, 30),
      ...buildMotionSamples(GAIT_SIGNALS.walk, 30, 90),
    ];

    expect(analyzeSamples(90, { motionSamples }).movingSec).toBeCloseTo(60, -0.5);
  });

  it('excludes the time of a run under 0.5 m/s', () => {
    const locationFixes = mapSeconds(0, 90, (second) => buildFix(second, Math.min(second, 60) * 4));

    expect(analyzeSamples(90, { locationFixes }, 'run').movingSec).toBe(60);
  });

  it('is the unpaused time with neither gaits nor positions', () => {
    expect(analyzeSamples(90, {}).movingSec).toBe(90);
  });
});

it.each([
  ['no fixes', [], true],
  [
    'drifting fixes',
    mapSeconds(0, 60, (second) => buildFix(second, second % 7, { horizontalAccuracyM: 45 })),
    true,
  ],
  ['fixes for a third of the time', mapSeconds(0, 20, (second) => buildFix(second, second * 4)), true],
  ['fixes for two thirds of the time', mapSeconds(0, 40, (second) => buildFix(second, second * 4)), false],
])('sets hasWeakGps for a ride with %s', (_, locationFixes, hasWeakGps) => {
  const motionSamples = buildMotionSamples(GAIT_SIGNALS.trot, 0, 60);

  expect(analyzeSamples(60, { locationFixes, motionSamples }).hasWeakGps).toBe(hasWeakGps);
});
