import { expect, it } from 'vitest';
import { computeTurningBalance } from './computeTurningBalance';

it('returns null without turning', () => {
  expect(computeTurningBalance({ leftTurnSec: 0, rightTurnSec: 0 })).toBeNull();
});

it('returns percentages that add up to 100', () => {
  expect(computeTurningBalance({ leftTurnSec: 101, rightTurnSec: 99 })).toMatchObject({
    leftPercent: 51,
    rightPercent: 49,
  });
});

it.each([
  { leftTurnSec: 299, rightTurnSec: 0, advice: null },
  { leftTurnSec: 155, rightTurnSec: 145, advice: { type: 'even' } },
  { leftTurnSec: 564, rightTurnSec: 408, advice: { type: 'uneven', rein: 'right', minuteCount: 3 } },
  { leftTurnSec: 0, rightTurnSec: 300, advice: { type: 'uneven', rein: 'left', minuteCount: 5 } },
])('advises $advice for $leftTurnSec s left and $rightTurnSec s right', ({ advice, ...totals }) => {
  expect(computeTurningBalance(totals)?.advice).toEqual(advice);
});
