import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildTrackPoints } from '../../test/factories';
import { computeDistanceM } from '../analysis/geodesy';
import { createPrivacyOffset, hideRouteEnds } from './hideRouteEnds';

const NO_OFFSET = { northM: 0, eastM: 0 };
const UNTRIMMED = { trimStartOffsetSec: 0, trimEndOffsetSec: 10_000 };
const START = { latitude: 50, longitude: 8 };

/** Two laps of a circle with a radius of about 1 km, which start and end at START. */
const LAP_POINTS = buildTrackPoints(1201).map((point) => {
  const angleRad = (point.offsetSec * 2 * Math.PI) / 600;
  return {
    ...point,
    latitude: 50.009 - 0.009 * Math.cos(angleRad),
    longitude: 8 + 0.014 * Math.sin(angleRad),
  };
});

it('leaves no point within 400 m of an original or a trimmed end, for any offset and trim', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const trimSec = fc.integer({ min: 0, max: 500 });
  const property = fc.property(fraction, trimSec, trimSec, (randomFraction, startSec, endSec) => {
    const trim = { trimStartOffsetSec: startSec, trimEndOffsetSec: 1200 - endSec };
    const ends = LAP_POINTS.filter(({ offsetSec }) => [0, startSec, 1200 - endSec].includes(offsetSec));

    const points = hideRouteEnds(
      LAP_POINTS,
      trim,
      createPrivacyOffset(() => randomFraction),
    ).flat();

    const distancesM = points.flatMap((point) => ends.map((end) => computeDistanceM(end, point)));
    expect(Math.min(...distancesM)).toBeGreaterThan(400);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

it('splits the route where it passes its start', () => {
  expect(hideRouteEnds(LAP_POINTS, UNTRIMMED, NO_OFFSET)).toHaveLength(2);
});

it.each([
  [0, 800],
  [300, 1100],
  [-300, 500],
])('with a shift of %i m north, starts a northbound route after %i m', (northM, expectedDistanceM) => {
  const [firstPoint = START] = hideRouteEnds(buildTrackPoints(2000), UNTRIMMED, { northM, eastM: 0 }).flat();

  expect(computeDistanceM(START, firstPoint)).toBeCloseTo(expectedDistanceM, -1);
});

it('hides the true start after a stale first fix', () => {
  const points = buildTrackPoints(2000).map((point) =>
    point.offsetSec === 0 ? { ...point, latitude: 49 } : point,
  );

  const [firstPoint = START] = hideRouteEnds(points, UNTRIMMED, NO_OFFSET).flat();

  expect(computeDistanceM(START, firstPoint)).toBeGreaterThan(800);
});

it('returns nothing of a ride that stays near its ends', () => {
  expect(hideRouteEnds(buildTrackPoints(600), UNTRIMMED, NO_OFFSET)).toEqual([]);
});
