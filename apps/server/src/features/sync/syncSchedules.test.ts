import { listHorses } from '@ride/client/horses/horseQueries';
import { createHorse, deleteHorse, updateHorse } from '@ride/client/horses/horseWrites';
import { sessions } from '@ride/client/sessions/sessionSchema';
import { deleteSession, updateSession } from '@ride/client/sessions/sessionWrites';
import { buildHorseFields, buildTrackPoints } from '@ride/core/test/factories';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createHeadlessPhone, type HeadlessPhone } from '../../../dev/createHeadlessPhone';
import { createLocalSession, createRider, createSyncedHorse, grantAccess } from '../../../test/factories';
import { interceptRequest, loseRequest, loseResponse } from '../../../test/networkFaults';
import { readAuthorizedRows, readSyncedRows } from '../../../test/readSyncedRows';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { endSharesBetween } from '../sharing/endShares';

const server = await setUpTestServer();

/** Applies an action to the row that `selector` picks. It does nothing on a phone without such rows. */
async function withRow(rows: { id: string }[], selector: number, run: (rowId: string) => Promise<unknown>) {
  const row = rows[selector % rows.length];
  if (row) await run(row.id);
}

const listSessions = ({ database }: HeadlessPhone) =>
  database.orm.select({ id: sessions.id }).from(sessions).orderBy(sessions.durationSec);

async function syncWithFault(phone: HeadlessPhone, interceptor: typeof loseRequest, skipCount: number) {
  interceptRequest(phone, '/v1/', interceptor, skipCount);
  await Promise.allSettled([phone.sync()]);
  phone.network.send = fetch;
}

// Phones also edit rows that they may not, so that the server rejects some mutations.
const ACTIONS: Record<string, (phone: HeadlessPhone, selector: number) => Promise<unknown>> = {
  createHorse: (phone, selector) =>
    createHorse(phone.database, buildHorseFields({ name: `Horse ${selector}` })),
  renameHorse: async (phone, selector) =>
    withRow(await listHorses(phone.database), selector, (id) =>
      updateHorse(phone.database, id, { name: `Renamed ${selector}` }),
    ),
  deleteHorse: async (phone, selector) =>
    withRow(await listHorses(phone.database), selector, (id) => deleteHorse(phone.database, id)),
  recordRide: async (phone, selector) =>
    withRow(await listHorses(phone.database), selector, (horseId) =>
      createLocalSession(phone, { horseId, durationSec: 1800 + selector }, buildTrackPoints(5)),
    ),
  editSession: async (phone, selector) =>
    withRow(await listSessions(phone), selector, (id) =>
      updateSession(phone.database, id, { notes: `Note ${selector}`, isPrivate: selector % 2 === 0 }),
    ),
  deleteSession: async (phone, selector) =>
    withRow(await listSessions(phone), selector, (id) => deleteSession(phone.database, id)),
  sync: (phone) => phone.sync(),
  syncLosingRequest: (phone, selector) => syncWithFault(phone, loseRequest, selector % 3),
  syncLosingResponse: (phone, selector) => syncWithFault(phone, loseResponse, selector % 3),
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  selector: fc.nat(999),
});
const scheduleArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
  revocationStepIndex: fc.nat(60),
});

it('leaves every phone equal to its authorized view after any schedule', { timeout: 300_000 }, async () => {
  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, async ({ steps, revocationStepIndex }) => {
      const [owner, coRider] = [await createRider(server), await createRider(server)];
      await grantAccess(server, owner, coRider, {
        horseId: await createSyncedHorse(owner),
        role: 'co_rider',
      });
      const phones = [owner, await createHeadlessPhone(server, owner.userId), coRider];
      for (const phone of phones) await phone.sync();

      for (const [stepIndex, { phoneIndex, actionName, selector }] of steps.entries()) {
        if (stepIndex === revocationStepIndex)
          await endSharesBetween(server.database, owner.userId, coRider.userId, '2027-05-14T09:00:00.000Z');
        await ACTIONS[actionName]?.(phones[phoneIndex] ?? owner, selector);
      }
      for (const phone of [...phones, ...phones]) await phone.sync();

      for (const phone of phones) {
        expect(await readSyncedRows(phone)).toEqual(await readAuthorizedRows(server, phone.userId));
        expect(await phone.database.orm.$count(sessions, eq(sessions.isTrackStored, false))).toBe(0);
      }
    }),
    { seed: 20270514, numRuns: 12, endOnFailure: true },
  );
});
