import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { buildFit, buildGpx, buildTcx, FIXTURE_START_TIME } from '@ride/activity-files/test/activityFixtures';
import { uploadImport } from '@ride/client/imports/uploadImport';
import { findSession } from '@ride/client/sessions/findSession';
import { loadTrack } from '@ride/client/sessions/loadTrack';
import {
  clearImportsRoute,
  getImportStatusRoute,
  listImportResultsRoute,
  type ImportOptions,
  type ImportOutcome,
} from '@ride/core/imports/importRoutes';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createRider, createSyncedHorse, createSyncedSession, type TestRider } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { buildZip } from '../../../test/zipFiles';
import { sessions } from '../sessions/sessionSchema';
import { maintainImportsJob } from './importJobs';
import { importNextFiles, MAX_FILE_COUNT_PER_JOB } from './importNextFiles';
import { getImportDirectory, getUploadPath } from './importPaths';
import { imports } from './importSchema';

const server = await setUpTestServer();

function uploadContent(rider: TestRider, content: string | Buffer, options: Partial<ImportOptions> = {}) {
  const sourceUri = URL.createObjectURL(new Blob([Buffer.from(content)]));
  return uploadImport(rider, sourceUri, {
    fileName: 'upload',
    kindRule: 'from_file',
    timeZone: 'Europe/London',
    ...options,
  });
}

async function importContent(rider: TestRider, content: string | Buffer, options?: Partial<ImportOptions>) {
  await uploadContent(rider, content, options);
  await server.runJobs();
}

const getStatus = (rider: TestRider) => rider.apiClient.request(getImportStatusRoute, {});
const listSessions = (rider: TestRider) =>
  server.database.select().from(sessions).where(eq(sessions.userId, rider.userId));
const getStartTime = (dayIndex: number) => new Date(Date.UTC(2026, 0, 1 + dayIndex)).toISOString();

async function listResults(rider: TestRider, outcome: ImportOutcome, pageIndex = 0) {
  return (await rider.apiClient.request(listImportResultsRoute, { querystring: { outcome, pageIndex } }))
    .results;
}

function buildRideArchive(rideCount: number) {
  const files = Array.from({ length: rideCount }, (_, index) => [
    `${index}.gpx`,
    buildGpx({ startTime: getStartTime(index), pointCount: 5 }),
  ]);
  return buildZip(Object.fromEntries(files));
}

describe('one file', () => {
  it('becomes a ride on the chosen horse, with its track', async () => {
    const rider = await createRider(server);
    const horseId = await createSyncedHorse(rider);

    await importContent(rider, buildGpx(), { horseId });
    await rider.sync();

    const [result] = await listResults(rider, 'imported');
    const session = await findSession(rider.database, result?.session?.id ?? '');
    expect(session).toMatchObject({
      kind: 'ride',
      source: 'import',
      horseId,
      isInHorseHistory: true,
      title: 'Forêt de Rambouillet',
      startedAt: FIXTURE_START_TIME,
      distanceM: expect.closeTo(266.9, 1),
      gaitSegments: [],
    });
    expect(session && (await loadTrack(rider.database, rider.apiClient, session))).toHaveLength(61);
  });

  it.each([
    ['from_file', 'bike'],
    ['always_ride', 'ride'],
  ] as const)('with kindRule %s imports a cycling file as a %s', async (kindRule, kind) => {
    const rider = await createRider(server);

    await importContent(rider, buildTcx(), { kindRule });

    expect(await listSessions(rider)).toMatchObject([{ kind }]);
  });

  it('takes its local date from the time zone of the phone', async () => {
    const rider = await createRider(server);

    await importContent(rider, buildGpx(), { timeZone: 'Pacific/Honolulu' });

    expect(await listSessions(rider)).toMatchObject([{ localStartDate: '2027-05-11' }]);
  });

  it.each(['Route 2027-05-12 9:00am', 'x'.repeat(81)])('gets no title from the name %s', async (name) => {
    const rider = await createRider(server);

    await importContent(rider, buildGpx({ name }));

    expect(await listSessions(rider)).toMatchObject([{ title: null }]);
  });

  it('leaves no upload on the disk', async () => {
    const rider = await createRider(server);

    await importContent(rider, buildGpx());

    expect(
      await readdir(join(server.dependencies.storageDirectory, 'users', rider.userId, 'imports')),
    ).toEqual([]);
  });
});

describe('a duplicate', () => {
  it('adds nothing when the recording is imported again in another format', async () => {
    const rider = await createRider(server);
    await importContent(rider, buildGpx());

    await importContent(rider, buildTcx());

    expect((await getStatus(rider)).outcomeCounts).toEqual({ imported: 1, duplicate: 1, skipped: 0 });
  });

  it('is recognized by its overlap with a recorded session', async () => {
    const rider = await createRider(server);
    const id = await createSyncedSession(rider, { startedAt: '2027-05-12T07:55:00.000Z' });

    await importContent(rider, buildGpx());

    expect(await listResults(rider, 'duplicate')).toMatchObject([{ session: { id } }]);
  });

  it("is not another rider's session", async () => {
    const rider = await createRider(server);
    await importContent(await createRider(server), buildGpx());

    await importContent(rider, buildGpx());

    expect(await listSessions(rider)).toHaveLength(1);
  });
});

