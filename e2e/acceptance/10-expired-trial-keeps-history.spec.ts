import { sessions } from '@ride/server/features/sessions/sessionSchema';
import { createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import { eq } from 'drizzle-orm';
import { expect, test } from '../support/fixtures';

test('keeps every ride after the trial, and lists a horse’s last 30 days with an upgrade prompt', async ({
  server,
  rider,
  openPhone,
}) => {
  const horseId = await createSyncedHorse(rider);
  for (const [title, date] of [
    ['Ride on day 30', '2027-05-03'],
    ['Ride on day 31', '2027-05-02'],
    ['Ride in March', '2027-03-10'],
  ] as const) {
    await createSyncedSession(rider, {
      horseId,
      title,
      startedAt: `${date}T09:00:00.000Z`,
      localStartDate: date,
    });
  }
  const phone = await openPhone(rider);
  await phone.setDate('2027-06-01T09:00');

  await phone.openTab('Horses');
  await phone.pressControl(/^Juniper/);

  await expect(phone.getControl(/Ride on day 30/)).toBeVisible();
  await expect(phone.getText('2 older sessions are stored').last()).toBeVisible();
  await expect(phone.getControl('See Premium')).toBeVisible();
  await expect(phone.getControl(/Ride on day 31|Ride in March/)).toHaveCount(0);
  expect(await server.database.$count(sessions, eq(sessions.horseId, horseId))).toBe(3);
});
