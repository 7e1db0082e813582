import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buildGpx, buildTcx, FIXTURE_START_TIME } from '@ride/activity-files/test/activityFixtures';
import { findSession } from '@ride/client/sessions/findSession';
import { loadTrack } from '@ride/client/sessions/loadTrack';
import { clearImportsRoute } from '@ride/core/imports/importRoutes';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createRider, createSyncedHorse, createSyncedSession } from '../../../test/factories';
import {
  getStatus,
  importContent,
  listResults,
  listSessions,
  uploadContent,
} from '../../../test/importHelpers';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { imports } from './importSchema';

const server = await setUpTestServer();

describe('one file', () => {
  it('becomes a ride on the chosen horse, with its track', async () => {
    const rider = await createRider(server);
    const horseId = await createSyncedHorse(rider);

    await importContent(server, rider, buildGpx(), { horseId });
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

    await importContent(server, rider, buildTcx(), { kindRule });

    expect(await listSessions(server, rider)).toMatchObject([{ kind }]);
  });

  it('gets no horse when it is a fitness session', async () => {
    const rider = await createRider(server);

    await importContent(server, rider, buildTcx(), { horseId: await createSyncedHorse(rider) });

    expect(await listSessions(server, rider)).toMatchObject([{ kind: 'bike', horseId: null }]);
  });

  it('is skipped when it names another sport', async () => {
    const rider = await createRider(server);

    await importContent(server, rider, buildGpx({ sport: 'alpine_skiing' }));

    expect(await listResults(rider, 'skipped')).toMatchObject([{ skipReason: 'other_sport' }]);
  });

  it('is private when the rider keeps new rides private', async () => {
    const rider = await createRider(server);

    await importContent(server, rider, buildGpx(), { visibility: 'private' });

    expect(await listSessions(server, rider)).toMatchObject([{ isPrivate: true }]);
  });

  it('takes its local date from the time zone of the phone', async () => {
    const rider = await createRider(server);

    await importContent(server, rider, buildGpx(), { timeZone: 'Pacific/Honolulu' });

    expect(await listSessions(server, rider)).toMatchObject([{ localStartDate: '2027-05-11' }]);
  });

  it.each(['Route 2027-05-12 9:00am', '12-May-2027-0900', 'For\ufffdt', 'x'.repeat(81)])(
    'gets no title from the name %s',
    async (name) => {
      const rider = await createRider(server);

      await importContent(server, rider, buildGpx({ name }));

      expect(await listSessions(server, rider)).toMatchObject([{ title: null }]);
    },
  );

  it('leaves no upload on the disk', async () => {
    const rider = await createRider(server);

    await importContent(server, rider, buildGpx());

    expect(
      await readdir(join(server.dependencies.storageDirectory, 'users', rider.userId, 'imports')),
    ).toEqual([]);
  });
});

describe('a duplicate', () => {
  it('adds nothing when the recording is imported again in another format', async () => {
    const rider = await createRider(server);
    await importContent(server, rider, buildGpx());

    await importContent(server, rider, buildTcx());

    expect((await getStatus(rider)).outcomeCounts).toEqual({ imported: 1, duplicate: 1, skipped: 0 });
  });

  it('is recognized by its overlap with a recorded session', async () => {
    const rider = await createRider(server);
    const id = await createSyncedSession(rider, { startedAt: '2027-05-12T07:55:00.000Z' });

    await importContent(server, rider, buildGpx());

    expect(await listResults(rider, 'duplicate')).toMatchObject([{ session: { id } }]);
  });

  it.each([
    ['a session that covers under half of it', { startedAt: '2027-05-12T08:00:40.000Z' }],
    ['a manual entry at the same time', { startedAt: FIXTURE_START_TIME, source: 'manual' }],
  ] as const)('is not %s', async (_, overrides) => {
    const rider = await createRider(server);
    await createSyncedSession(rider, overrides);

    await importContent(server, rider, buildGpx());

    expect(await listResults(rider, 'imported')).toHaveLength(1);
  });

  it("is not another rider's session", async () => {
    const rider = await createRider(server);
    await importContent(server, await createRider(server), buildGpx());

    await importContent(server, rider, buildGpx());

    expect(await listSessions(server, rider)).toHaveLength(1);
  });
});

it('returns 429 while 1 GB of own uploads waits', async () => {
  const rider = await createRider(server);
  await uploadContent(rider, buildGpx());
  await server.database
    .update(imports)
    .set({ byteCount: 1024 ** 3 })
    .where(eq(imports.userId, rider.userId));

  await expect(uploadContent(rider, buildGpx())).rejects.toMatchObject({ statusCode: 429 });
});

describe('access', () => {
  it("returns 404 for another rider's horse", async () => {
    const horseId = await createSyncedHorse(await createRider(server));

    await expect(uploadContent(await createRider(server), buildGpx(), { horseId })).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it("counts no other rider's import", async () => {
    await importContent(server, await createRider(server), buildGpx());

    expect(await getStatus(await createRider(server))).toMatchObject({
      fileCount: 0,
      outcomeCounts: { imported: 0 },
    });
  });

  it("lists no other rider's result", async () => {
    await importContent(server, await createRider(server), buildGpx());

    expect(await listResults(await createRider(server), 'imported')).toEqual([]);
  });

  it('clears only the own results', async () => {
    const riders = [await createRider(server), await createRider(server)];
    for (const rider of riders) await importContent(server, rider, buildGpx());

    await riders[0]?.apiClient.request(clearImportsRoute, {});

    expect(await Promise.all(riders.map(getStatus))).toMatchObject([{ fileCount: 0 }, { fileCount: 1 }]);
  });
});
