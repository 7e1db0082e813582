import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { SyncScheduler } from './SyncScheduler';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

function startScheduler(runSync: () => Promise<void>) {
  const startTimesMs: number[] = [];
  const recordSync = () => {
    startTimesMs.push(Date.now());
    return runSync();
  };
  const scheduler = new SyncScheduler({ sync: recordSync, onResult: () => undefined });
  scheduler.setEnabled(true);
  return { scheduler, startTimesMs };
}

const failSync = () => Promise.reject(new Error('test failure'));

it('syncs once a minute', async () => {
  const { startTimesMs } = startScheduler(() => Promise.resolve());

  await vi.advanceTimersByTimeAsync(150_000);

  expect(startTimesMs).toEqual([0, 60_000, 120_000]);
});

it.each([
  [1, 1000, 2000],
  [2, 2000, 4000],
  [3, 4000, 8000],
  [9, 22_500, 45_000],
])('after failure %i, retries within %i to %i ms', async (failureCount, minDelayMs, maxDelayMs) => {
  const { startTimesMs } = startScheduler(failSync);

  await vi.advanceTimersByTimeAsync(600_000);

  const delayMs = Number(startTimesMs[failureCount]) - Number(startTimesMs[failureCount - 1]);
  expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

it('starts no sync while disabled', async () => {
  const { scheduler, startTimesMs } = startScheduler(failSync);

  scheduler.setEnabled(false);
  await vi.advanceTimersByTimeAsync(600_000);

  expect(startTimesMs).toEqual([0]);
});

it('syncs at once on reconnection', async () => {
  const { scheduler, startTimesMs } = startScheduler(failSync);
  await vi.advanceTimersByTimeAsync(500);

  scheduler.setEnabled(true);

  expect(startTimesMs).toEqual([0, 500]);
});

it('syncs once more for the requests that arrive during a sync', async () => {
  const { scheduler, startTimesMs } = startScheduler(() => Promise.resolve());

  scheduler.requestSync();
  scheduler.requestSync();
  await vi.advanceTimersByTimeAsync(1000);

  expect(startTimesMs).toHaveLength(2);
});
