import { buildWatchReport, WATCH_SESSION_ID } from '@ride/core/test/buildWatchReport';
import { buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import { MS_PER_HOUR } from '@ride/core/time/durations';
import { SEQUENCE_NUMBERS_PER_PART, type WatchReport } from '@ride/core/watch/watchMessages';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import type { ClientDatabase } from '../database/ClientDatabase';
import { updatePreferences } from '../preferences/preferences';
import { listPendingData } from '../recording/pendingData';
import { findSession } from '../sessions/findSession';
import { sessions } from '../sessions/sessionSchema';
import { createSession, deleteSession } from '../sessions/sessionWrites';
import { reconcileWatchSessions } from './reconcileWatchSessions';
import { storeWatchReport } from './storeWatchReport';

const NOW_MS = Date.parse('2027-05-14T08:00:00.000Z');

let database: ClientDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function receiveReports(reports: WatchReport[], unsavedSessionId: string | null = null) {
  for (const report of reports) {
    await storeWatchReport(database, report, NOW_MS);
    await reconcileWatchSessions(database, { nowMs: NOW_MS, unsavedSessionId });
  }
}

const findWatchSession = () => findSession(database, WATCH_SESSION_ID);
const listPendingSources = async () => (await listPendingData(database)).map((row) => row.source).sort();

describe('a ride started on the watch', () => {
  const firstReport = buildWatchReport(0);
  const secondReport = buildWatchReport(1);
  const finalReport = buildWatchReport(2, { status: 'finished', energyKcal: 17.6 });
  const reports = [firstReport, secondReport, finalReport];

  it('is not saved before its final report', async () => {
    await receiveReports([firstReport, secondReport]);

    expect(await findWatchSession()).toBeNull();
  });

  it('is saved with its route, heart rate and energy', async () => {
    await receiveReports(reports);

    expect(await findWatchSession()).toMatchObject({
      source: 'watch',
      startedAt: '2027-05-14T07:00:00.000Z',
      elapsedSec: 180,
      distanceM: expect.closeTo(398, -1),
      averageHeartRateBpm: 120,
      energyKcal: 18,
    });
  });

  it('yields the same single session for any order and repetition of its reports', async () => {
    const schedules = fc.shuffledSubarray([...reports, ...reports], { minLength: 6 });
    await fc.assert(
      fc.asyncProperty(schedules, async (schedule) => {
        database = await createTestDatabase();

        await receiveReports(schedule);

        expect(await database.orm.select().from(sessions)).toMatchObject([
          { elapsedSec: 180, distanceM: expect.closeTo(398, -1), energyKcal: 18 },
        ]);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('waits for the watch while a report is missing', async () => {
    await receiveReports([firstReport, finalReport]);

    expect(await listPendingSources()).toEqual(['motion', 'watch']);
  });

  it('waits only for the motion log once every report has arrived', async () => {
    await receiveReports([firstReport, finalReport, secondReport]);

    expect(await listPendingSources()).toEqual(['motion']);
  });

  it.each([
    ['missing report', [firstReport, finalReport], secondReport],
    ['duplicate', reports, finalReport],
  ])('stays deleted when a %s arrives', async (_name, earlyReports, lateReport) => {
    await receiveReports(earlyReports);
    await deleteSession(database, WATCH_SESSION_ID);

    await receiveReports([lateReport]);

    expect(await findWatchSession()).toBeNull();
  });

  it('is saved without a final report after 48 hours of silence', async () => {
    await receiveReports([firstReport, secondReport]);

    await reconcileWatchSessions(database, { nowMs: NOW_MS + 48 * MS_PER_HOUR, unsavedSessionId: null });

    expect(await findWatchSession()).toMatchObject({ elapsedSec: 120 });
  });

  it('excludes its pauses from time and distance', async () => {
    const pauses = [{ startOffsetSec: 59.5, endOffsetSec: 119.5 }];

    await receiveReports([firstReport, secondReport, { ...finalReport, pauses }]);

    expect(await findWatchSession()).toMatchObject({ elapsedSec: 120, distanceM: expect.closeTo(262, -1) });
  });

  it('keeps a final pause within its duration after rounding', async () => {
    const pauses = [{ startOffsetSec: 170, endOffsetSec: 180.00012 }];

    await receiveReports([{ ...finalReport, offsetSec: 180.00012, pauses }]);

    expect(await findWatchSession()).toMatchObject({ durationSec: 180, pauses: [{ endOffsetSec: 180 }] });
  });

  it.each([null, 0, -5])('has no calories when the watch reports %s', async (energyKcal) => {
    await receiveReports([{ ...finalReport, energyKcal }]);

    expect(await findWatchSession()).toMatchObject({ energyKcal: null });
  });

  it.each([
    { activity: 'a drive', speedMps: 20, expectedElapsedSec: 900 },
    { activity: 'a long canter', speedMps: 7, expectedElapsedSec: 1200 },
  ])(
    'keeps $expectedElapsedSec s when 15 minutes of riding end with 5 of $activity',
    async ({ speedMps, expectedElapsedSec }) => {
      const minutes = Array.from({ length: 20 }, (_, index) => buildWatchReport(index));
      const locationFixes = minutes
        .flatMap((report) => report.locationFixes)
        // The rider stands still for the 10 seconds before the last stretch.
        .map((fix) => (fix.offsetSec >= 890 ? { ...fix, speedMps: 0 } : fix))
        .map((fix) =>
          fix.offsetSec < 900
            ? fix
            : { ...fix, speedMps, latitude: 50.018 + ((fix.offsetSec - 900) * speedMps) / 111_195 },
        );

      await receiveReports([{ ...finalReport, offsetSec: 1200, locationFixes }]);

      expect(await findWatchSession()).toMatchObject({ durationSec: 1200, elapsedSec: expectedElapsedSec });
    },
  );

  it('is saved when it ends in its first second', async () => {
    await receiveReports([buildWatchReport(0, { status: 'finished', offsetSec: 0, locationFixes: [] })]);

    expect(await findWatchSession()).toMatchObject({ elapsedSec: 0 });
  });

  it('follows the default ride visibility', async () => {
    await updatePreferences(database, { areNewRidesPrivate: true });

    await receiveReports(reports);

    expect(await findWatchSession()).toMatchObject({ isPrivate: true });
  });
});

describe('a session started on the phone', () => {
  const finalReport = buildWatchReport(0, { source: 'phone', status: 'finished', energyKcal: 6 });

  async function savePhoneSession() {
    const session = { ...buildSessionFields(), id: WATCH_SESSION_ID };
    await createSession(database, session, buildTrackPoints(60, { heartRateBpm: null }));
    await reconcileWatchSessions(database, { nowMs: NOW_MS, unsavedSessionId: null });
  }

  it('gets the heart rate and energy that arrived before it was saved', async () => {
    await receiveReports([finalReport], WATCH_SESSION_ID);

    await savePhoneSession();

    expect(await findWatchSession()).toMatchObject({ averageHeartRateBpm: 120, energyKcal: 6 });
  });

  it('is not created from reports after it was discarded', async () => {
    await receiveReports([finalReport]);

    expect(await findWatchSession()).toBeNull();
  });

  describe('that was resumed after Finish', () => {
    const resumedReport = buildWatchReport(1, {
      source: 'phone',
      sequenceNumber: SEQUENCE_NUMBERS_PER_PART,
      energyKcal: 2,
    });
    const resumedFinalReport = buildWatchReport(2, {
      source: 'phone',
      sequenceNumber: SEQUENCE_NUMBERS_PER_PART + 1,
      status: 'finished',
      energyKcal: 10,
    });

    it.each([
      ['in order', [finalReport, resumedReport]],
      ['in reverse order', [resumedReport, finalReport]],
    ])('gets the energy of both parts when the reports before the save arrive %s', async (_name, reports) => {
      await receiveReports(reports, WATCH_SESSION_ID);
      await savePhoneSession();

      await receiveReports([resumedFinalReport]);

      expect(await findWatchSession()).toMatchObject({ energyKcal: 16 });
    });

    it.each([
      ['no report', [finalReport, resumedReport, resumedFinalReport], []],
      ['a report of the second part', [finalReport, resumedFinalReport], ['watch']],
    ])('waits accordingly when %s is missing', async (_name, reports, expectedSources) => {
      await receiveReports(reports, WATCH_SESSION_ID);

      await savePhoneSession();

      expect(await listPendingSources()).toEqual(expectedSources);
    });
  });
});
