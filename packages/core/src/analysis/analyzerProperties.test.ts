import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildBatch, buildMotionSamples, GAIT_SIGNALS, splitBatch } from '../../test/sensorSamples';
import { buildScript } from '../../test/simulator/scripts';
import { simulateBatches } from '../../test/simulator/SensorSimulator';
import { sessionFieldsSchema } from '../sessions/session';
import { sessionAnalysisSchema } from '../sessions/sessionAnalysis';
import { encodeTrack, trackChunkSchema } from '../sessions/trackChunk';
import { trackPointSchema } from '../sessions/trackPoint';
import type { SensorBatch } from './samples';
import { SessionAnalyzer } from './SessionAnalyzer';

const SEED = 20270514;

/** Mostly within the range, and sometimes NaN, infinite or huge. */
function createNumberArbitrary(min: number, max: number) {
  const inRange = fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
  return fc.oneof({ arbitrary: inRange, weight: 12 }, { arbitrary: fc.double(), weight: 1 });
}

const offsetSec = createNumberArbitrary(-1, 60);
const createOptionalArbitrary = (min: number, max: number) => fc.option(createNumberArbitrary(min, max));
const batchArbitrary: fc.Arbitrary<SensorBatch> = fc.record({
  endOffsetSec: offsetSec,
  motionSamples: fc
    .tuple(fc.constantFrom(...Object.values(GAIT_SIGNALS)), offsetSec, createNumberArbitrary(0, 2))
    .map(([signal, startSec, factor]) =>
      buildMotionSamples(
        (timeSec) => signal(timeSec) * factor,
        0,
        8,
        () => factor,
      ).map((sample) => ({
        ...sample,
        offsetSec: sample.offsetSec + startSec,
      })),
    ),
  locationFixes: fc.array(
    fc.record({
      offsetSec,
      latitude: createNumberArbitrary(50, 50.001),
      longitude: createNumberArbitrary(8, 8.001),
      altitudeM: createOptionalArbitrary(90, 110),
      horizontalAccuracyM: createOptionalArbitrary(-1, 30),
      speedMps: createOptionalArbitrary(-1, 10),
      courseDeg: createOptionalArbitrary(-1, 360),
    }),
  ),
  altitudeSamples: fc.array(fc.record({ offsetSec, relativeAltitudeM: createNumberArbitrary(-5, 5) })),
  heartRateSamples: fc.array(fc.record({ offsetSec, heartRateBpm: createNumberArbitrary(0, 220) })),
});
const eventArbitrary = fc.oneof(
  { arbitrary: batchArbitrary, weight: 4 },
  fc.record({ method: fc.constantFrom('pause', 'resume'), offsetSec }),
);

function isAscending(values: number[]): boolean {
  return values.every((value, index) => value >= (values[index - 1] ?? value));
}

it('gives a valid session with ordered segments, pauses and points for any input', () => {
  fc.assert(
    fc.property(fc.array(eventArbitrary), offsetSec, (events, finishOffsetSec) => {
      const analyzer = new SessionAnalyzer('ride');
      for (const event of events) {
        if ('method' in event) analyzer[event.method](event.offsetSec);
        else analyzer.addBatch(event);
      }
      const { analysis, points, pauses } = analyzer.finish(finishOffsetSec);

      sessionAnalysisSchema.parse(analysis);
      sessionFieldsSchema.shape.pauses.parse(pauses);
      trackPointSchema.array().parse(points);
      trackChunkSchema.array().parse(encodeTrack(points));
      for (const ranges of [analysis.gaitSegments, pauses])
        expect(isAscending(ranges.flatMap((range) => [range.startOffsetSec, range.endOffsetSec]))).toBe(true);
      expect(isAscending(points.map((point) => point.offsetSec))).toBe(true);
      expect(analysis.movingSec).toBeLessThanOrEqual(analysis.elapsedSec);
    }),
    { seed: SEED, numRuns: 200 },
  );
});

it('gives the same session whatever the batch boundaries', () => {
  const batches = [...simulateBatches(buildScript('arena', 240, 1), { seed: 1 })];
  const wholeBatch = buildBatch(240, {
    motionSamples: batches.flatMap((batch) => batch.motionSamples),
    locationFixes: batches.flatMap((batch) => batch.locationFixes),
    altitudeSamples: batches.flatMap((batch) => batch.altitudeSamples),
    heartRateSamples: batches.flatMap((batch) => batch.heartRateSamples),
  });
  const analyzeBatches = (splitOffsetsSec: number[]) => {
    const analyzer = new SessionAnalyzer('ride');
    for (const batch of splitBatch(wholeBatch, splitOffsetsSec)) analyzer.addBatch(batch);
    return analyzer.finish(240);
  };
  const expectedSession = analyzeBatches([]);

  fc.assert(
    fc.property(fc.array(fc.nat(2399), { maxLength: 40, size: 'max' }), (tenths) => {
      const splitOffsetsSec = tenths.map((value) => value / 10).sort((first, second) => first - second);

      expect(analyzeBatches(splitOffsetsSec)).toEqual(expectedSession);
    }),
    { seed: SEED, numRuns: 25 },
  );
});
