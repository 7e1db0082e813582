import type { sessionDetailsFormSchema } from '@ride/core/sessions/sessionForms';
import type { ComponentProps } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { FormTextField } from '../../../ui/fields';
import { HorseChips, RideTypeChips } from './RideChips';

// The fields of sessionDetailsFormSchema, for a form inside a FormProvider.

type DetailValues = z.input<typeof sessionDetailsFormSchema>;

export function HorseField({ savedHorse }: Pick<ComponentProps<typeof HorseChips>, 'savedHorse'>) {
  const { field } = useController<DetailValues, 'horseId'>({ name: 'horseId' });
  return <HorseChips horseId={field.value} onChange={field.onChange} savedHorse={savedHorse} />;
}

export function RideTypeField() {
  const { field } = useController<DetailValues, 'rideType'>({ name: 'rideType' });
  return <RideTypeChips rideType={field.value} onChange={field.onChange} />;
}

export function TitleAndNotesFields({ titlePlaceholder }: { titlePlaceholder: string }) {
  const { control } = useFormContext<DetailValues>();
  return (
    <>
      <FormTextField control={control} name="title" label="Title" placeholder={titlePlaceholder} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="How did it go?"
        hint="Only you see your notes."
        multiline
      />
    </>
  );
}
