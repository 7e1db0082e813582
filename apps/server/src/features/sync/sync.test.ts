import { findHorse, listHorses } from '@ride/client/horses/horseQueries';
import { deleteHorse, updateHorse } from '@ride/client/horses/horseWrites';
import { findSession } from '@ride/client/sessions/findSession';
import { loadTrack } from '@ride/client/sessions/loadTrack';
import { SyncClient } from '@ride/client/sync/SyncClient';
import { getSyncState } from '@ride/client/sync/syncQueries';
import { buildTrackPoints } from '@ride/core/test/factories';
import { expect, it } from 'vitest';
import { createHeadlessPhone } from '../../../dev/createHeadlessPhone';
import {
  createLocalSession,
  createRider,
  createSyncedHorse,
  createSyncedSession,
} from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

async function createTwoPhonesWithHorse() {
  const phone = await createRider(server);
  const horseId = await createSyncedHorse(phone);
  const secondPhone = await createHeadlessPhone(server, phone.userId);
  await secondPhone.sync();
  return { phone, secondPhone, horseId };
}

it('marks a session synced once its track has arrived', async () => {
  const phone = await createRider(server);
  const sessionId = await createLocalSession(phone, {}, buildTrackPoints(5000));

  await phone.sync();

  expect(await getSyncState(phone.database, sessionId)).toBe('synced');
  expect(await findSession(phone.database, sessionId)).toMatchObject({ isTrackStored: true });
});

it('brings a session to a second phone', async () => {
  const { phone, secondPhone, horseId } = await createTwoPhonesWithHorse();
  const sessionId = await createSyncedSession(phone, { horseId, notes: 'Forward and soft' });

  await secondPhone.sync();

  expect(await findSession(secondPhone.database, sessionId)).toMatchObject({
    horseId,
    notes: 'Forward and soft',
    distanceM: 4000,
  });
});

it('downloads every point of a track to a second phone', async () => {
  const { phone, secondPhone } = await createTwoPhonesWithHorse();
  const points = buildTrackPoints(17_000);
  const id = await createSyncedSession(phone, {}, points);
  await secondPhone.sync();

  const track = await loadTrack(secondPhone.database, secondPhone.apiClient, {
    id,
    trackRevision: 0,
    trackChunkCount: 34,
  });

  expect(track).toEqual(points);
});

it('merges edits of different fields from two phones', async () => {
  const { phone, secondPhone, horseId } = await createTwoPhonesWithHorse();
  await updateHorse(phone.database, horseId, { name: 'Juni' });
  await updateHorse(secondPhone.database, horseId, { breed: 'Connemara' });

  await phone.sync();
  await secondPhone.sync();

  expect(await findHorse(secondPhone.database, horseId)).toMatchObject({ name: 'Juni', breed: 'Connemara' });
});

it('keeps the edit that arrives last when two phones change one field', async () => {
  const { phone, secondPhone, horseId } = await createTwoPhonesWithHorse();
  await updateHorse(secondPhone.database, horseId, { name: 'Arrives last' });
  await updateHorse(phone.database, horseId, { name: 'Arrives first' });

  await phone.sync();
  await secondPhone.sync();
  await phone.sync();

  expect(await findHorse(phone.database, horseId)).toMatchObject({ name: 'Arrives last' });
});

it('does not recreate a row that another phone deleted', async () => {
  const { phone, secondPhone, horseId } = await createTwoPhonesWithHorse();
  await deleteHorse(phone.database, horseId);
  await phone.sync();
  await updateHorse(secondPhone.database, horseId, { name: 'Juni' });

  await secondPhone.sync();

  expect(await listHorses(secondPhone.database)).toEqual([]);
});

it('pulls the rows that an earlier release skipped after an upgrade', async () => {
  const { phone, horseId } = await createTwoPhonesWithHorse();
  const { database, apiClient } = phone;
  await phone.connection.execute('delete from horses', []);

  await new SyncClient({
    database,
    apiClient,
    appVersion: 'newer',
    uploadFiles: () => Promise.resolve(),
  }).sync();

  expect(await findHorse(database, horseId)).toMatchObject({ name: 'Juniper' });
});

it('gives a rider none of another rider’s rows', async () => {
  const { phone } = await createTwoPhonesWithHorse();
  const sessionId = await createSyncedSession(phone);
  const otherRider = await createRider(server);

  await otherRider.sync();

  expect(await listHorses(otherRider.database)).toEqual([]);
  expect(await findSession(otherRider.database, sessionId)).toBeNull();
});
