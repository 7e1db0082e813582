import { expect, it } from 'vitest';
import { simplifyRoute } from './simplifyRoute';

it('keeps the ends and the corner of an L-shaped route', () => {
  const route = Array.from({ length: 21 }, (_, index) => ({
    latitude: Math.min(index, 10),
    longitude: Math.max(0, index - 10),
  }));

  expect(simplifyRoute(route, 3)).toEqual([route[0], route[10], route[20]]);
});

it('returns at most maxPointCount points of a long route', () => {
  const route = Array.from({ length: 36_000 }, (_, index) => ({
    latitude: Math.sin(index / 10),
    longitude: Math.cos(index / 7),
  }));

  expect(simplifyRoute(route, 80)).toHaveLength(80);
});
