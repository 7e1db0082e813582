import { buildHealthWorkout } from '@ride/core/health/buildHealthWorkout';
import { buildWatchReport, WATCH_SESSION_ID } from '@ride/core/test/buildWatchReport';
import { buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import type { SessionFields } from '@ride/core/sessions/session';
import { sessionAnalysisSchema } from '@ride/core/sessions/sessionAnalysis';
import { v4 as createUuid } from 'uuid';
import { beforeEach, describe, expect, it } from 'vitest';
import { FakeHealthStore } from '../../dev/FakeHealthStore';
import { createTestDatabase } from '../../test/createTestDatabase';
import type { ClientDatabase } from '../database/ClientDatabase';
import { updatePreferences } from '../preferences/preferences';
import { sessions, trackChunks } from '../sessions/sessionSchema';
import {
  createSession,
  deleteSession,
  replaceSessionAnalysis,
  updateSession,
} from '../sessions/sessionWrites';
import { reconcileWatchSessions } from '../watch/reconcileWatchSessions';
import { storeWatchReport } from '../watch/storeWatchReport';
import { listOrphanedWatchSessions } from './healthQueries';
import { reconcileHealthWorkouts } from './reconcileHealthWorkouts';

const START_MS = Date.parse('2027-05-14T07:00:00.000Z');

let database: ClientDatabase;
let healthStore: FakeHealthStore;

beforeEach(async () => {
  database = await createTestDatabase();
  healthStore = new FakeHealthStore();
  await healthStore.requestPermission();
});

const reconcileWorkouts = (today = '2027-05-14') => reconcileHealthWorkouts(database, healthStore, today);

async function saveSession(overrides: Partial<SessionFields> = {}) {
  const id = createUuid();
  await createSession(database, { ...buildSessionFields(overrides), id }, buildTrackPoints(10));
  return id;
}

function trimSession(sessionId: string, trimStartOffsetSec: number) {
  const analysis = sessionAnalysisSchema.parse(buildSessionFields({ trimStartOffsetSec }));
  return replaceSessionAnalysis(database, sessionId, analysis);
}

it('writes a session as one workout with its distance and route', async () => {
  const sessionId = await saveSession({ kind: 'run' });

  await reconcileWorkouts();

  expect(healthStore.workouts).toMatchObject([
    {
      sessionId,
      kind: 'run',
      startMs: START_MS,
      endMs: START_MS + 1_800_000,
      distanceM: 4000,
      route: { length: 10 },
    },
  ]);
});

it('does not write a workout again after an edit of the notes', async () => {
  const sessionId = await saveSession();
  await reconcileWorkouts();
  const [workout] = healthStore.workouts;
  await updateSession(database, sessionId, { notes: 'Windy' });

  await reconcileWorkouts();

  expect(healthStore.workouts[0]).toBe(workout);
});

it('clips the times, pauses and route to a trim made months later', async () => {
  const sessionId = await saveSession({ pauses: [{ startOffsetSec: 2, endOffsetSec: 6.5 }] });
  await reconcileWorkouts();
  await trimSession(sessionId, 4);

  await reconcileWorkouts('2027-09-01');

  expect(healthStore.workouts).toMatchObject([
    {
      startMs: START_MS + 4000,
      pauses: [{ startMs: START_MS + 4000, endMs: START_MS + 6500 }],
      route: { length: 3 },
    },
  ]);
});

it('deletes the workout of a deleted session, also with the export turned off', async () => {
  const sessionId = await saveSession();
  await reconcileWorkouts();
  await updatePreferences(database, { isHealthExportEnabled: false });
  await deleteSession(database, sessionId);

  await reconcileWorkouts();

  expect(healthStore.workouts).toEqual([]);
});

it('retries a failed write on the next run', async () => {
  await saveSession();
  healthStore.isFailing = true;
  await reconcileWorkouts();
  healthStore.isFailing = false;

  await reconcileWorkouts();

  expect(healthStore.workouts).toHaveLength(1);
});

it('writes a session that was saved before the permission was granted', async () => {
  healthStore.permissionStatus = 'denied';
  await saveSession();
  await reconcileWorkouts();
  healthStore.permissionStatus = 'granted';

  await reconcileWorkouts();

  expect(healthStore.workouts).toHaveLength(1);
});

it('writes nothing with the export turned off', async () => {
  await updatePreferences(database, { isHealthExportEnabled: false });
  await saveSession();

  await reconcileWorkouts();

  expect(healthStore.workouts).toEqual([]);
});

it.each<[string, Partial<SessionFields>]>([
  ['an imported session', { source: 'import' }],
  ['a session from 31 days ago', { localStartDate: '2027-04-13' }],
  ['a session without elapsed time', { elapsedSec: 0 }],
  ['a watch ride that another phone received', { source: 'watch' }],
])('does not write %s', async (_name, overrides) => {
  await saveSession(overrides);

  await reconcileWorkouts();

  expect(healthStore.workouts).toEqual([]);
});

it('does not write a co-rider’s session', async () => {
  await saveSession();
  await database.orm.update(sessions).set({ userId: createUuid() });

  await reconcileWorkouts();

  expect(healthStore.workouts).toEqual([]);
});

it('does not write a session whose track is not on this phone', async () => {
  await saveSession();
  await database.orm.delete(trackChunks);

  await reconcileWorkouts();

  expect(healthStore.workouts).toEqual([]);
});

describe('a ride started on the watch', () => {
  const watchWorkout = buildHealthWorkout({ ...buildSessionFields(), id: WATCH_SESSION_ID }, []);

  async function receiveWatchRide({ isWorkoutSaved }: { isWorkoutSaved: boolean }) {
    await storeWatchReport(database, buildWatchReport(0, { status: 'finished', isWorkoutSaved }), START_MS);
    await reconcileWatchSessions(database, { nowMs: START_MS, unsavedSessionId: null });
  }

  it('gets a workout from the phone when the watch wrote none', async () => {
    await receiveWatchRide({ isWorkoutSaved: false });

    await reconcileWorkouts();

    expect(healthStore.workouts).toHaveLength(1);
  });

  it('keeps the workout that the watch wrote', async () => {
    healthStore.workouts = [watchWorkout];
    await receiveWatchRide({ isWorkoutSaved: true });

    await reconcileWorkouts();

    expect(healthStore.workouts).toEqual([watchWorkout]);
  });

  it('has the watch’s workout replaced after a trim made months later', async () => {
    healthStore.workouts = [watchWorkout];
    await receiveWatchRide({ isWorkoutSaved: true });
    await trimSession(WATCH_SESSION_ID, 4);

    await reconcileWorkouts('2027-09-01');

    expect(healthStore.workouts).toMatchObject([{ startMs: START_MS + 4000 }]);
  });

  it('has the watch’s workout deleted, also when it reaches the phone after the deletion', async () => {
    await receiveWatchRide({ isWorkoutSaved: true });
    await deleteSession(database, WATCH_SESSION_ID);
    await reconcileWorkouts();
    healthStore.workouts = [watchWorkout];

    await reconcileWorkouts();

    expect(healthStore.workouts).toEqual([]);
  });

  it('is no longer looked for two days after its deletion', async () => {
    await receiveWatchRide({ isWorkoutSaved: true });
    await deleteSession(database, WATCH_SESSION_ID);

    await reconcileWorkouts('2027-05-16');

    expect(await listOrphanedWatchSessions(database)).toEqual([]);
  });
});
