import { describe, expect, it } from 'vitest';
import { buildRouteLines } from './buildRouteLines';
import { isRouteDense } from './isRouteDense';
import { buildGridLines, computeScaleBar } from './mapScale';
import { createScreenProjection, fitCamera } from './mercator';

const SIZE = { width: 400, height: 300 };
const PADDING = { top: 80, right: 20, bottom: 20, left: 20 };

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

describe('buildRouteLines', () => {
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
});

describe('fitCamera', () => {
  it('places a north-south route between the top and bottom padding', () => {
    const camera = fitCamera(
      [
        [8, 50],
        [8, 50.01],
      ],
      SIZE,
      PADDING,
      18,
    );
    const project = camera && createScreenProjection(camera, SIZE);

    expect([project?.([8, 50.01]).y, project?.([8, 50]).y]).toEqual([
      expect.closeTo(80),
      expect.closeTo(280),
    ]);
  });

  it('stops at maxZoom for a single position', () => {
    expect(fitCamera([[8, 50]], SIZE, PADDING, 18)?.zoom).toBe(18);
  });
});

// At the equator and zoom 14, one point is 4.777 m.
it.each([
  { zoom: 14, unitSystem: 'metric', length: 200, unit: 'm', width: 41.9 },
  { zoom: 12, unitSystem: 'metric', length: 1, unit: 'km', width: 52.3 },
  { zoom: 14, unitSystem: 'imperial', length: 1000, unit: 'ft', width: 63.8 },
  { zoom: 12, unitSystem: 'imperial', length: 1, unit: 'mi', width: 84.2 },
] as const)('scales the bar to $length $unit at zoom $zoom', ({ zoom, unitSystem, length, unit, width }) => {
  expect(computeScaleBar({ center: [0, 0], zoom }, unitSystem)).toEqual({
    length,
    unit,
    width: expect.closeTo(width, 1),
  });
});

it('spaces grid lines 200 m apart at zoom 14', () => {
  const [firstColumn, , secondColumn] = buildGridLines({ center: [0, 0], zoom: 14 }, SIZE);
  const spacingDeg = (secondColumn?.[0]?.[0] ?? 0) - (firstColumn?.[0]?.[0] ?? 0);

  expect(spacingDeg * 111_319.5).toBeCloseTo(200, 1);
});

it.each([
  { lapCount: 1, isDense: false },
  { lapCount: 20, isDense: true },
])('returns isRouteDense $isDense for $lapCount laps of a circle', ({ lapCount, isDense }) => {
  const points = Array.from({ length: lapCount * 36 }, (_, offsetSec) => ({
    offsetSec,
    latitude: Math.sin((offsetSec * Math.PI) / 18) / 1000,
    longitude: Math.cos((offsetSec * Math.PI) / 18) / 1000,
  }));

  expect(isRouteDense(buildRouteLines({ points }))).toBe(isDense);
});
