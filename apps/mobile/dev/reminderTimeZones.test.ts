import { listScheduledCare } from '@ride/client/care/careQueries';
import { createCareEvent } from '@ride/client/care/careWrites';
import { createHorse } from '@ride/client/horses/horseWrites';
import { createTestDatabase } from '@ride/client/test/createTestDatabase';
import { Formatter } from '@ride/core/formatting/Formatter';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import { buildHorseFields } from '@ride/core/test/factories';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { expect, it } from 'vitest';
import { buildReminders, reconcileReminders } from '../src/features/care/reconcileReminders';
import { FakeDeviceClock } from './fakes/FakeDeviceClock';
import { FakeNotificationScheduler } from './fakes/FakeNotificationScheduler';
import { createMemoryStorage } from './fakes/FakeStorage';

const formatter = new Formatter('en-GB', 'metric');

/** A phone in London with one reminder, which is scheduled for 09:00 on 18 May. */
async function scheduleLondonReminder() {
  const database = await createTestDatabase();
  await createCareEvent(database, buildCareFields(await createHorse(database, buildHorseFields())));
  const scheduledCare = await listScheduledCare(database);
  const storage = createMemoryStorage();
  const clock = new FakeDeviceClock(storage, () => Date.parse(TEST_INSTANT), 'Europe/London');
  const scheduler = new FakeNotificationScheduler(storage, clock);
  scheduler.setPermissionStatus('granted');
  async function reconcileInTimeZone(timeZone: string) {
    clock.timeZone = timeZone;
    await reconcileReminders(scheduler, buildReminders(scheduledCare, clock, formatter));
  }
  await reconcileInTimeZone('Europe/London');
  return { clock, scheduler, reconcileInTimeZone };
}

it.each([
  ['America/New_York', '2027-05-18T09:00:00-04:00'],
  ['Asia/Kolkata', '2027-05-18T09:00:00+05:30'],
  ['Pacific/Auckland', '2027-05-18T09:00:00+12:00'],
])('moves a reminder to 09:00 after a change to %s', async (timeZone, expectedInstant) => {
  const { scheduler, reconcileInTimeZone } = await scheduleLondonReminder();

  await reconcileInTimeZone(timeZone);

  expect(scheduler.listScheduled()).toMatchObject([{ fireAtMs: Date.parse(expectedInstant) }]);
});

it('cancels a reminder when 09:00 has already passed in the new time zone', async () => {
  const { clock, scheduler, reconcileInTimeZone } = await scheduleLondonReminder();
  clock.setInstant('2027-05-18T10:00:00+12:00');

  await reconcileInTimeZone('Pacific/Auckland');

  expect(scheduler.listScheduled()).toEqual([]);
});
