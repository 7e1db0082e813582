import { describe, expect, it } from 'vitest';
import { computePlannedLoad, computeSessionLoad, getTotalLoad } from './trainingLoad';

describe('computeSessionLoad', () => {
  it('weights walk by 1, trot by 2 and canter by 3', () => {
    const load = computeSessionLoad({ kind: 'ride', movingSec: 2100, trotSec: 600, canterSec: 300 });
    expect(load).toEqual({ walk: 20, trot: 20, canter: 15, fitness: 0 });
  });

  it.each([
    ['ride', 30],
    ['walk', 30],
    ['bike', 60],
    ['strength', 60],
    ['run', 90],
  ] as const)('gives 30 minutes of %s without gait data a load of %i', (kind, expectedLoad) => {
    const load = computeSessionLoad({ kind, movingSec: 1800, trotSec: 0, canterSec: 0 });
    expect(getTotalLoad(load)).toBe(expectedLoad);
  });
});

describe('computePlannedLoad', () => {
  it.each([
    ['ride', { durationSec: 600, gait: 'canter' }, 30],
    ['ride', { durationSec: 600, gait: 'halt' }, 0],
    ['ride', { durationSec: 600, gait: null }, 10],
    ['ride', { durationSec: null, gait: 'trot' }, 0],
    ['run', { durationSec: 600, gait: null }, 30],
  ] as const)('gives a %s step %o a load of %i', (kind, step, expectedLoad) => {
    expect(computePlannedLoad(kind, [step])).toBe(expectedLoad);
  });
});
