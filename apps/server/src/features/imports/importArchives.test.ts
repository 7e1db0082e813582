import { existsSync } from 'node:fs';
import { mkdir, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import {
  buildFit,
  buildGpx,
  buildHealthExportXml,
  buildTcx,
} from '@ride/activity-files/test/activityFixtures';
import { eq, sql } from 'drizzle-orm';
import { assert, describe, expect, it } from 'vitest';
import { createRider, type TestRider } from '../../../test/factories';
import {
  buildRideArchive,
  getStartTime,
  getStatus,
  importContent,
  listResults,
  listSessions,
  uploadContent,
} from '../../../test/importHelpers';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { buildZip } from '../../../test/zipFiles';
import { maintainImportsJob } from './importJobs';
import { importNextFiles, MAX_FILE_COUNT_PER_JOB } from './importNextFiles';
import { getImportDirectory, getPartialUploadDirectory, getUploadPath } from './importPaths';
import { imports } from './importSchema';

const server = await setUpTestServer();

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

    await importContent(server, rider, archive);

    expect(await listResults(rider, 'imported')).toMatchObject([
      { fileName: 'CHÂTEAU.GPX' },
      { fileName: '2.fit.gz' },
      { fileName: '3.tcx' },
    ]);
  });

  it('takes the sport of an Apple Health route from its workout', async () => {
    const rider = await createRider(server);
    const archive = await buildZip({
      'apple_health_export/export.xml': buildHealthExportXml({
        '1.gpx': 'Walking',
        '2.gpx': 'EquestrianSports',
      }),
      'apple_health_export/export_cda.xml': '<ClinicalDocument/>',
      'apple_health_export/workout-routes/1.gpx': buildGpx({ startTime: getStartTime(0) }),
      'apple_health_export/workout-routes/2.gpx': buildGpx({ startTime: getStartTime(1) }),
    });

    await importContent(server, rider, archive);

    expect(await listResults(rider, 'imported')).toMatchObject([
      { session: { kind: 'walk' } },
      { session: { kind: 'ride' } },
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

    await importContent(server, rider, await buildZip(files));

    expect(await listSessions(server, rider)).toHaveLength(1);
    expect(await listResults(rider, 'skipped')).toMatchObject([
      { fileName: 'cut.gpx', skipReason: 'damaged' },
      { fileName: 'inner.zip', skipReason: 'damaged' },
      { fileName: 'text.tcx', skipReason: 'not_an_activity' },
    ]);
  });

  it('imports more files than one job handles', async () => {
    const rider = await createRider(server);

    await importContent(server, rider, await buildRideArchive(MAX_FILE_COUNT_PER_JOB + 2));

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

    await importContent(server, rider, await buildArchive(), { fileName: 'rides.zip' });

    expect(await listResults(rider, 'skipped')).toMatchObject([{ fileName: 'rides.zip', skipReason }]);
  });

  it('is refused by its content-length over 500 MB, before its body is sent', async () => {
    const rider = await createRider(server);
    const upload = request(
      `${server.baseUrl}/v1/imports?fileName=a.zip&kindRule=from_file&visibility=visible&timeZone=UTC`,
      {
        method: 'POST',
        headers: {
          authorization: `Bearer ${rider.credentials.accessToken}`,
          'content-type': 'application/octet-stream',
          'content-length': 501 * 1024 * 1024,
        },
      },
    );
    upload.flushHeaders();

    const body = await new Promise((resolve) => upload.on('response', (response) => resolve(json(response))));
    upload.destroy();

    expect(body).toMatchObject({ error: { code: 'archive_too_large' } });
  });
});

describe('the job', () => {
  async function queueImport(rider: TestRider, archive: Buffer) {
    await uploadContent(rider, archive);
    const [row] = await server.database.select().from(imports).where(eq(imports.userId, rider.userId));
    assert(row);
    return { row, uploadPath: getUploadPath(getImportDirectory(server.dependencies.storageDirectory, row)) };
  }

  it('imports each file once when two instances run it at the same time', async () => {
    const rider = await createRider(server);
    const { row, uploadPath } = await queueImport(rider, await buildRideArchive(5));

    await Promise.all([
      importNextFiles(server.database, row, uploadPath),
      importNextFiles(server.database, row, uploadPath),
    ]);

    expect(await listSessions(server, rider)).toHaveLength(5);
  });

  it('finishes with a server error when the upload is lost between two jobs', async () => {
    const rider = await createRider(server);
    const { row, uploadPath } = await queueImport(rider, await buildRideArchive(MAX_FILE_COUNT_PER_JOB + 1));
    await importNextFiles(server.database, row, uploadPath);
    await rm(uploadPath);

    await server.runJobs();

    expect(await getStatus(rider)).toMatchObject({
      isRunning: false,
      outcomeCounts: { imported: 50, skipped: 1 },
    });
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

    expect(await listSessions(server, rider)).toHaveLength(1);
  });
});

it.each([
  ['keeps', 23, true],
  ['deletes', 25, false],
])('%s a partial upload that was last written %i hours ago', async (_, ageHours, isKept) => {
  const directory = getPartialUploadDirectory(server.dependencies.storageDirectory);
  const path = join(directory, `upload-${ageHours}`);
  const modifiedAt = new Date(server.clock.getNowMs() - ageHours * 3_600_000);
  await mkdir(directory, { recursive: true });
  await writeFile(path, 'PK');
  await utimes(path, modifiedAt, modifiedAt);

  await maintainImportsJob.run(server.dependencies, {});

  expect(existsSync(path)).toBe(isKept);
});
