import { Formatter } from '@ride/core/formatting/Formatter';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import { buildHorseFields } from '@ride/core/test/factories';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import type { ScheduledCare } from '@ride/client/care/careQueries';
import { addDays } from '@ride/core/time/localDates';
import { FakeNotificationScheduler } from '../../../dev/fakes/FakeNotificationScheduler';
import { createMemoryStorage } from '../../../dev/fakes/FakeStorage';
import { buildReminders, reconcileReminders, REMINDER_ID_PREFIX } from './reconcileReminders';

const clock = { getNowMs: () => Date.parse(TEST_INSTANT), getTimeZone: () => 'Europe/London' };
const formatter = new Formatter('en-GB', 'metric');

function buildScheduledCare(horseId: string, nextDueDate: string): ScheduledCare {
  return {
    ...buildCareFields(horseId),
    id: horseId,
    nextDueDate,
    horse: {
      ...buildHorseFields(),
      id: horseId,
      ownerId: 'owner',
      projection: 'full',
      isPhotoStored: false,
      roles: ['owner'],
    },
  };
}

function createScheduler() {
  const scheduler = new FakeNotificationScheduler(createMemoryStorage(), clock);
  scheduler.setPermissionStatus('granted');
  return scheduler;
}

const buildFarrierReminders = (nextDueDate: string) =>
  buildReminders([buildScheduledCare('horse', nextDueDate)], clock, formatter);

describe('buildReminders', () => {
  it('omits a reminder whose time has passed', () => {
    expect(buildFarrierReminders('2027-05-16')).toEqual([]);
  });

  it('keeps the soonest 60', () => {
    const care = Array.from({ length: 61 }, (_, index) =>
      buildScheduledCare(`horse${index}`, addDays('2027-12-01', -index)),
    );
    const reminders = buildReminders(care, clock, formatter);
    expect([reminders.length, reminders.at(-1)?.id]).toEqual([60, 'care/horse1/farrier']);
  });
});

describe('reconcileReminders', () => {
  it('moves the reminder of a changed due date', async () => {
    const scheduler = createScheduler();
    await reconcileReminders(scheduler, buildFarrierReminders('2027-05-21'));
    await reconcileReminders(scheduler, buildFarrierReminders('2027-05-28'));
    expect(scheduler.listScheduled()).toMatchObject([{ fireAtMs: Date.parse('2027-05-25T08:00:00Z') }]);
  });

  it('cancels obsolete reminders but not the notifications of other features', async () => {
    const scheduler = createScheduler();
    await scheduler.schedule({ id: 'recording/inactive', title: '', body: '' }, clock.getNowMs() + 1);
    await reconcileReminders(scheduler, buildFarrierReminders('2027-05-21'));
    await reconcileReminders(scheduler, []);
    expect(await scheduler.listScheduledIds()).toEqual(['recording/inactive']);
  });
});

it('delivers a tap from before the subscription, as after a cold start', () => {
  const scheduler = createScheduler();
  const tappedIds: string[] = [];
  scheduler.tapNotification('care/horse/farrier');
  scheduler.subscribeToTaps(REMINDER_ID_PREFIX, (id) => tappedIds.push(id));
  expect(tappedIds).toEqual(['care/horse/farrier']);
});
