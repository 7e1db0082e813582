import { buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import { buildSteps } from '@ride/core/test/simulator/movements';
import { simulateBatches } from '@ride/core/test/simulator/SensorSimulator';
import type { SessionFields } from '@ride/core/sessions/session';
import type { TrackPoint } from '@ride/core/sessions/trackPoint';
import { MS_PER_DAY } from '@ride/core/time/durations';
import { v4 as createUuid } from 'uuid';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { findSession } from '../sessions/findSession';
import { createSession, deleteSession } from '../sessions/sessionWrites';
import { applyLateData } from './applyLateData';
import { backfillMotion, type MotionLog } from './backfillMotion';
import { addPendingData, listPendingData } from './pendingData';
import { processPendingData } from './processPendingData';

const START_MS = Date.parse(buildSessionFields().startedAt);
const END_MS = START_MS + 1_800_000;
const TROT_BATCHES = [...simulateBatches(buildSteps('trot', 1800), { seed: 1 })];
const TROT_FIXES = TROT_BATCHES.flatMap((batch) => batch.locationFixes);
const HEART_RATE_SAMPLES = TROT_FIXES.map(({ offsetSec }) => ({ offsetSec, heartRateBpm: 150 }));

const trotLog: MotionLog = {
  readRecordedMotion: ({ startMs, endMs }) =>
    Promise.resolve(
      TROT_BATCHES.slice((startMs - START_MS) / 1000, (endMs - START_MS) / 1000).flatMap(
        (batch) => batch.motionSamples,
      ),
    ),
};

async function createPendingRide(overrides: Partial<SessionFields> = {}, points: TrackPoint[] = []) {
  const database = await createTestDatabase();
  const id = createUuid();
  await createSession(database, { ...buildSessionFields({ gaitSegments: [], ...overrides }), id }, points);
  await addPendingData(database, id, 'motion', END_MS);
  return { database, id };
}

describe('backfillMotion', () => {
  it('fills the gap and keeps the existing gaits', async () => {
    const canter = { startOffsetSec: 0, endOffsetSec: 100, gait: 'canter' } as const;
    const { database, id } = await createPendingRide({ gaitSegments: [canter] });
    await backfillMotion(database, trotLog, END_MS);
    expect(await findSession(database, id)).toMatchObject({ canterSec: 100, trotSec: 1700 });
  });

  it('gives a watch ride no gaits when the phone lay still', async () => {
    const { database, id } = await createPendingRide({
      source: 'watch',
      durationSec: 60,
      trimEndOffsetSec: 60,
    });
    const samples = [...simulateBatches(buildSteps('halt', 60), { seed: 1 })].flatMap(
      (batch) => batch.motionSamples,
    );
    await backfillMotion(database, { readRecordedMotion: () => Promise.resolve(samples) }, END_MS);
    expect((await findSession(database, id))?.gaitSegments).toEqual([]);
  });

  it('keeps a trim', async () => {
    const { database, id } = await createPendingRide({ trimEndOffsetSec: 900 });
    await backfillMotion(database, trotLog, END_MS);
    expect(await findSession(database, id)).toMatchObject({ trimEndOffsetSec: 900, trotSec: 900 });
  });

  it.each([
    [60_000, 1],
    [240_000, 0],
  ])('%i ms after the finish leaves %i sessions pending', async (delayMs, pendingCount) => {
    const { database } = await createPendingRide();
    await backfillMotion(database, trotLog, END_MS + delayMs);
    expect(await listPendingData(database)).toHaveLength(pendingCount);
  });
});

describe('applyLateData', () => {
  it('adds heart rates only where the phone has none', async () => {
    const points = buildTrackPoints(1800).map((point) => ({
      ...point,
      heartRateBpm: point.offsetSec < 900 ? 100 : null,
    }));
    const { database, id } = await createPendingRide({}, points);
    await applyLateData(database, id, { heartRateSamples: HEART_RATE_SAMPLES });
    expect(await findSession(database, id)).toMatchObject({ averageHeartRateBpm: 125, trackRevision: 1 });
  });

  it('adds a route to a session without one', async () => {
    const { database, id } = await createPendingRide();
    await applyLateData(database, id, { locationFixes: TROT_FIXES });
    expect((await findSession(database, id))?.distanceM).toBeCloseTo(3.3 * 1800, -2);
  });

  it('writes no new track when the phone already has every value', async () => {
    const { database, id } = await createPendingRide({}, buildTrackPoints(1800));
    await applyLateData(database, id, { locationFixes: TROT_FIXES, heartRateSamples: HEART_RATE_SAMPLES });
    expect(await findSession(database, id)).toMatchObject({ trackRevision: 0 });
  });

  it('does not revive a deleted session', async () => {
    const { database, id } = await createPendingRide();
    await deleteSession(database, id);
    await applyLateData(database, id, { heartRateSamples: HEART_RATE_SAMPLES });
    expect(await findSession(database, id)).toBeNull();
  });
});

describe('processPendingData', () => {
  it('fills the gaits when the app is next opened two days later', async () => {
    const { database, id } = await createPendingRide({ durationSec: 60, trimEndOffsetSec: 60 });
    await processPendingData(database, trotLog, END_MS + 2 * MS_PER_DAY);
    expect(await findSession(database, id)).toMatchObject({ trotSec: 60 });
  });

  it.each([
    [MS_PER_DAY - 1, 1],
    [MS_PER_DAY, 0],
  ])(
    'with an unreadable log, %i ms after the save leaves %i sessions pending',
    async (delayMs, pendingCount) => {
      const { database } = await createPendingRide();
      const unreadableLog = {
        readRecordedMotion: () => Promise.reject(new Error('the motion log is unreadable')),
      };
      await Promise.allSettled([processPendingData(database, unreadableLog, END_MS + delayMs)]);
      expect(await listPendingData(database)).toHaveLength(pendingCount);
    },
  );
});
