import { addCareInterval, USUAL_CARE_INTERVALS, type CareDetails } from '@ride/core/care/careEvent';
import { formatCount } from '@ride/core/formatting/text';
import { addDays } from '@ride/core/time/localDates';
import type { UseFormReturn } from 'react-hook-form';
import { Chip, ChipGroup } from '../../ui/Chip';
import { DateField } from '../../ui/DateField';
import { Field, FormTextField } from '../../ui/fields';
import { findUsualInterval, type CareFormValues } from './careFormValues';

interface NextDueFieldsProps {
  form: UseFormReturn<CareFormValues, unknown, CareDetails>;
  reminderHint: string | undefined;
}

/** The usual intervals, the due date and the reminder's lead time. */
export function NextDueFields({ form, reminderHint }: NextDueFieldsProps) {
  const values = form.watch();
  const { type, doneOn, nextDueDate } = values;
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
            suffix={Number(values.remindDaysBefore) === 1 ? 'day before' : 'days before'}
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
