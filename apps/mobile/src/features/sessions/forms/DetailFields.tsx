import type { sessionDetailsFormSchema } from '@ride/core/sessions/sessionForms';
import type { ComponentProps } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { FormTextField } from '../../../ui/fields';
import { HorseChips, RideTypeChips } from './RideChips';

type DetailValues = z.input<typeof sessionDetailsFormSchema>;

interface DetailFieldsProps extends Pick<ComponentProps<typeof HorseChips>, 'savedHorse'> {
  isRide: boolean;
  titlePlaceholder: string;
}

/** The fields of sessionDetailsFormSchema, for a form inside a FormProvider. */
export function DetailFields({ isRide, savedHorse, titlePlaceholder }: DetailFieldsProps) {
  const { control } = useFormContext<DetailValues>();
  const { field: horseId } = useController({ control, name: 'horseId' });
  const { field: rideType } = useController({ control, name: 'rideType' });
  return (
    <>
      {isRide && <HorseChips horseId={horseId.value} onChange={horseId.onChange} savedHorse={savedHorse} />}
      {isRide && <RideTypeChips rideType={rideType.value} onChange={rideType.onChange} />}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder={titlePlaceholder}
        returnKeyType="done"
      />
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
