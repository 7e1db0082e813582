import { expect, it } from 'vitest';
import {
  analyzeSamples,
  buildBatch,
  buildFix,
  buildMotionSamples,
  GAIT_SIGNALS,
  mapSeconds,
} from '../../../test/sensorSamples';
import type { SessionKind } from '../../sessions/session';
import type { LocationFix } from '../samples';
import { SessionAnalyzer } from '../SessionAnalyzer';

function measureDistanceM(locationFixes: LocationFix[], kind?: SessionKind): number {
  return analyzeSamples(locationFixes.at(-1)?.offsetSec ?? 0, { locationFixes }, kind).distanceM;
}

const buildFixAt = (offsetSec: number, latitude: number, longitude = 8) =>
  buildFix(offsetSec, 0, { latitude, longitude });

it('measures 0 m when the latitude alternates by 0.00001 degrees', () => {
  expect(
    measureDistanceM(mapSeconds(0, 301, (second) => buildFixAt(second, second % 2 ? 50.00001 : 50))),
  ).toBe(0);
});

it.each([null, 1.5])('measures 0 m for a drift of 10 m at halt with a reported speed of %s', (speedMps) => {
  const locationFixes = mapSeconds(0, 120, (second) =>
    buildFix(second, 10 * Math.sin(second / 5), { speedMps }),
  );
  const motionSamples = buildMotionSamples(GAIT_SIGNALS.halt, 0, 120);

  expect(analyzeSamples(120, { locationFixes, motionSamples }).distanceM).toBe(0);
});

it('rejects an outlying fix', () => {
  expect(measureDistanceM([buildFixAt(0, 50), buildFixAt(3, 0, 0), buildFixAt(6, 50.0001)])).toBeCloseTo(
    11.1,
    1,
  );
});

it('does not anchor on a stale first fix', () => {
  expect(measureDistanceM([buildFixAt(0, 49), buildFixAt(3, 50), buildFixAt(6, 50.0001)])).toBeCloseTo(
    11.1,
    1,
  );
});

it('continues after a lasting jump without counting it', () => {
  const fixes = mapSeconds(0, 40, (second) => buildFix(second, second * 4 + (second > 10 ? 5000 : 0)));

  // Of the 160 m covered, the steps before the new position is confirmed are lost.
  expect(measureDistanceM(fixes)).toSatisfy((distanceM: number) => distanceM > 140 && distanceM < 160);
});

it('bridges a signal outage', () => {
  expect(measureDistanceM([buildFixAt(0, 50), buildFixAt(30, 50.001)])).toBeCloseTo(111.2, 1);
});

it('does not bridge a pause', () => {
  const analyzer = new SessionAnalyzer('ride');
  analyzer.addBatch(
    buildBatch(50, { locationFixes: mapSeconds(0, 50, (second) => buildFix(second, second * 2)) }),
  );
  analyzer.pause(50);
  analyzer.resume(300);

  analyzer.addBatch(
    buildBatch(350, { locationFixes: mapSeconds(300, 350, (second) => buildFix(second, second * 2)) }),
  );

  expect(analyzer.finish(350).analysis.distanceM).toBeCloseTo(200, 1);
});

it.each([
  [25, 100],
  [26, 0],
  [-1, 0],
  [null, 100],
])('with an accuracy of %s m measures %i m', (horizontalAccuracyM, distanceM) => {
  const fixes = mapSeconds(0, 20, (second) => buildFix(second, second * 5, { horizontalAccuracyM }));

  expect(measureDistanceM(fixes)).toBeCloseTo(distanceM, 1);
});

it.each([
  ['ride', 0],
  ['bike', 300],
] as const)('at 30 m/s measures a %s as %i m', (kind, distanceM) => {
  expect(
    measureDistanceM(
      mapSeconds(0, 10, (second) => buildFix(second, second * 30)),
      kind,
    ),
  ).toBeCloseTo(distanceM, 1);
});

it('crosses the antimeridian', () => {
  expect(measureDistanceM([buildFixAt(0, 0, 179.9999), buildFixAt(5, 0, -179.9999)])).toBeCloseTo(22.2, 1);
});
