import { expect, it } from 'vitest';
import { buildRouteLines } from './buildRouteLines';
import { isArenaRoute, isRouteDense } from './routeShape';

const METERS_PER_DEGREE = 111_320;

/** Laps of a circle on the equator, with 8 points a lap. */
function buildLaps(lapCount: number, radiusM: number) {
  return Array.from({ length: lapCount * 8 }, (_, offsetSec) => ({
    offsetSec,
    latitude: (Math.sin((offsetSec * Math.PI) / 4) * radiusM) / METERS_PER_DEGREE,
    longitude: (Math.cos((offsetSec * Math.PI) / 4) * radiusM) / METERS_PER_DEGREE,
  }));
}

it.each([
  { lapCount: 1, isDense: false },
  { lapCount: 20, isDense: true },
])('returns isRouteDense $isDense for $lapCount laps', ({ lapCount, isDense }) => {
  expect(isRouteDense(buildRouteLines({ points: buildLaps(lapCount, 100) }))).toBe(isDense);
});

it.each([
  { lapCount: 10, radiusM: 20, isArena: true },
  { lapCount: 10, radiusM: 150, isArena: false },
  { lapCount: 1, radiusM: 20, isArena: false },
  { lapCount: 0, radiusM: 20, isArena: false },
])(
  'returns isArenaRoute $isArena for $lapCount laps of radius $radiusM m',
  ({ lapCount, radiusM, isArena }) => {
    expect(isArenaRoute(buildLaps(lapCount, radiusM))).toBe(isArena);
  },
);
