import { DateTime } from 'luxon';
import { formatCount } from '../formatting/text';
import { addDays, countDaysBetween } from '../time/localDates';
import type { CareEvent } from './careEvent';

const REMINDER_HOUR = 9;

export type CareSchedule = Pick<CareEvent, 'remindDaysBefore'> & { nextDueDate: string };

/** An item is `due` from its reminder's day through its due date. */
export function getCareStatus(
  { nextDueDate, remindDaysBefore }: CareSchedule,
  today: string,
): 'upcoming' | 'due' | 'overdue' {
  const remainingDayCount = countDaysBetween(today, nextDueDate);
  if (remainingDayCount < 0) return 'overdue';
  return remainingDayCount <= remindDaysBefore ? 'due' : 'upcoming';
}

export function getReminderDate({ nextDueDate, remindDaysBefore }: CareSchedule): string {
  return addDays(nextDueDate, -remindDaysBefore);
}

/** 09:00 in `timeZone` on the reminder's day. */
export function getReminderTimeMs(schedule: CareSchedule, timeZone: string): number {
  return DateTime.fromISO(getReminderDate(schedule), { zone: timeZone })
    .set({ hour: REMINDER_HOUR })
    .toMillis();
}

/** "due today", "due tomorrow", "due in 7 days" or "3 days overdue". */
export function describeDueDate(nextDueDate: string, today: string): string {
  const remainingDayCount = countDaysBetween(today, nextDueDate);
  if (remainingDayCount < 0) return `${formatCount(-remainingDayCount, 'day')} overdue`;
  if (remainingDayCount === 0) return 'due today';
  return remainingDayCount === 1 ? 'due tomorrow' : `due in ${remainingDayCount} days`;
}
