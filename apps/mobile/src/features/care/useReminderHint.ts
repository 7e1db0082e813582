import { getReminderDate, getReminderTimeMs } from '@ride/core/care/careDueDates';
import { toInstant } from '@ride/core/time/Clock';
import { useRider } from '../../state/RiderContext';
import { useNowMs } from '../../state/useNowMs';
import { remindDaysTextSchema, type CareFormValues } from './careFormValues';
import { useCareEvents } from './useCareEvents';

/** When the form's reminder will arrive, or why it will not. `careEventId` is the entry that is being edited. */
export function useReminderHint(
  horseId: string,
  careEventId: string | undefined,
  { type, doneOn, nextDueDate, remindDaysBefore }: CareFormValues,
): string | undefined {
  const { formatter, timeZone, today } = useRider();
  const nowMs = useNowMs();
  const { data: careEvents = [] } = useCareEvents(horseId);
  const parsedDayCount = remindDaysTextSchema.safeParse(remindDaysBefore);
  if (nextDueDate === null || !parsedDayCount.success) return undefined;

  const isSuperseded = careEvents.some(
    (other) => other.id !== careEventId && other.type === type && other.doneOn > doneOn,
  );
  if (isSuperseded) return 'A later entry sets the due date, so this one has no reminder.';

  const schedule = { nextDueDate, remindDaysBefore: parsedDayCount.data };
  const reminderTimeMs = getReminderTimeMs(schedule, timeZone);
  if (reminderTimeMs <= nowMs) return 'That time has passed, so this shows as due without a reminder.';

  const dateText = formatter.formatRelativeDate(getReminderDate(schedule), today, 'long');
  return `${dateText} at ${formatter.formatTime(toInstant(reminderTimeMs), timeZone)}`;
}
