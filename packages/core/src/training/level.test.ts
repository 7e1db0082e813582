import { expect, it } from 'vitest';
import { computeLevel } from './level';

it.each([
  [599, 1, 0],
  [600, 1, 1],
  [59_999, 1, 99],
  [60_000, 2, 0],
])('turns %i moving seconds into level %i with %i points', (totalMovingSec, level, pointsInLevel) => {
  expect(computeLevel(totalMovingSec)).toEqual({ level, pointsInLevel });
});
