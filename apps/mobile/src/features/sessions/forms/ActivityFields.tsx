import { SESSION_KINDS } from '@ride/core/sessions/session';
import type { ManualSessionValues } from '@ride/core/sessions/sessionForms';
import { SESSION_KIND_LABELS } from '@ride/core/sessions/sessionLabels';
import { useController, useFormContext } from 'react-hook-form';
import { useRider } from '../../../state/RiderContext';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { DateField } from '../../../ui/DateField';
import { Field, FormTextField } from '../../../ui/fields';
import { Column, Row } from '../../../ui/layout';

const DURATION_FIELDS = [
  { name: 'hours', label: 'Hours', suffix: 'h' },
  { name: 'minutes', label: 'Minutes', suffix: 'min' },
] as const;

/** The kind, start, duration and distance of a manual session, for a form inside a FormProvider. */
export function ActivityFields() {
  const { formatter, today } = useRider();
  const { control } = useFormContext<ManualSessionValues>();
  const { field: kind } = useController({ control, name: 'kind' });
  const date = useController({ control, name: 'date' });
  const time = useController({ control, name: 'time' });
  return (
    <>
      <Field label="Activity">
        <ChipGroup label="Activity" layout="scroll">
          {SESSION_KINDS.map((option) => (
            <Chip
              key={option}
              label={SESSION_KIND_LABELS[option]}
              isSelected={option === kind.value}
              onPress={() => kind.onChange(option)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Column gap="sm">
        <DateField
          label="Date"
          value={date.field.value}
          onChange={date.field.onChange}
          maximumDate={today}
          error={date.fieldState.error?.message}
        />
        <DateField
          label="Start time"
          mode="time"
          value={time.field.value}
          onChange={time.field.onChange}
          error={time.fieldState.error?.message}
        />
      </Column>
      <Row gap="md" align="flex-start">
        {DURATION_FIELDS.map((field) => (
          <Column key={field.name} fill>
            <FormTextField {...field} control={control} placeholder="0" inputMode="numeric" maxLength={4} />
          </Column>
        ))}
      </Row>
      {kind.value !== 'strength' && (
        <FormTextField
          control={control}
          name="distance"
          label="Distance"
          placeholder="Optional"
          suffix={formatter.units.distanceUnit}
          inputMode="decimal"
          maxLength={8}
        />
      )}
    </>
  );
}
