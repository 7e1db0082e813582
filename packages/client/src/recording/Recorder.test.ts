import { FakeClock, TEST_INSTANT } from '@ride/core/test/FakeClock';
import { buildSteps, type Movement } from '@ride/core/test/simulator/movements';
import { SensorSimulator } from '@ride/core/test/simulator/SensorSimulator';
import { v4 as createUuid } from 'uuid';
import { describe, expect, it } from 'vitest';
import { createTestConnection } from '../../test/createTestDatabase';
import { openClientDatabase } from '../database/openClientDatabase';
import { findSession } from '../sessions/findSession';
import { findLocalTrack } from '../sessions/trackStorage';
import { findCheckpoint } from './checkpoints';
import { listPendingData } from './pendingData';
import { Recorder } from './Recorder';
import { recordingIncrements } from './recordingSchema';

const NO_SAMPLES = { motionSamples: [], locationFixes: [], altitudeSamples: [], heartRateSamples: [] };

async function startRecording() {
  const connection = await createTestConnection();
  const database = await openClientDatabase(connection, createUuid());
  const clock = new FakeClock();
  const dependencies = { database, clock, onChange: () => undefined };
  const details = {
    horseId: null,
    title: null,
    rideType: null,
    notes: '',
    isPrivate: false,
    isRouteShared: false,
  };
  const identity = { id: createUuid(), startedAt: TEST_INSTANT, timeZone: 'Europe/London' };
  const recorder = new Recorder(dependencies, {
    setup: { ...identity, ...details, kind: 'ride', planGuide: null },
  });
  const simulator = new SensorSimulator({ seed: 1 });

  async function simulateMovement(movement: Movement, durationSec: number, target = recorder) {
    for (const step of buildSteps(movement, durationSec)) {
      clock.advanceMs(1000);
      target.addBatch(simulator.createBatch(step, target.analyzer.offsetSec));
      // On a phone, a checkpoint completes before the next batch.
      await new Promise(setImmediate);
    }
  }

  async function recoverRecorder() {
    const checkpoint = await findCheckpoint(database);
    if (!checkpoint) throw new Error('the database holds no checkpoint');
    return new Recorder(dependencies, checkpoint);
  }

  async function finishAndSave(target = recorder) {
    await target.finish();
    const trim = target.state.status === 'finished' ? target.state.result.trimProposal : null;
    await target.save({ trim, hasMotionLog: true });
    const session = await findSession(database, identity.id);
    if (!session) throw new Error(`session ${identity.id} was not saved`);
    return session;
  }

  return { connection, database, clock, recorder, simulateMovement, recoverRecorder, finishAndSave };
}

describe('saving', () => {
  it('stores a minute of walk and a minute of trot with one transition', async () => {
    const { simulateMovement, finishAndSave } = await startRecording();
    await simulateMovement('walk', 60);
    await simulateMovement('trot', 60);
    expect(await finishAndSave()).toMatchObject({
      elapsedSec: 120,
      walkSec: expect.closeTo(60, -0.5),
      trotSec: expect.closeTo(60, -0.5),
      transitionCount: 1,
    });
  });

  it('stores the totals that the live view showed', async () => {
    const { recorder, simulateMovement, finishAndSave } = await startRecording();
    await simulateMovement('canter', 90);
    const { distanceM, elapsedSec } = recorder.analyzer.getLiveFigures();
    expect(await finishAndSave()).toMatchObject({ distanceM, elapsedSec });
  });

  it('counts 600 s for a pause at 600 s and a finish at 7,200 s', async () => {
    const { recorder, simulateMovement, finishAndSave } = await startRecording();
    await simulateMovement('walk', 600);
    await recorder.pause();
    recorder.addBatch({ ...NO_SAMPLES, endOffsetSec: 7200 });
    expect(await finishAndSave()).toMatchObject({ elapsedSec: 600, durationSec: 7200 });
  });

  it('keeps 120 ordered seconds when the wall clock is set back an hour', async () => {
    const { database, clock, simulateMovement, finishAndSave } = await startRecording();
    await simulateMovement('trot', 60);
    clock.advanceMs(-3_600_000);
    await simulateMovement('trot', 60);
    const points = await findLocalTrack(database, await finishAndSave());
    expect(points?.map((point) => point.offsetSec)).toEqual(Array.from({ length: 120 }, (_, index) => index));
  });

  it('leaves the drive home out of the maximum speed', async () => {
    const { simulateMovement, finishAndSave } = await startRecording();
    await simulateMovement('trot', 600);
    await simulateMovement('halt', 30);
    await simulateMovement('driving', 180);
    expect((await finishAndSave()).maxSpeedMps).toBeLessThan(4);
  });

  it('waits for the motion log when the app was suspended', async () => {
    const { database, recorder, finishAndSave } = await startRecording();
    recorder.addBatch({ ...NO_SAMPLES, endOffsetSec: 600 });
    await finishAndSave();
    expect(await listPendingData(database)).toMatchObject([{ source: 'motion' }]);
  });

  it('stores a recording that is finished before its first batch', async () => {
    const { finishAndSave } = await startRecording();
    expect(await finishAndSave()).toMatchObject({ elapsedSec: 0 });
  });

  it('leaves no checkpoint', async () => {
    const { database, recorder, simulateMovement, finishAndSave } = await startRecording();
    await simulateMovement('walk', 10);
    await finishAndSave();
    await recorder.writeCheckpoint();
    expect(await findCheckpoint(database)).toBeNull();
  });

  it('finishes by itself at 48 hours', async () => {
    const { recorder } = await startRecording();
    recorder.addBatch({ ...NO_SAMPLES, endOffsetSec: 200_000 });
    expect(recorder.state).toMatchObject({ status: 'finished', result: { durationSec: 172_800 } });
  });
});

