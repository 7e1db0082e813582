import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buildGpx } from '@ride/activity-files/test/activityFixtures';
import { NetworkError } from '@ride/client/api/ApiClient';
import { listHorses } from '@ride/client/horses/horseQueries';
import { loadTrack } from '@ride/client/sessions/loadTrack';
import { SyncClient } from '@ride/client/sync/SyncClient';
import { getSyncState } from '@ride/client/sync/syncQueries';
import { pullRoute } from '@ride/core/api/syncRoutes';
import { buildHorseFields, buildTrackPoints } from '@ride/core/test/factories';
import { MS_PER_MINUTE } from '@ride/core/time/durations';
import { sql, type Table } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createHeadlessPhone, type HeadlessPhone } from '../../../dev/createHeadlessPhone';
import { createLocalSession, createRider } from '../../../test/factories';
import { getStatus, importContent, listSessions, uploadContent } from '../../../test/importHelpers';
import { interceptRequest, loseResponse } from '../../../test/networkFaults';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { horses } from '../horses/horseSchema';
import { maintainImportsJob } from '../imports/importJobs';
import { imports } from '../imports/importSchema';
import { trackChunks } from '../sessions/sessionSchema';

const server = await setUpTestServer();

describe('a first sync', () => {
  /** Each of the 256 buckets holds 4 horses, so the pages of 400 rows hold 100, 100 and 56 buckets. */
  async function createPhoneWithThreePages() {
    const phone = await createRider(server);
    const rows = Array.from({ length: 1024 }, (_, index) => ({
      ...buildHorseFields(),
      id: randomUUID().slice(0, -2) + (index % 256).toString(16).padStart(2, '0'),
      ownerId: phone.userId,
    }));
    await server.database.insert(horses).values(rows);
    return phone;
  }

  async function interruptSecondPage(phone: HeadlessPhone) {
    interceptRequest(phone, pullRoute.url, loseResponse, 1);
    await expect(phone.sync()).rejects.toThrow(NetworkError);
  }

  /** Syncs with a new client, as a launch of the app does, and returns the arguments of onPullProgress. */
  async function collectPullProgress({ database, apiClient }: HeadlessPhone) {
    const fractions: number[] = [];
    await new SyncClient({
      database,
      apiClient,
      appVersion: 'headless',
      uploadFiles: () => Promise.resolve(),
      onPullProgress: (fraction) => fractions.push(fraction),
    }).sync();
    return fractions;
  }

  it('reports progress after each page', async () => {
    const phone = await createPhoneWithThreePages();

    expect(await collectPullProgress(phone)).toEqual([100 / 256, 200 / 256, 1]);
  });

  it('continues its progress after an interruption', async () => {
    const phone = await createPhoneWithThreePages();
    await interruptSecondPage(phone);

    expect(await collectPullProgress(phone)).toEqual([200 / 256, 1]);
  });

  it('resumes at the first unfinished bucket', async () => {
    const phone = await createPhoneWithThreePages();
    await interruptSecondPage(phone);
    const bucketIndexes: number[] = [];
    phone.network.send = async (url, init) => {
      const response = await fetch(url, init);
      const { buckets } = pullRoute.schema.response[200].parse(await response.clone().json());
      bucketIndexes.push(...buckets.map(({ bucketIndex }) => bucketIndex));
      return response;
    };

    await phone.createSyncClient().sync();

    expect(bucketIndexes).toEqual(Array.from({ length: 156 }, (_, index) => 100 + index));
  });

  it('ends with every row after an interruption', async () => {
    const phone = await createPhoneWithThreePages();
    await interruptSecondPage(phone);

    await phone.createSyncClient().sync();

    expect(await listHorses(phone.database)).toHaveLength(1024);
  });
});

describe('a full disk under PostgreSQL', async () => {
  // The server logs each of these failures.
  server.app.log.level = 'silent';
  await server.database.execute(sql`create function raise_disk_full() returns trigger language plpgsql
    as $$ begin raise disk_full; end $$`);

  /** While `action` runs, every insert into `table` fails with SQLSTATE 53100. Returns the settled result. */
  async function runWithFullDisk(table: Table, action: () => Promise<unknown>) {
    await server.database.execute(
      sql`create trigger disk_full before insert on ${table} execute function raise_disk_full()`,
    );
    const [result] = await Promise.allSettled([action()]);
    await server.database.execute(sql`drop trigger disk_full on ${table}`);
    return result;
  }

  async function failTrackUpload() {
    const phone = await createRider(server);
    const sessionId = await createLocalSession(phone, {}, buildTrackPoints(600));
    return { phone, sessionId, result: await runWithFullDisk(trackChunks, () => phone.sync()) };
  }

  async function failImportUpload() {
    const rider = await createRider(server);
    return { rider, result: await runWithFullDisk(imports, () => uploadContent(rider, buildGpx())) };
  }

  it.each([
    ['a track', failTrackUpload],
    ['an import', failImportUpload],
  ])('returns 507 for the upload of %s', async (_name, failUpload) => {
    const { result } = await failUpload();

    expect(result).toMatchObject({ reason: { statusCode: 507, code: 'storage_full' } });
  });

  it('marks the session of a refused track failed', async () => {
    const { phone, sessionId } = await failTrackUpload();

    expect(await getSyncState(phone.database, sessionId)).toBe('failed');
  });

  it('stores every point of a refused track on the next sync', async () => {
    const { phone, sessionId } = await failTrackUpload();

    await phone.sync();

    const { database, apiClient } = await createHeadlessPhone(server, phone.userId);
    const track = { id: sessionId, trackRevision: 0, trackChunkCount: 2 };
    expect(await loadTrack(database, apiClient, track)).toEqual(buildTrackPoints(600));
  });

  it('keeps no file of a refused import', async () => {
    const { rider } = await failImportUpload();

    const directory = join(server.dependencies.storageDirectory, 'users', rider.userId, 'imports');
    expect(await readdir(directory)).toEqual([]);
  });

  it('imports a file on the retry of its failed job', async () => {
    const rider = await createRider(server);
    await runWithFullDisk(trackChunks, () => importContent(server, rider, buildGpx()));
    expect(await getStatus(rider)).toMatchObject({ isRunning: true });
    server.clock.advanceMs(6 * MS_PER_MINUTE);

    await maintainImportsJob.run(server.dependencies, {});
    await server.runJobs();

    expect(await listSessions(server, rider)).toMatchObject([{ source: 'import', isTrackStored: true }]);
  });
});
