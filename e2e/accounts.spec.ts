import { randomUUID } from 'node:crypto';
import { sessions } from '@ride/server/features/sessions/sessionSchema';
import { createRider } from '@ride/server/test/factories';
import { eq } from 'drizzle-orm';
import { signInWithCode, signOut } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

/** Ends on the Timeline, in airplane mode. */
async function saveRideOffline(phone: Phone) {
  await phone.setAirplaneMode(true);
  await phone.pressControl('Add a past session');
  await phone.pressDialogButton('Enter it by hand');
  await phone.fillField('Minutes', '45');
  await phone.pressControl('Save session');
  await phone.getControl('Delete ride').waitFor();
  await phone.goBack();
  await phone.getControl(/Pending/).waitFor();
}

function listDatabaseFiles(phone: Phone) {
  return phone.page.evaluate(async () => {
    const fileNames = [];
    for await (const fileName of (await navigator.storage.getDirectory()).keys()) fileNames.push(fileName);
    return fileNames.filter((fileName) => fileName.endsWith('.sqlite'));
  });
}

test('leads a new Apple account through its profile and first horse to the Timeline', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.panel.getByLabel('Apple Account').fill(`${randomUUID()}@example.com`);

  await phone.pressControl('Continue with Apple');
  await phone.fillField('Handle', `alex_${randomUUID().slice(0, 8)}`);
  await phone.pressControl('Continue');
  await phone.fillField('Name', 'Juniper');
  await phone.pressControl('Save horse');

  await expect(phone.getControl('Record your first ride')).toBeVisible();
});

test('keeps a pending ride from another account, and uploads it when its rider returns', async ({
  server,
  rider,
  openPhone,
}) => {
  const otherRider = await createRider(server);
  const countSessions = (userId: string) => server.database.$count(sessions, eq(sessions.userId, userId));
  const phone = await openPhone(rider);
  await saveRideOffline(phone);
  await signOut(phone);
  await phone.getControl('Continue with email').waitFor();
  await phone.setAirplaneMode(false);

  const pull = phone.page.waitForResponse(
    (response) => response.url().endsWith('/pull') && response.request().method() === 'POST',
  );
  await signInWithCode(phone, server, otherRider.credentials.account.email);
  await pull;

  await expect(phone.getControl('Record your first ride')).toBeVisible();
  expect([await countSessions(rider.userId), await countSessions(otherRider.userId)]).toEqual([0, 0]);

  await signOut(phone);
  await signInWithCode(phone, server, rider.credentials.account.email);

  await expect.poll(() => countSessions(rider.userId)).toBe(1);
});

test('removes the phone’s database when the account is deleted', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.pressControl('Settings');
  expect(await listDatabaseFiles(phone)).toHaveLength(1);

  await phone.pressControl('Delete account');
  await phone.pressControl('Delete my account');
  await phone.pressDialogButton('Delete');

  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  expect(await listDatabaseFiles(phone)).toEqual([]);
});

test('uploads a ride that was queued during the lapse, and lists it again after subscribing', async ({
  server,
  rider,
  openPhone,
}) => {
  const phone = await openPhone(rider);
  await saveRideOffline(phone);
  await phone.setDate('2027-07-01T09:00');
  await phone.getText('1 older session is stored').waitFor();

  await phone.setAirplaneMode(false);
  await phone.pressControl('See Premium');
  await phone.pressControl('Subscribe');
  await phone.pressControl('Done');

  await expect(phone.getControl(/45:00/)).toBeVisible();
  await expect.poll(() => server.database.$count(sessions, eq(sessions.userId, rider.userId))).toBe(1);
});
