import { listScheduledCare } from '@ride/client/care/careQueries';
import { createCareEvent, updateCareEvent } from '@ride/client/care/careWrites';
import { createHorse } from '@ride/client/horses/horseWrites';
import { createTestDatabase } from '@ride/client/test/createTestDatabase';
import { Formatter } from '@ride/core/formatting/Formatter';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import { buildHorseFields } from '@ride/core/test/factories';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { addDays } from '@ride/core/time/localDates';
import { expect, it } from 'vitest';
import { buildReminders, reconcileReminders } from '../src/features/care/reconcileReminders';
import { FakeDeviceClock } from './fakes/FakeDeviceClock';
import { FakeNotificationScheduler } from './fakes/FakeNotificationScheduler';
import { createMemoryStorage } from './fakes/FakeStorage';

const formatter = new Formatter('en-GB', 'metric');

/** A phone in London on 14 May with one reminder, which is scheduled for 09:00 on 18 May. */
async function createPhoneWithReminder() {
  const database = await createTestDatabase();
  const horseId = await createHorse(database, buildHorseFields());
  const careEventId = await createCareEvent(database, buildCareFields(horseId));
  const storage = createMemoryStorage();
  const clock = new FakeDeviceClock(storage, () => Date.parse(TEST_INSTANT), 'Europe/London');
  const scheduler = new FakeNotificationScheduler(storage, clock);
  scheduler.setPermissionStatus('granted');
  async function updateReminders() {
    await reconcileReminders(scheduler, buildReminders(await listScheduledCare(database), clock, formatter));
  }
  await updateReminders();
  return { database, careEventId, clock, scheduler, updateReminders };
}

it('names the care, the horse and the due date', async () => {
  const { scheduler } = await createPhoneWithReminder();

  expect(scheduler.listScheduled()).toMatchObject([
    { title: 'Farrier due in 3 days', body: 'For Juniper, on Friday 21 May.' },
  ]);
});

it('moves the reminder of a changed due date', async () => {
  const { database, careEventId, scheduler, updateReminders } = await createPhoneWithReminder();
  await updateCareEvent(database, careEventId, { nextDueDate: '2027-05-28' });

  await updateReminders();

  expect(scheduler.listScheduled()).toMatchObject([{ fireAtMs: Date.parse('2027-05-25T09:00:00+01:00') }]);
});

it('delivers no reminder whose time has passed', async () => {
  const { database, careEventId, scheduler, updateReminders } = await createPhoneWithReminder();
  await updateCareEvent(database, careEventId, { nextDueDate: '2027-05-16' });

  await updateReminders();

  expect([...scheduler.listScheduled(), ...scheduler.listDelivered()]).toEqual([]);
});

it('cancels obsolete reminders but not the notifications of other features', async () => {
  const { clock, scheduler } = await createPhoneWithReminder();
  await scheduler.schedule({ id: 'recording/inactive', title: '', body: '' }, clock.getNowMs() + 1);

  await reconcileReminders(scheduler, []);

  expect(await scheduler.listScheduledIds()).toEqual(['recording/inactive']);
});

it('schedules the soonest 60 reminders', async () => {
  const { database, scheduler, updateReminders } = await createPhoneWithReminder();
  for (let dayCount = 1; dayCount <= 60; dayCount++) {
    const horseId = await createHorse(database, buildHorseFields());
    await createCareEvent(
      database,
      buildCareFields(horseId, { nextDueDate: addDays('2027-05-21', dayCount) }),
    );
  }

  await updateReminders();

  const latestTimeMs = Math.max(...scheduler.listScheduled().map(({ fireAtMs }) => fireAtMs));
  expect(latestTimeMs).toBe(Date.parse('2027-07-16T09:00:00+01:00'));
});

it.each([
  ['America/New_York', '2027-05-18T09:00:00-04:00'],
  ['Asia/Kolkata', '2027-05-18T09:00:00+05:30'],
  ['Pacific/Auckland', '2027-05-18T09:00:00+12:00'],
])('moves a reminder to 09:00 after a change to %s', async (timeZone, expectedInstant) => {
  const { clock, scheduler, updateReminders } = await createPhoneWithReminder();
  clock.timeZone = timeZone;

  await updateReminders();

  expect(scheduler.listScheduled()).toMatchObject([{ fireAtMs: Date.parse(expectedInstant) }]);
});

it('cancels a reminder when 09:00 has already passed in the new time zone', async () => {
  const { clock, scheduler, updateReminders } = await createPhoneWithReminder();
  clock.setInstant('2027-05-18T10:00:00+12:00');
  clock.timeZone = 'Pacific/Auckland';

  await updateReminders();

  expect(scheduler.listScheduled()).toEqual([]);
});
