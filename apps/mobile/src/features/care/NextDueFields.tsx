import { getReminderDate, getReminderTimeMs } from '@ride/core/care/careDueDates';
import { addCareInterval, USUAL_CARE_INTERVALS, type CareDetails } from '@ride/core/care/careEvent';
import { formatCount } from '@ride/core/formatting/text';
import { toInstant } from '@ride/core/time/Clock';
import { addDays } from '@ride/core/time/localDates';
import type { UseFormReturn } from 'react-hook-form';
import { useRider } from '../../state/RiderContext';
import { useNowMs } from '../../state/useNowMs';
import { Chip, ChipGroup } from '../../ui/Chip';
import { DateField } from '../../ui/DateField';
import { Field, FormTextField } from '../../ui/fields';
import { findUsualInterval, remindDaysTextSchema, type CareFormValues } from './careFormValues';

function useReminderHint({ nextDueDate, remindDaysBefore }: CareFormValues): string | undefined {
  const { formatter, timeZone } = useRider();
  const nowMs = useNowMs();
  const parsedDays = remindDaysTextSchema.safeParse(remindDaysBefore);
  if (nextDueDate === null || !parsedDays.success) return undefined;
  const schedule = { nextDueDate, remindDaysBefore: parsedDays.data };
  const reminderTimeMs = getReminderTimeMs(schedule, timeZone);
  if (reminderTimeMs <= nowMs) return 'That time has passed, so this shows as due without a reminder.';
  const time = formatter.formatTime(toInstant(reminderTimeMs), timeZone);
  return `You’ll be reminded on ${formatter.formatDate(getReminderDate(schedule), 'long')} at ${time}.`;
}

/** The usual intervals, the due date and the reminder's lead time. */
export function NextDueFields({ form }: { form: UseFormReturn<CareFormValues, unknown, CareDetails> }) {
  const values = form.watch();
  const { type, doneOn, nextDueDate } = values;
  const reminderHint = useReminderHint(values);
  const selectedInterval = findUsualInterval(values);

  function setNextDueDate(date: string | null) {
    form.setValue('nextDueDate', date, { shouldDirty: true, shouldValidate: true });
    // An invalid lead time in a hidden field would block the save.
    if (date === null) form.resetField('remindDaysBefore');
  }

  return (
    <>
      <Field label="Due again in">
        <ChipGroup label="Due again in">
          {USUAL_CARE_INTERVALS[type].choices.map((interval) => (
            <Chip
              key={interval.count}
              label={formatCount(interval.count, interval.unit)}
              isSelected={interval === selectedInterval}
              onPress={() => setNextDueDate(addCareInterval(doneOn, interval))}
            />
          ))}
          <Chip label="Not needed" isSelected={nextDueDate === null} onPress={() => setNextDueDate(null)} />
        </ChipGroup>
      </Field>
      {nextDueDate !== null && (
        <>
          <DateField
            label="Next due"
            value={nextDueDate}
            minimumDate={addDays(doneOn, 1)}
            onChange={setNextDueDate}
            error={form.formState.errors.nextDueDate?.message}
          />
          <FormTextField
            control={form.control}
            name="remindDaysBefore"
            label="Remind me"
            suffix="days before"
            hint={reminderHint}
            inputMode="numeric"
            maxLength={2}
            selectTextOnFocus
          />
        </>
      )}
    </>
  );
}
