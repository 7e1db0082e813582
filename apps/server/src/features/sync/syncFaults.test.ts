import { NetworkError } from '@ride/client/api/ApiClient';
import { findHorse, listHorses } from '@ride/client/horses/horseQueries';
import { createHorse, deleteHorse, updateHorse } from '@ride/client/horses/horseWrites';
import { findSession } from '@ride/client/sessions/findSession';
import { loadTrack } from '@ride/client/sessions/loadTrack';
import { deleteSession, replaceSessionTrack } from '@ride/client/sessions/sessionWrites';
import { requeueSession } from '@ride/client/sync/requeueRows';
import { countQueuedMutations, getSyncState, listRejectedMutations } from '@ride/client/sync/syncQueries';
import { sessionAnalysisSchema } from '@ride/core/sessions/sessionAnalysis';
import { buildHorseFields, buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createHeadlessPhone } from '../../../dev/createHeadlessPhone';
import {
  createLocalSession,
  createRider,
  createSyncedHorse,
  createSyncedSession,
  grantAccess,
} from '../../../test/factories';
import { interceptRequest, loseRequest, loseResponse } from '../../../test/networkFaults';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { horses } from '../horses/horseSchema';
import { sessions, trackChunks } from '../sessions/sessionSchema';

const server = await setUpTestServer();

const countStoredChunks = (sessionId: string) =>
  server.database.$count(trackChunks, eq(trackChunks.sessionId, sessionId));

describe('a lost response', () => {
  it('marks the waiting session failed', async () => {
    const phone = await createRider(server);
    const sessionId = await createLocalSession(phone);
    interceptRequest(phone, '/push', loseResponse);

    await expect(phone.sync()).rejects.toThrow(NetworkError);

    expect(await getSyncState(phone.database, sessionId)).toBe('failed');
  });

  it('does not apply the retried edit over a newer one', async () => {
    const phone = await createRider(server);
    const horseId = await createSyncedHorse(phone);
    const secondPhone = await createHeadlessPhone(server, phone.userId);
    await updateHorse(phone.database, horseId, { name: 'Older' });
    interceptRequest(phone, '/push', loseResponse);
    await Promise.allSettled([phone.sync()]);
    await updateHorse(secondPhone.database, horseId, { name: 'Newer' });
    await secondPhone.sync();

    await phone.sync();

    expect(await findHorse(phone.database, horseId)).toMatchObject({ name: 'Newer' });
  });

  it('does not revive a session that was deleted before the retry', async () => {
    const phone = await createRider(server);
    const sessionId = await createLocalSession(phone, {}, buildTrackPoints(10));
    interceptRequest(phone, '/push', loseResponse);
    await Promise.allSettled([phone.sync()]);
    const secondPhone = await createHeadlessPhone(server, phone.userId);
    await deleteSession(secondPhone.database, sessionId);
    await secondPhone.sync();

    await phone.sync();

    expect(await findSession(phone.database, sessionId)).toBeNull();
  });
});

it('ignores a second creation of a deleted session', async () => {
  const phone = await createRider(server);
  const sessionId = await createSyncedSession(phone);
  const secondPhone = await createHeadlessPhone(server, phone.userId);
  await deleteSession(secondPhone.database, sessionId);
  await secondPhone.sync();
  await requeueSession(phone.database, sessionId);

  await phone.sync();

  expect(await server.database.$count(sessions, eq(sessions.id, sessionId))).toBe(0);
});

it('pulls a row whose transaction commits after a later one was pulled', async () => {
  const phone = await createRider(server);
  const horseId = await createSyncedHorse(phone);
  await server.database.transaction(async (slowTransaction) => {
    await slowTransaction.update(horses).set({ name: 'Committed last' }).where(eq(horses.id, horseId));
    await createSyncedHorse(phone, { name: 'Committed first' });
  });

  await phone.sync();

  expect((await listHorses(phone.database)).map(({ name }) => name)).toEqual([
    'Committed first',
    'Committed last',
  ]);
});

it('keeps an edit that is made during a pull', async () => {
  const phone = await createRider(server);
  const horseId = await createHorse(phone.database, buildHorseFields());
  interceptRequest(phone, '/pull', async (send) => {
    const response = await send();
    await updateHorse(phone.database, horseId, { name: 'Edited during the pull' });
    interceptRequest(phone, '/push', loseRequest);
    return response;
  });

  await Promise.allSettled([phone.sync()]);

  expect(await findHorse(phone.database, horseId)).toMatchObject({ name: 'Edited during the pull' });
});