describe('resuming', () => {
  it('continues a finished recording, and counts the time in between as a pause', async () => {
    const { recorder, clock, simulateMovement, finishAndSave } = await startRecording();
    await simulateMovement('walk', 30);
    await recorder.finish();
    clock.advanceMs(100_000);
    await recorder.resume(recorder.estimateOffsetSec());
    await simulateMovement('trot', 30);
    expect(await finishAndSave()).toMatchObject({
      durationSec: 160,
      elapsedSec: 60,
      walkSec: 30,
      trotSec: 30,
    });
  });

  it('ends the inactivity episode from before the pause', async () => {
    const { recorder, simulateMovement } = await startRecording();
    await simulateMovement('driving', 130);
    await recorder.pause();
    await recorder.resume();
    expect(recorder.inactivityDetector.currentEpisode).toBeNull();
  });
});

describe('recovery', () => {
  it.each([5, 21, 24, 59])('loses less than 5 s in a kill after %i s', async (durationSec) => {
    const { simulateMovement, recoverRecorder } = await startRecording();
    await simulateMovement('trot', durationSec);
    expect((await recoverRecorder()).analyzer.points.length).toBeGreaterThan(durationSec - 5);
  });

  it('restores the live totals', async () => {
    const { recorder, simulateMovement, recoverRecorder } = await startRecording();
    await simulateMovement('walk', 30);
    await simulateMovement('canter', 30);
    const { distanceM, elapsedSec } = recorder.analyzer.getLiveFigures();
    expect((await recoverRecorder()).analyzer.getLiveFigures()).toMatchObject({ distanceM, elapsedSec });
  });

  it('restores a finished recording with the same result', async () => {
    const { recorder, simulateMovement, recoverRecorder } = await startRecording();
    await simulateMovement('walk', 33);
    await recorder.pause();
    await simulateMovement('walk', 20);
    await recorder.resume();
    await simulateMovement('trot', 41);
    await recorder.finish();
    expect((await recoverRecorder()).state).toEqual(recorder.state);
  });

  it.each([
    [600_000, 660],
    [-3_600_000, 60],
  ])('counts no time while the app was closed for %i ms', async (closedMs, durationSec) => {
    const { clock, simulateMovement, recoverRecorder, finishAndSave } = await startRecording();
    await simulateMovement('trot', 30);
    clock.advanceMs(closedMs);
    const recovered = await recoverRecorder();
    await recovered.resume(recovered.estimateOffsetSec());
    await simulateMovement('trot', 30, recovered);
    expect(await finishAndSave(recovered)).toMatchObject({ elapsedSec: 60, durationSec });
  });

  it('finishes a recording that started over 48 hours ago', async () => {
    const { clock, simulateMovement, recoverRecorder } = await startRecording();
    await simulateMovement('trot', 30);
    clock.advanceMs(48 * 3_600_000);
    expect((await recoverRecorder()).state).toMatchObject({
      status: 'finished',
      result: { durationSec: 30 },
    });
  });

  it('finds nothing after a discard', async () => {
    const { database, recorder, simulateMovement } = await startRecording();
    await simulateMovement('trot', 10);
    await recorder.discard();
    expect(await findCheckpoint(database)).toBeNull();
  });

  it('stores only the 5 new points in each checkpoint', async () => {
    const { database, simulateMovement } = await startRecording();
    await simulateMovement('trot', 300);
    const increments = await database.orm.select().from(recordingIncrements);
    expect(new Set(increments.map(({ points }) => points.offsetSec.length))).toEqual(new Set([5]));
  });
});

describe('a full disk', () => {
  it('is reported', async () => {
    const { connection, recorder, simulateMovement } = await startRecording();
    connection.isDiskFull = true;
    await simulateMovement('trot', 5);
    expect(recorder.storageError).toBeInstanceOf(Error);
  });

  it('loses no point once a checkpoint succeeds again', async () => {
    const { connection, simulateMovement, recoverRecorder } = await startRecording();
    await simulateMovement('trot', 10);
    connection.isDiskFull = true;
    await simulateMovement('trot', 30);
    connection.isDiskFull = false;
    await simulateMovement('trot', 5);
    expect((await recoverRecorder()).analyzer.points).toHaveLength(45);
  });

  it('keeps the recording for a second attempt to save', async () => {
    const { connection, simulateMovement, finishAndSave } = await startRecording();
    await simulateMovement('trot', 20);
    connection.isDiskFull = true;
    await expect(finishAndSave()).rejects.toThrow();
    connection.isDiskFull = false;
    expect(await finishAndSave()).toMatchObject({ elapsedSec: 20 });
  });
});
