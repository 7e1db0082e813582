import { expect, it } from 'vitest';
import { computeDistanceM } from '../../src/analysis/geodesy';
import { TEST_INSTANT } from '../FakeClock';
import { simulateSession } from './simulateSession';

const SIMULATION = { seed: 3, durationSec: 2400, startedAt: TEST_INSTANT };

it('gives equal points for equal seeds', () => {
  const simulation = { ...SIMULATION, script: 'hack', durationSec: 60 } as const;
  expect(simulateSession(simulation).points).toEqual(simulateSession(simulation).points);
});

it('ends a hack within 100 m of its start', () => {
  const [start, ...others] = simulateSession({ ...SIMULATION, script: 'hack' }).session.routePreview;
  const end = others.at(-1);
  expect(start && end && computeDistanceM(start, end)).toBeLessThan(100);
});

it('rides an arena session on both reins', () => {
  const { session } = simulateSession({ ...SIMULATION, script: 'arena' });
  expect(Math.min(session.leftTurnSec, session.rightTurnSec)).toBeGreaterThan(200);
});