describe('a rejected mutation', () => {
  async function editSharedHorse() {
    const [owner, phone] = [await createRider(server), await createRider(server)];
    const horseId = await createSyncedHorse(owner);
    await grantAccess(server, owner, phone, { horseId, role: 'co_rider' });
    await phone.sync();
    await updateHorse(phone.database, horseId, { name: 'Not allowed' });
    return { phone, horseId };
  }

  it('is undone on the phone', async () => {
    const { phone, horseId } = await editSharedHorse();

    await phone.sync();

    expect(await findHorse(phone.database, horseId)).toMatchObject({ name: 'Juniper' });
  });

  it('is kept for telling the rider', async () => {
    const { phone } = await editSharedHorse();

    await phone.sync();

    expect(await listRejectedMutations(phone.database)).toMatchObject([
      { type: 'horse.update', code: 'forbidden' },
    ]);
  });

  it('does not block the mutations behind it', async () => {
    const { phone } = await editSharedHorse();

    const sessionId = await createSyncedSession(phone);

    expect(await getSyncState(phone.database, sessionId)).toBe('synced');
  });

  it('leaves a rejected session on the phone', async () => {
    const phone = await createRider(server);
    const sessionId = await createLocalSession(phone);
    await phone.connection.execute(
      `update sync_queue set mutation = json_set(mutation, '$.fields.kind', 'unknown')`,
      [],
    );

    await phone.sync();

    expect(await getSyncState(phone.database, sessionId)).toBe('rejected');
    expect(await findSession(phone.database, sessionId)).toMatchObject({ distanceM: 4000 });
  });
});

it.each([
  ['before a request', loseRequest],
  ['before a response', loseResponse],
])('completes a track after a kill between chunks, %s', async (_moment, interceptor) => {
  const phone = await createRider(server);
  const sessionId = await createLocalSession(phone, {}, buildTrackPoints(9000));
  interceptRequest(phone, '/track', interceptor, 1);
  await Promise.allSettled([phone.sync()]);

  await phone.createSyncClient().sync();

  expect(await countStoredChunks(sessionId)).toBe(18);
  expect(await getSyncState(phone.database, sessionId)).toBe('synced');
});

it('replaces the uploaded track when late data arrives during the upload', async () => {
  const phone = await createRider(server);
  const id = await createLocalSession(phone, {}, buildTrackPoints(600, { heartRateBpm: null }));
  const latePoints = buildTrackPoints(600, { heartRateBpm: 140 });
  interceptRequest(phone, '/track', async (send) => {
    await replaceSessionTrack(
      phone.database,
      { id, trackRevision: 0 },
      sessionAnalysisSchema.parse(buildSessionFields()),
      latePoints,
    );
    return send();
  });
  await phone.sync();
  const secondPhone = await createHeadlessPhone(server, phone.userId);

  const track = await loadTrack(secondPhone.database, secondPhone.apiClient, {
    id,
    trackRevision: 1,
    trackChunkCount: 2,
  });

  expect(track).toEqual(latePoints);
});

it.each([
  ['behind', '2027-05-04'],
  ['ahead', '2027-05-24'],
])('syncs a session from a phone whose clock is ten days %s', async (_direction, localStartDate) => {
  const phone = await createRider(server);
  const startedAt = `${localStartDate}T07:00:00.000Z`;
  const sessionId = await createSyncedSession(phone, { startedAt, localStartDate });
  const secondPhone = await createHeadlessPhone(server, phone.userId);

  await secondPhone.sync();

  expect(await findSession(secondPhone.database, sessionId)).toMatchObject({ startedAt });
});

it('loses no queued edit when the phone’s disk is full during a sync', async () => {
  const phone = await createRider(server);
  const sessionId = await createLocalSession(phone, {}, buildTrackPoints(10));
  phone.connection.isDiskFull = true;
  await Promise.allSettled([phone.sync()]);
  phone.connection.isDiskFull = false;

  await phone.sync();

  expect(await countStoredChunks(sessionId)).toBe(1);
});

it('does not upload a horse again that another phone deleted', async () => {
  const phone = await createRider(server);
  const horseId = await createSyncedHorse(phone);
  const secondPhone = await createHeadlessPhone(server, phone.userId);
  await deleteHorse(secondPhone.database, horseId);
  await secondPhone.sync();

  await phone.sync();

  expect(await listHorses(phone.database)).toEqual([]);
  expect(await countQueuedMutations(phone.database)).toBe(0);
});
