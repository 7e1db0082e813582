import type { ScheduledCare } from '@ride/client/care/careQueries';
import { describeDueDate, getReminderDate, getReminderTimeMs } from '@ride/core/care/careDueDates';
import { CARE_TYPE_LABELS } from '@ride/core/care/careEvent';
import type { Formatter } from '@ride/core/formatting/Formatter';
import type { DeviceClock } from '../../platform/DeviceClock';
import type { LocalNotification, NotificationScheduler } from '../../platform/NotificationScheduler';

export const REMINDER_ID_PREFIX = 'care/';
/** iOS keeps 64 scheduled notifications, and other features need a few. */
const MAX_REMINDER_COUNT = 60;

export interface Reminder extends LocalNotification {
  fireAtMs: number;
}

/** A reminder's id is `care/<horseId>/<type>`. */
export function getReminderHorseId(reminderId: string): string {
  return reminderId.slice(REMINDER_ID_PREFIX.length, reminderId.lastIndexOf('/'));
}

/** The soonest reminders whose time has not passed. */
export function buildReminders(
  scheduledCare: ScheduledCare[],
  clock: DeviceClock,
  formatter: Formatter,
): Reminder[] {
  const timeZone = clock.getTimeZone();
  return scheduledCare
    .map((care) => ({
      id: `${REMINDER_ID_PREFIX}${care.horseId}/${care.type}`,
      title: `${CARE_TYPE_LABELS[care.type]} ${describeDueDate(care.nextDueDate, getReminderDate(care))}`,
      body: `For ${care.horse.name}, on ${formatter.formatDate(care.nextDueDate, 'long')}.`,
      fireAtMs: getReminderTimeMs(care, timeZone),
    }))
    .filter(({ fireAtMs }) => fireAtMs > clock.getNowMs())
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Makes `reminders` the only scheduled care notifications. Idempotent. */
export async function reconcileReminders(
  scheduler: NotificationScheduler,
  reminders: Reminder[],
): Promise<void> {
  const expectedIds = new Set(reminders.map(({ id }) => id));
  for (const id of await scheduler.listScheduledIds()) {
    if (id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(id)) await scheduler.cancel(id);
  }
  if ((await scheduler.getPermissionStatus()) !== 'granted') return;
  for (const reminder of reminders) await scheduler.schedule(reminder, reminder.fireAtMs);
}
