import { replaceGait, trimSession } from '@ride/client/sessions/correctSession';
import { findSession } from '@ride/client/sessions/findSession';
import { loadTrack } from '@ride/client/sessions/loadTrack';
import { createSession, updateSession } from '@ride/client/sessions/sessionWrites';
import { createManualSessionSchema } from '@ride/core/sessions/sessionForms';
import { buildTrackPoints } from '@ride/core/test/factories';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createHeadlessPhone } from '../../../dev/createHeadlessPhone';
import { createRider, createSyncedSession } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

const LAST_TEN_MINUTES = { startOffsetSec: 1200, endOffsetSec: 1800 };

/** A ride of 20 minutes' walk and 10 minutes' trot, at 2.224 m/s, on two phones. */
async function createRideOnTwoPhones() {
  const phone = await createRider(server);
  const sessionId = await createSyncedSession(phone, {}, buildTrackPoints(1801));
  const secondPhone = await createHeadlessPhone(server, phone.userId);
  await secondPhone.sync();
  async function readOnSecondPhone(id = sessionId) {
    await phone.sync();
    await secondPhone.sync();
    return findSession(secondPhone.database, id);
  }
  return { phone, secondPhone, sessionId, readOnSecondPhone };
}

it('brings the totals of a trim to a second phone', async () => {
  const { phone, sessionId, readOnSecondPhone } = await createRideOnTwoPhones();

  await trimSession(phone.database, sessionId, { startOffsetSec: 300, endOffsetSec: 1200 });

  expect(await readOnSecondPhone()).toMatchObject({
    movingSec: 900,
    trotSec: 0,
    transitionCount: 0,
    distanceM: expect.closeTo(2001.5, -1),
  });
});

it('restores the distance when a trim is widened again', async () => {
  const { phone, sessionId, readOnSecondPhone } = await createRideOnTwoPhones();
  await trimSession(phone.database, sessionId, LAST_TEN_MINUTES);

  await trimSession(phone.database, sessionId, { startOffsetSec: 0, endOffsetSec: 1800 });

  expect(await readOnSecondPhone()).toMatchObject({ distanceM: expect.closeTo(4003, -1) });
});

it('brings the totals of a gait correction to a second phone', async () => {
  const { phone, sessionId, readOnSecondPhone } = await createRideOnTwoPhones();

  await replaceGait(phone.database, sessionId, { ...LAST_TEN_MINUTES, gait: 'canter' });

  expect(await readOnSecondPhone()).toMatchObject({ trotSec: 0, canterSec: 600, longestCanterSec: 600 });
});

it('removes the transition when a segment gets the gait of its neighbor', async () => {
  const { phone, sessionId, readOnSecondPhone } = await createRideOnTwoPhones();

  await replaceGait(phone.database, sessionId, { ...LAST_TEN_MINUTES, gait: 'walk' });

  expect(await readOnSecondPhone()).toMatchObject({
    transitionCount: 0,
    gaitSegments: [{ startOffsetSec: 0, endOffsetSec: 1800, gait: 'walk' }],
  });
});

it('keeps one phone’s title and the other phone’s trim', async () => {
  const { phone, secondPhone, sessionId, readOnSecondPhone } = await createRideOnTwoPhones();
  await loadTrack(secondPhone.database, secondPhone.apiClient, {
    id: sessionId,
    trackRevision: 0,
    trackChunkCount: 4,
  });

  await updateSession(phone.database, sessionId, { title: 'Beacon Hill' });
  await trimSession(secondPhone.database, sessionId, LAST_TEN_MINUTES);

  expect(await readOnSecondPhone()).toMatchObject({ title: 'Beacon Hill', movingSec: 600 });
});

it('refuses a correction on a phone that has not downloaded the track', async () => {
  const { secondPhone, sessionId } = await createRideOnTwoPhones();

  await expect(trimSession(secondPhone.database, sessionId, LAST_TEN_MINUTES)).rejects.toThrow(
    'has no local track',
  );
});

it('brings a manual session to a second phone', async () => {
  const { phone, readOnSecondPhone } = await createRideOnTwoPhones();
  const fields = createManualSessionSchema({
    clock: server.clock,
    timeZone: 'Europe/London',
    metersPerDistanceUnit: 1000,
  }).parse({
    ...{ kind: 'run', horseId: null, rideType: null, title: '', notes: '' },
    ...{ date: '2027-05-13', time: '18:00', hours: '', minutes: '30', distance: '5' },
  });
  const id = randomUUID();

  await createSession(phone.database, { ...fields, id, isPrivate: false }, []);

  expect(await readOnSecondPhone(id)).toMatchObject({ source: 'manual', movingSec: 1800, distanceM: 5000 });
});
