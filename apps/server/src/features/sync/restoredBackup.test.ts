import { findHorse, listHorses } from '@ride/client/horses/horseQueries';
import { deleteHorse, updateHorse } from '@ride/client/horses/horseWrites';
import { updateSession } from '@ride/client/sessions/sessionWrites';
import { buildTrackPoints } from '@ride/core/test/factories';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createHeadlessPhone } from '../../../dev/createHeadlessPhone';
import { createRider, createSyncedHorse, createSyncedSession } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { horses } from '../horses/horseSchema';
import { sessions, trackChunks } from '../sessions/sessionSchema';
import { mutationResults, tombstones } from './syncSchema';

const server = await setUpTestServer();

/** Copies the tables that these tests change. Returns the function that restores the copy. */
async function createBackup() {
  const { database } = server;
  const tables = [horses, sessions, trackChunks, mutationResults, tombstones];
  const copies = await Promise.all(
    tables.map(async (table) => ({ table, rows: await database.select().from(table) })),
  );
  return async function restoreBackup() {
    for (const { table } of copies) await database.delete(table);
    for (const { table, rows } of copies) if (rows.length > 0) await database.insert(table).values(rows);
  };
}

const findStoredSession = async (sessionId: string) =>
  (await server.database.select().from(sessions).where(eq(sessions.id, sessionId)))[0];

const countStoredChunks = (sessionId: string) =>
  server.database.$count(trackChunks, eq(trackChunks.sessionId, sessionId));

it('uploads a lost horse, session and track again', async () => {
  const phone = await createRider(server);
  const restoreBackup = await createBackup();
  const horseId = await createSyncedHorse(phone);
  const sessionId = await createSyncedSession(phone, { horseId }, buildTrackPoints(1200));
  await restoreBackup();

  await phone.sync();

  expect(await findStoredSession(sessionId)).toMatchObject({
    horseId,
    isInHorseHistory: true,
    isTrackStored: true,
  });
  expect(await countStoredChunks(sessionId)).toBe(3);
});

it('uploads a lost horse and session from a phone that only pulled them', async () => {
  const phone = await createRider(server);
  const restoreBackup = await createBackup();
  const horseId = await createSyncedHorse(phone);
  const sessionId = await createSyncedSession(phone, { horseId });
  const secondPhone = await createHeadlessPhone(server, phone.userId);
  await secondPhone.sync();
  await restoreBackup();

  await secondPhone.sync();

  expect(await findStoredSession(sessionId)).toMatchObject({ horseId, isInHorseHistory: true });
});

it('uploads the chunks that the backup lacks', async () => {
  const phone = await createRider(server);
  const sessionId = await createSyncedSession(phone, {}, buildTrackPoints(1200));
  await server.database.delete(trackChunks).where(eq(trackChunks.sessionId, sessionId));
  await server.database.update(sessions).set({ isTrackStored: false }).where(eq(sessions.id, sessionId));

  await phone.sync();

  expect(await countStoredChunks(sessionId)).toBe(3);
});

it('keeps a ride private that was made private after the backup', async () => {
  const phone = await createRider(server);
  const sessionId = await createSyncedSession(phone, { isPrivate: false });
  const restoreBackup = await createBackup();
  await updateSession(phone.database, sessionId, { isPrivate: true });
  await phone.sync();
  await restoreBackup();

  await phone.sync();

  expect(await findStoredSession(sessionId)).toMatchObject({ isPrivate: true });
});

it('does not revive a horse that was deleted after the backup', async () => {
  const phone = await createRider(server);
  const horseId = await createSyncedHorse(phone);
  const restoreBackup = await createBackup();
  await deleteHorse(phone.database, horseId);
  await phone.sync();
  await restoreBackup();

  await phone.sync();

  expect(await listHorses(phone.database)).toEqual([]);
});

it('applies the lost edits before an edit that was made after the restore', async () => {
  const phone = await createRider(server);
  const horseId = await createSyncedHorse(phone);
  const restoreBackup = await createBackup();
  await updateHorse(phone.database, horseId, { name: 'Lost edit', breed: 'Connemara' });
  await phone.sync();
  await restoreBackup();
  await updateHorse(phone.database, horseId, { name: 'Newest edit' });

  await phone.sync();

  expect(await findHorse(phone.database, horseId)).toMatchObject({ name: 'Newest edit', breed: 'Connemara' });
});

it('does not repeat an edit that the backup holds', async () => {
  const phone = await createRider(server);
  const horseId = await createSyncedHorse(phone);
  await updateHorse(phone.database, horseId, { name: 'Older' });
  await phone.sync();
  const secondPhone = await createHeadlessPhone(server, phone.userId);
  await updateHorse(secondPhone.database, horseId, { name: 'Newer' });
  await secondPhone.sync();
  const restoreBackup = await createBackup();
  await createSyncedSession(phone);
  await restoreBackup();

  await phone.sync();

  expect(await findHorse(phone.database, horseId)).toMatchObject({ name: 'Newer' });
});
