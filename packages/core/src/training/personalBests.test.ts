import { describe, expect, it } from 'vitest';
import { buildSessionFields } from '../../test/factories';
import { listNewBestMetrics } from './personalBests';

describe('listNewBestMetrics', () => {
  it.each([
    ['an exceeded maximum', { distanceM: 4001 }, { distanceM: 4000 }, ['distanceM']],
    ['a tie', { distanceM: 4000 }, { distanceM: 4000 }, []],
    ['the first value of a metric', { longestCanterSec: 30 }, { longestCanterSec: 0 }, []],
    ['a speed with weak GPS', { maxSpeedMps: 9, hasWeakGps: true }, { maxSpeedMps: 5 }, []],
    ['the speed of a run', { kind: 'run', maxSpeedMps: 9 }, { maxSpeedMps: 5 }, []],
  ] as const)('evaluates %s', (_, overrides, previousMaximums, expectedMetrics) => {
    expect(listNewBestMetrics(buildSessionFields(overrides), previousMaximums)).toEqual(expectedMetrics);
  });
});
