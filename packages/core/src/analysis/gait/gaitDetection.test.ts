import { describe, expect, it } from 'vitest';
import {
  analyzeSamples,
  buildBatch,
  buildFix,
  buildMotionSamples,
  createSineSignal,
  createThreeBeatSignal,
  GAIT_SIGNALS,
  mapSeconds,
  type Signal,
} from '../../../test/sensorSamples';
import { SeededRandom } from '../../../test/simulator/SeededRandom';
import { GAITS, type Gait } from '../../sessions/gait';
import type { MotionSample } from '../samples';
import { SessionAnalyzer } from '../SessionAnalyzer';
import { GaitSegmentBuilder } from './GaitSegmentBuilder';
import { detectGaitSegments } from './MotionAnalyzer';

const listGaits = (samples: MotionSample[]) => detectGaitSegments(samples).map((segment) => segment.gait);
const ALL_GAIT_SAMPLES = GAITS.flatMap((gait, index) =>
  buildMotionSamples(GAIT_SIGNALS[gait], index * 20, (index + 1) * 20),
);

function createRisingTrotSignal(bounceHz: number): Signal {
  return (offsetSec) =>
    createThreeBeatSignal(bounceHz)(offsetSec) + createSineSignal(bounceHz / 2, 0.35)(offsetSec);
}

it.each<[string, Gait, Signal]>([
  ['a 0.03 g sine', 'halt', createSineSignal(1.5, 0.03)],
  ['a 0.1 g sine, as at the saddle', 'walk', createSineSignal(1.7, 0.1)],
  ['a 1.3 Hz, 0.25 g sine', 'walk', createSineSignal(1.3, 0.25)],
  ['a 2.0 Hz, 0.8 g sine', 'trot', createSineSignal(2, 0.8)],
  ['a 2.3 Hz, 0.8 g sine', 'trot', createSineSignal(2.3, 0.8)],
  ['a 2.6 Hz, 0.8 g sine', 'trot', createSineSignal(2.6, 0.8)],
  ['a small regular bounce', 'trot', createSineSignal(2.6, 0.36)],
  ['a slow bounce with unequal alternate peaks', 'trot', createRisingTrotSignal(2.1)],
  ['a 1.65 Hz, 0.8 g sine', 'canter', createSineSignal(1.65, 0.8)],
  ['three harmonics at 1.8 Hz', 'canter', createThreeBeatSignal(1.8)],
  ['three harmonics at 1.95 Hz', 'canter', createThreeBeatSignal(1.95)],
  ['three harmonics at 2.1 Hz', 'canter', createThreeBeatSignal(2.1)],
])('classifies %s as %s', (_, gait, signal) => {
  expect(detectGaitSegments(buildMotionSamples(signal, 0, 20))).toEqual([
    { startOffsetSec: 0, endOffsetSec: 20, gait },
  ]);
});

it('gives the same segments for a tilted phone', () => {
  const tiltedSamples = ALL_GAIT_SAMPLES.map((sample) => ({
    ...sample,
    accelerationXG: sample.accelerationZG * 0.48,
    accelerationYG: sample.accelerationZG * -0.64,
    accelerationZG: sample.accelerationZG * -0.6,
  }));

  expect(detectGaitSegments(tiltedSamples)).toEqual(detectGaitSegments(ALL_GAIT_SAMPLES));
});

it('finds every gait with jitter and dropped samples', () => {
  const random = new SeededRandom(1);
  const samples = ALL_GAIT_SAMPLES.filter(() => random.getUniform() > 0.02).map((sample) => ({
    ...sample,
    offsetSec: sample.offsetSec + random.getUniform(0, 0.008),
  }));

  expect(listGaits(samples)).toEqual(GAITS);
});

it('leaves a gap where there are no samples', () => {
  const samples = [
    ...buildMotionSamples(GAIT_SIGNALS.trot, 0, 10),
    ...buildMotionSamples(GAIT_SIGNALS.trot, 30, 40),
  ];

  expect(detectGaitSegments(samples)).toEqual([
    { startOffsetSec: 0, endOffsetSec: 10, gait: 'trot' },
    { startOffsetSec: 30, endOffsetSec: 40, gait: 'trot' },
  ]);
});

it.each<[Gait[], string[]]>([
  [['walk', 'walk', 'walk', 'trot', 'trot', 'walk'], ['walk 0-6']],
  [
    ['walk', 'walk', 'walk', 'trot', 'trot', 'trot'],
    ['walk 0-3', 'trot 3-6'],
  ],
  [['halt', 'halt', 'walk', 'walk', 'walk'], ['walk 0-5']],
])('merges the runs under 3 seconds in %j', (gaits, expectedSegments) => {
  const builder = new GaitSegmentBuilder();

  gaits.forEach((gait, second) => builder.addSecond(second, gait));

  expect(
    builder.segments.map(
      ({ gait, startOffsetSec, endOffsetSec }) => `${gait} ${startOffsetSec}-${endOffsetSec}`,
    ),
  ).toEqual(expectedSegments);
});

describe('with positions', () => {
  const buildFixes = (speedMps: number, horizontalAccuracyM = 5) =>
    mapSeconds(0, 60, (second) => buildFix(second, second * speedMps, { speedMps, horizontalAccuracyM }));
  const buildMinute = (signal: Signal, locationFixes = buildFixes(1.4)) =>
    buildBatch(60, { motionSamples: buildMotionSamples(signal, 0, 60), locationFixes });

  it.each([0.45, 0.64, 0.9])('reads a rider on foot (1.9 Hz, %f g, 1.4 m/s) as walk', (amplitudeG) => {
    expect(analyzeSamples(60, buildMinute(createSineSignal(1.9, amplitudeG))).walkSec).toBe(60);
  });

  it('shows walk live for a rider on foot', () => {
    const analyzer = new SessionAnalyzer('ride');

    analyzer.addBatch(buildMinute(createSineSignal(1.9, 0.9)));

    expect(analyzer.getLiveFigures().gait).toBe('walk');
  });

  it.each([
    [9, 0],
    [10, 10],
  ])('reads %i s of trot under 1.8 m/s as %i s of walk', (slowSec, walkSec) => {
    const locationFixes = buildFixes(3).map((fix) =>
      fix.offsetSec >= 20 && fix.offsetSec <= 20 + slowSec ? { ...fix, speedMps: 1.7 } : fix,
    );

    expect(analyzeSamples(60, buildMinute(GAIT_SIGNALS.trot, locationFixes)).walkSec).toBe(walkSec);
  });

  it('keeps a halt that covers under 30 m in 30 s', () => {
    expect(analyzeSamples(60, buildMinute(GAIT_SIGNALS.halt, buildFixes(0.9))).haltSec).toBe(60);
  });

  it('keeps a trot when the slow fixes are inaccurate', () => {
    expect(analyzeSamples(60, buildMinute(GAIT_SIGNALS.trot, buildFixes(1.4, 20))).trotSec).toBe(60);
  });

  it('turns a halt that covers ground into a gap', () => {
    expect(analyzeSamples(60, buildMinute(GAIT_SIGNALS.halt, buildFixes(1.6))).gaitSegments).toEqual([]);
  });

  it('keeps a halt with one outlying fix', () => {
    const locationFixes = buildFixes(0).with(40, buildFix(40, 500));

    expect(analyzeSamples(60, buildMinute(GAIT_SIGNALS.halt, locationFixes)).haltSec).toBe(60);
  });
});
