import { zodResolver } from '@hookform/resolvers/zod';
import { createHorse, updateHorse } from '@ride/client/horses/horseWrites';
import { horseDetailsSchema, type Horse } from '@ride/core/horses/horse';
import { getNowInstant } from '@ride/core/time/Clock';
import { pickChangedFields } from '@ride/core/validation/pickChangedFields';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/fields';
import { FormScreen } from '../../ui/screens';

function createFormSchema(currentYear: number) {
  const { name, breed, birthYear } = horseDetailsSchema.shape;
  return z.object({
    name,
    breed: breed.unwrap().transform((text) => text || null),
    birthYear: z
      .string()
      .trim()
      .regex(/^(\d{4})?$/, 'Enter a four-digit year.')
      .transform((text) => (text ? Number(text) : null))
      .pipe(birthYear.refine((year) => year === null || year <= currentYear, 'That year hasn’t come yet.')),
  });
}

interface HorseFormProps {
  /** Null adds a horse. */
  horse: Horse | null;
  onSaved: (horseId: string) => void;
}

export function HorseForm({ horse, onSaved }: HorseFormProps) {
  const { clock } = useDependencies();
  const { database } = useAccountServices();
  const { today } = useRider();
  // Changes are measured against the horse as it was opened, so an edit that syncs in meanwhile survives.
  const [openedHorse] = useState(horse);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createFormSchema(Number.parseInt(today, 10))),
    defaultValues: {
      name: horse?.name ?? '',
      breed: horse?.breed ?? '',
      birthYear: horse?.birthYear?.toString() ?? '',
    },
  });
  const allowLeaving = useDiscardConfirmation(formState.isDirty);

  const save = useAction({
    errorTitle: 'Couldn’t save your horse',
    async run(values: Pick<Horse, 'name' | 'breed' | 'birthYear'>) {
      if (!openedHorse)
        return createHorse(database, {
          ...values,
          photoId: null,
          isArchived: false,
          createdAt: getNowInstant(clock),
        });
      await updateHorse(database, openedHorse.id, pickChangedFields(openedHorse, values));
      return openedHorse.id;
    },
    onSuccess(horseId) {
      allowLeaving();
      onSaved(horseId);
    },
  });
  const submit = handleSubmit((values) => save.mutate(values));

  return (
    <FormScreen
      footer={<Button label="Save horse" isLoading={save.isPending} onPress={() => void submit()} />}
    >
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <FormTextField
        control={control}
        name="breed"
        label="Breed"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="birthYear"
        label="Year of birth"
        placeholder="Optional"
        inputMode="numeric"
        maxLength={4}
      />
    </FormScreen>
  );
}
