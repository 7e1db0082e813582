import { listCareEvents, listScheduledCare } from '@ride/client/care/careQueries';
import { createCareEvent, deleteCareEvent, updateCareEvent } from '@ride/client/care/careWrites';
import { deleteHorse } from '@ride/client/horses/horseWrites';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createRider, createSyncedHorse, grantAccess } from '../../../test/factories';
import { createHorseViewer, HORSE_ACCESS_CELLS, revokeHorseAccess } from '../../../test/horseViewers';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { careEvents } from './careSchema';

const server = await setUpTestServer();

async function createHorseWithCare() {
  const owner = await createRider(server);
  const horseId = await createSyncedHorse(owner);
  const careEventId = await createCareEvent(owner.database, buildCareFields(horseId, { note: 'original' }));
  await owner.sync();
  return { owner, horseId, careEventId };
}

async function createSharedHorseWithCare() {
  const { owner, horseId, careEventId } = await createHorseWithCare();
  const coRider = await createRider(server);
  const grantId = await grantAccess(server, owner, coRider, { horseId, role: 'co_rider' });
  await coRider.sync();
  return { owner, coRider, grantId, horseId, careEventId };
}

async function listStoredNotes(horseId: string) {
  const rows = await server.database.select().from(careEvents).where(eq(careEvents.horseId, horseId));
  return rows.map(({ note }) => note).sort();
}

describe.each(HORSE_ACCESS_CELLS)('care access of $role ($state)', (cell) => {
  async function createViewer() {
    const { owner, horseId, careEventId } = await createHorseWithCare();
    return { viewer: await createHorseViewer(server, owner, horseId, cell), horseId, careEventId };
  }

  it(`${cell.canView ? 'pulls' : 'does not pull'} the entry`, async () => {
    const { viewer, horseId } = await createViewer();
    await viewer.sync();
    expect(await listCareEvents(viewer.database, horseId)).toHaveLength(cell.canView ? 1 : 0);
  });

  it(`${cell.canLogCare ? 'applies' : 'rejects'} a create`, async () => {
    const { viewer, horseId } = await createViewer();
    await createCareEvent(viewer.database, buildCareFields(horseId, { note: 'added' }));
    await viewer.sync();
    expect(await listStoredNotes(horseId)).toEqual(cell.canLogCare ? ['added', 'original'] : ['original']);
  });

  it(`${cell.canLogCare ? 'applies' : 'rejects'} an update`, async () => {
    const { viewer, horseId, careEventId } = await createViewer();
    await updateCareEvent(viewer.database, careEventId, { note: 'edited' });
    await viewer.sync();
    expect(await listStoredNotes(horseId)).toEqual([cell.canLogCare ? 'edited' : 'original']);
  });

  it(`${cell.canLogCare ? 'applies' : 'rejects'} a delete`, async () => {
    const { viewer, horseId, careEventId } = await createViewer();
    await deleteCareEvent(viewer.database, careEventId);
    await viewer.sync();
    expect(await listStoredNotes(horseId)).toEqual(cell.canLogCare ? [] : ['original']);
  });

  it(`${cell.canLogCare ? 'has' : 'has no'} reminders`, async () => {
    const { viewer } = await createViewer();
    await viewer.sync();
    expect(await listScheduledCare(viewer.database)).toHaveLength(cell.canLogCare ? 1 : 0);
  });
});

it('removes pulled entries from the phone of a revoked co-rider', async () => {
  const { coRider, grantId, horseId } = await createSharedHorseWithCare();
  await revokeHorseAccess(server, grantId);
  await coRider.sync();
  expect(await listCareEvents(coRider.database, horseId)).toEqual([]);
});

it('merges two riders’ edits of different fields', async () => {
  const { owner, coRider, horseId, careEventId } = await createSharedHorseWithCare();
  await updateCareEvent(owner.database, careEventId, { note: 'edited' });
  await updateCareEvent(coRider.database, careEventId, { nextDueDate: '2027-06-01' });
  await owner.sync();
  await coRider.sync();
  expect(await listCareEvents(coRider.database, horseId)).toMatchObject([
    { note: 'edited', nextDueDate: '2027-06-01' },
  ]);
});

it('deletes the entries with their horse', async () => {
  const { owner, horseId } = await createHorseWithCare();
  await deleteHorse(owner.database, horseId);
  await owner.sync();
  expect(await listStoredNotes(horseId)).toEqual([]);
});
