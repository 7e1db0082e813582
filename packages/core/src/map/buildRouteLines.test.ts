import { expect, it } from 'vitest';
import { buildRouteLines } from './buildRouteLines';

function buildPoints(pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    offsetSec: index,
    latitude: 50,
    longitude: index / 1000,
  }));
}

function listKindsAndLengths(route: Parameters<typeof buildRouteLines>[0]) {
  return buildRouteLines(route).map(({ kind, positions }) => [kind, positions.length]);
}

it('starts a line at each gait change and at each gap in the gaits', () => {
  const gaitSegments = [
    { startOffsetSec: 0, endOffsetSec: 4, gait: 'walk' },
    { startOffsetSec: 4, endOffsetSec: 6, gait: 'trot' },
  ] as const;

  expect(listKindsAndLengths({ points: buildPoints(10), gaitSegments })).toEqual([
    ['walk', 5],
    ['trot', 3],
    ['unclassified', 4],
  ]);
});

it('draws no line across a pause', () => {
  const points = buildPoints(10).filter(({ offsetSec }) => offsetSec < 3 || offsetSec > 6);

  expect(listKindsAndLengths({ points, pauses: [{ startOffsetSec: 3, endOffsetSec: 7 }] })).toEqual([
    ['unclassified', 3],
    ['unclassified', 3],
  ]);
});

it('marks the lines outside keptRange as removed', () => {
  const keptRange = { startOffsetSec: 2, endOffsetSec: 8 };

  expect(listKindsAndLengths({ points: buildPoints(10), keptRange })).toEqual([
    ['removed', 3],
    ['unclassified', 7],
    ['removed', 2],
  ]);
});

it.each([2499, 2500, 36_000, 172_800])('draws at most 2,500 of %i points', (pointCount) => {
  const [line] = buildRouteLines({ points: buildPoints(pointCount) });

  expect(line?.positions.length).toBeLessThanOrEqual(2500);
});

it('ends a sampled route at its last point', () => {
  const [line] = buildRouteLines({ points: buildPoints(36_001) });

  expect(line?.positions.at(-1)).toEqual([36, 50]);
});

it.each([0, 1])('returns no line for %i points', (pointCount) => {
  expect(buildRouteLines({ points: buildPoints(pointCount) })).toEqual([]);
});

it('continues longitudes across the antimeridian', () => {
  const points = [179.5, -179.5].map((longitude, offsetSec) => ({ offsetSec, latitude: -16, longitude }));

  expect(buildRouteLines({ points })[0]?.positions.map(([longitude]) => longitude)).toEqual([179.5, 180.5]);
});
