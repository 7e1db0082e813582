import { expect, it } from 'vitest';
import { buildFix } from '../../test/sensorSamples';
import { buildStep, buildSteps, type SimulatedStep } from '../../test/simulator/movements';
import { simulateBatches } from '../../test/simulator/SensorSimulator';
import { PositionTracker } from './PositionTracker';

function getStationarySec(steps: SimulatedStep[]) {
  const tracker = new PositionTracker();
  for (const batch of simulateBatches(steps, { seed: 1 }))
    batch.locationFixes.forEach((fix) => tracker.addFix(fix));
  return tracker.getPosition(steps.length)?.stationarySec;
}

it('counts the seconds since the last movement', () => {
  expect(getStationarySec([...buildSteps('walk', 60), ...buildSteps('halt', 300)])).toBe(301);
});

it('does not report a 20 m circle as stationary', () => {
  const circle = Array.from({ length: 300 }, () => buildStep('trot', { turnRateDegPerSec: 19 }));
  expect(getStationarySec(circle)).toBe(1);
});

it.each([-1, 5001])('ignores a fix with an accuracy of %i m', (horizontalAccuracyM) => {
  const tracker = new PositionTracker();
  tracker.addFix(buildFix(1, 0, { horizontalAccuracyM }));
  expect(tracker.getPosition(1)).toBeNull();
});
