import { openClientDatabase } from '@ride/client/database/openClientDatabase';
import { findSession } from '@ride/client/sessions/findSession';
import { createTestConnection } from '@ride/client/test/createTestDatabase';
import { buildWatchReport, WATCH_SESSION_ID } from '@ride/core/test/buildWatchReport';
import type { WatchReport } from '@ride/core/watch/watchMessages';
import contextFixture from '../../../ios/RideKit/Fixtures/phoneContext.json';
import { createTestDevice } from '../../../test/createTestDevice';
import { RecordingStore } from '../recording/RecordingStore';
import { WatchCoordinator } from './WatchCoordinator';

const { userId, horses } = contextFixture.account;

async function createPhone() {
  const device = createTestDevice();
  const connection = await createTestConnection();
  const database = await openClientDatabase(connection, userId);

  async function launchApp() {
    const recordingStore = new RecordingStore(database, device);
    const errors: unknown[] = [];
    const coordinator = new WatchCoordinator({
      ...device,
      database,
      recordingStore,
      onError: (error) => errors.push(error),
    });
    const stopCoordinator = coordinator.start();
    coordinator.setAccount({ userId, horses, unitSystem: 'metric', isHealthExportEnabled: true });
    await recordingStore.restore();
    await coordinator.processReports();

    /** Delivers a report about the phone's recording. */
    async function deliverReport(sequenceNumber: number, overrides: Partial<WatchReport>) {
      const sessionId = recordingStore.setup?.id;
      device.watchSession.receiveReport(
        buildWatchReport(sequenceNumber, { source: 'phone', sessionId, ...overrides }),
      );
      await coordinator.processReports();
    }
    return { recordingStore, coordinator, errors, stopCoordinator, deliverReport };
  }
  return { device, connection, database, launchApp };
}

async function startRun() {
  const phone = await createPhone();
  const app = await phone.launchApp();
  await app.recordingStore.start({ kind: 'run' });
  return { ...phone, ...app };
}

describe('reports of a watch ride', () => {
  const finalReport = buildWatchReport(0, { status: 'finished' });

  it('saves a ride whose reports arrived while the app was not running', async () => {
    const { device, database, launchApp } = await createPhone();
    device.watchSession.receiveReport(finalReport);

    await launchApp();

    expect(await findSession(database, WATCH_SESSION_ID)).toMatchObject({ source: 'watch', elapsedSec: 60 });
  });

  it('leaves another account’s reports in the inbox', async () => {
    const { device, launchApp } = await createPhone();
    const report = { ...finalReport, userId: '11111111-1111-4111-8111-111111111111' };
    device.watchSession.receiveReport(report);

    await launchApp();

    expect(await device.watchSession.listReports(report.userId)).toEqual([report]);
  });

  it('reports a full disk once, and saves the ride when there is space again', async () => {
    const { device, connection, database, launchApp } = await createPhone();
    device.watchSession.receiveReport(finalReport);
    connection.isDiskFull = true;
    const { coordinator, errors } = await launchApp();
    connection.isDiskFull = false;

    await coordinator.processReports();

    expect(errors).toHaveLength(1);
    expect(await findSession(database, WATCH_SESSION_ID)).not.toBeNull();
  });
});

describe('a recording on the phone', () => {
  it('is sent to the watch in the form that RideKit decodes', async () => {
    const { device, recordingStore } = await startRun();
    device.sensorRecorder.advance(10);
    await recordingStore.pause();
    device.sensorRecorder.advance(5);

    await recordingStore.resume();

    expect(device.watchSession.context).toEqual({
      ...contextFixture,
      sentAtMs: device.clock.getNowMs(),
      recording: {
        ...contextFixture.recording,
        sessionId: recordingStore.setup?.id,
        startedAtMs: device.clock.getNowMs() - 15_000,
      },
    });
  });

  it.each([
    ['pause', [0]],
    ['finish', [0, 100_000]],
  ] as const)(
    'resumed after %s has launched the watch app with the first numbers %j',
    async (command, expectedNumbers) => {
      const { device, launchApp } = await createPhone();
      const { watchSession } = device;
      const firstSequenceNumbers: unknown[] = [];
      watchSession.setStatus('installed');
      watchSession.launches.subscribe(() =>
        firstSequenceNumbers.push(watchSession.context?.recording?.firstSequenceNumber),
      );
      const { recordingStore } = await launchApp();
      await recordingStore.start({ kind: 'run' });
      await recordingStore[command]();
      device.sensorRecorder.advance(5);

      await recordingStore.resume();

      expect(firstSequenceNumbers).toEqual(expectedNumbers);
    },
  );

  it('ends at the watch’s time when the command wakes a suspended app', async () => {
    const { device, recordingStore, deliverReport } = await startRun();
    device.clock.advanceMs(600_000);

    await deliverReport(0, { status: 'finished', isStatusCommand: true, offsetSec: 540 });

    expect(recordingStore.result?.durationSec).toBe(540);
  });

  it('shows the watch’s heart rate live', async () => {
    const { device, recordingStore, deliverReport } = await startRun();
    device.sensorRecorder.advance(5);

    await deliverReport(0, { heartRateSamples: [{ offsetSec: 4, heartRateBpm: 133 }] });
    device.sensorRecorder.advance(1);

    expect(recordingStore.figures.heartRateBpm).toBe(133);
  });

  it.each(['paused', 'finished'] as const)('follows the command %s', async (status) => {
    const { recordingStore, deliverReport } = await startRun();

    await deliverReport(0, { status, isStatusCommand: true });

    expect(recordingStore.status).toBe(status);
  });

  it('ignores a command that a later one has overtaken', async () => {
    const { recordingStore, deliverReport } = await startRun();

    await deliverReport(1, { status: 'recording', isStatusCommand: true });
    await deliverReport(0, { status: 'paused', isStatusCommand: true });

    expect(recordingStore.status).toBe('recording');
  });

  it('continues when the system ends the watch’s workout', async () => {
    const { recordingStore, deliverReport } = await startRun();

    await deliverReport(0, { status: 'finished', isStatusCommand: false });

    expect(recordingStore.status).toBe('recording');
  });

  it('is not finished by a command while it awaits recovery', async () => {
    const { stopCoordinator, launchApp } = await startRun();
    stopCoordinator();
    const { recordingStore, deliverReport } = await launchApp();

    await deliverReport(0, { status: 'finished', isStatusCommand: true });

    expect(recordingStore.interruption).not.toBeNull();
  });
});

it('signs the watch out when it stops', async () => {
  const { device, stopCoordinator } = await startRun();

  stopCoordinator();

  expect(device.watchSession.context).toMatchObject({ account: null, recording: null });
});