describe('an archive', () => {
  it('imports every format, also from an inner archive, and ignores other files', async () => {
    const rider = await createRider(server);
    const archive = await buildZip({
      'activities/CHÂTEAU.GPX': buildGpx({ startTime: getStartTime(0) }),
      'activities/2.fit.gz': gzipSync(buildFit({ startTime: getStartTime(1) })),
      'uploads/part1.zip': await buildZip({ '3.tcx': buildTcx({ startTime: getStartTime(2) }) }),
      '__MACOSX/._1.gpx': 'metadata',
      'profile.csv': 'name',
    });

    await importContent(rider, archive);

    expect(await listResults(rider, 'imported')).toMatchObject([
      { fileName: 'CHÂTEAU.GPX' },
      { fileName: '2.fit.gz' },
      { fileName: '3.tcx' },
    ]);
  });

  it('continues after bad files and names each cause', async () => {
    const rider = await createRider(server);
    const files = {
      'cut.gpx': buildGpx().slice(0, 900),
      'inner.zip': 'PK',
      'text.tcx': 'text',
      'good.gpx': buildGpx(),
    };

    await importContent(rider, await buildZip(files));

    expect(await listSessions(rider)).toHaveLength(1);
    expect(await listResults(rider, 'skipped')).toMatchObject([
      { fileName: 'cut.gpx', skipReason: 'damaged' },
      { fileName: 'inner.zip', skipReason: 'damaged' },
      { fileName: 'text.tcx', skipReason: 'not_an_activity' },
    ]);
  });

  it('imports more files than one job handles', async () => {
    const rider = await createRider(server);

    await importContent(rider, await buildRideArchive(MAX_FILE_COUNT_PER_JOB + 2));

    expect(await getStatus(rider)).toMatchObject({
      isRunning: false,
      fileCount: 52,
      outcomeCounts: { imported: 52 },
    });
    expect(await listResults(rider, 'imported', 2)).toMatchObject([
      { fileName: '50.gpx' },
      { fileName: '51.gpx' },
    ]);
  });

  /** Eleven entries that each declare 49 MB in the central directory. */
  async function buildOversizedArchive() {
    const archive = await buildRideArchive(11);
    const signature = 'PK\x01\x02';
    for (let index = archive.indexOf(signature); index >= 0; index = archive.indexOf(signature, index + 1))
      archive.writeUInt32LE(49 * 1024 * 1024, index + 24);
    return archive;
  }

  function buildCrowdedArchive() {
    const files = Array.from({ length: 5001 }, (_, index) => [`${index}.gpx`, '']);
    return buildZip(Object.fromEntries(files), { compress: false });
  }

  it.each([
    ['damaged', async () => (await buildRideArchive(2)).subarray(0, 500)],
    ['no_activity_files', () => buildZip({ 'photo.jpg': 'jpeg' })],
    ['too_many_files', buildCrowdedArchive],
    ['archive_too_large', buildOversizedArchive],
  ])('is refused as a whole with the reason %s', async (skipReason, buildArchive) => {
    const rider = await createRider(server);

    await importContent(rider, await buildArchive(), { fileName: 'rides.zip' });

    expect(await listResults(rider, 'skipped')).toMatchObject([{ fileName: 'rides.zip', skipReason }]);
  });

  it('is refused by its content-length over 500 MB, before its body is sent', async () => {
    const rider = await createRider(server);
    const upload = request(`${server.baseUrl}/v1/imports?fileName=a.zip&kindRule=from_file&timeZone=UTC`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${rider.credentials.accessToken}`,
        'content-type': 'application/octet-stream',
        'content-length': 501 * 1024 * 1024,
      },
    });
    upload.flushHeaders();

    const body = await new Promise((resolve) => upload.on('response', (response) => resolve(json(response))));
    upload.destroy();

    expect(body).toMatchObject({ error: { code: 'archive_too_large' } });
  });
});

describe('the job', () => {
  it('imports each file once when two instances run it at the same time', async () => {
    const rider = await createRider(server);
    await uploadContent(rider, await buildRideArchive(5));
    const rows = await server.database.select().from(imports).where(eq(imports.userId, rider.userId));

    await Promise.all(
      [...rows, ...rows].map((row) =>
        importNextFiles(
          server.database,
          row,
          getUploadPath(getImportDirectory(server.dependencies.storageDirectory, row)),
        ),
      ),
    );

    expect(await listSessions(rider)).toHaveLength(5);
  });

  it('is replaced when a killed instance still holds its lock', async () => {
    const rider = await createRider(server);
    await uploadContent(rider, buildGpx());
    await server.database.execute(
      sql`update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed'`,
    );
    server.clock.setInstant(new Date(server.clock.getNowMs() + 6 * 60_000).toISOString());

    await maintainImportsJob.run(server.dependencies, {});
    await server.runJobs();

    expect(await listSessions(rider)).toHaveLength(1);
  });
});

describe('access', () => {
  it("returns 404 for another rider's horse", async () => {
    const horseId = await createSyncedHorse(await createRider(server));

    await expect(uploadContent(await createRider(server), buildGpx(), { horseId })).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it("shows no other rider's import", async () => {
    await importContent(await createRider(server), buildGpx());
    const otherRider = await createRider(server);

    expect(await getStatus(otherRider)).toMatchObject({ fileCount: 0, outcomeCounts: { imported: 0 } });
    expect(await listResults(otherRider, 'imported')).toEqual([]);
  });

  it('clears only the own results', async () => {
    const riders = [await createRider(server), await createRider(server)];
    for (const rider of riders) await importContent(rider, buildGpx());

    await riders[0]?.apiClient.request(clearImportsRoute, {});

    expect(await Promise.all(riders.map(getStatus))).toMatchObject([{ fileCount: 0 }, { fileCount: 1 }]);
  });
});
