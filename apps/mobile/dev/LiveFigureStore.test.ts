import { SessionAnalyzer } from '@ride/core/analysis/SessionAnalyzer';
import { buildBatch, buildFix, buildMotionSamples, GAIT_SIGNALS } from '@ride/core/test/sensorSamples';
import { reaction } from 'mobx';
import { expect, it, onTestFinished } from 'vitest';
import { LiveFigureStore } from '../src/features/recording/LiveFigureStore';

const FIGURE_NAMES = [
  'elapsedSec',
  'distanceM',
  'speedMps',
  'gait',
  'heartRateBpm',
  'gpsSignal',
  'hasRoute',
] as const;
const STEADY_TROT = { signal: GAIT_SIGNALS.trot, speedMps: 3.5, heartRateBpm: 130 };

/** Records 30 seconds of STEADY_TROT, and then observes each figure as its component does. */
function observeSteadyTrot() {
  const analyzer = new SessionAnalyzer('ride');
  const store = new LiveFigureStore();
  let northM = 0;
  function recordSeconds(durationSec: number, overrides: Partial<typeof STEADY_TROT> = {}) {
    const { signal, speedMps, heartRateBpm } = { ...STEADY_TROT, ...overrides };
    for (let index = 0; index < durationSec; index += 1) {
      const offsetSec = analyzer.offsetSec + 1;
      northM += speedMps;
      analyzer.addBatch(
        buildBatch(offsetSec, {
          motionSamples: buildMotionSamples(signal, offsetSec - 1, offsetSec),
          locationFixes: [buildFix(offsetSec, northM, { speedMps })],
          heartRateSamples: [{ offsetSec, heartRateBpm }],
        }),
      );
      store.update(analyzer);
    }
  }
  recordSeconds(30);

  const notificationCounts: Record<string, number> = {};
  for (const name of FIGURE_NAMES) {
    const stopObserver = reaction(
      () => store[name],
      () => (notificationCounts[name] = (notificationCounts[name] ?? 0) + 1),
      // Counts every notification, also one with an unchanged value, which reaction ignores by default.
      { equals: () => false },
    );
    onTestFinished(stopObserver);
  }
  return { analyzer, store, recordSeconds, notificationCounts };
}

it('notifies only the observers of time and distance at a steady trot', () => {
  const { recordSeconds, notificationCounts } = observeSteadyTrot();

  recordSeconds(10);

  expect(notificationCounts).toEqual({ elapsedSec: 10, distanceM: expect.any(Number) });
});

it.each([
  ['speedMps', { speedMps: 4 }],
  ['heartRateBpm', { heartRateBpm: 150 }],
  ['gait', { signal: GAIT_SIGNALS.canter }],
])('notifies the observer of %s once when that figure changes', (name, overrides) => {
  const { recordSeconds, notificationCounts } = observeSteadyTrot();

  recordSeconds(10, overrides);

  expect(notificationCounts).toEqual({ elapsedSec: 10, distanceM: expect.any(Number), [name]: 1 });
});

it('notifies no observer of an update without new samples', () => {
  const { analyzer, store, notificationCounts } = observeSteadyTrot();

  store.update(analyzer);

  expect(notificationCounts).toEqual({});
});

it('notifies only the observers of speed and gait during a pause', () => {
  const { analyzer, recordSeconds, notificationCounts } = observeSteadyTrot();
  analyzer.pause(30);

  recordSeconds(3);

  expect(notificationCounts).toEqual({ speedMps: 1, gait: 1 });
});
