import { zodResolver } from '@hookform/resolvers/zod';
import type { ClientDatabase } from '@ride/client/database/ClientDatabase';
import { createHorse, updateHorse } from '@ride/client/horses/horseWrites';
import { setHorsePhoto } from '@ride/client/photos/photoFiles';
import { FUTURE_YEAR_MESSAGE, horseDetailsSchema, type Horse } from '@ride/core/horses/horse';
import { getNowInstant } from '@ride/core/time/Clock';
import { pickChangedFields } from '@ride/core/validation/pickChangedFields';
import { useState, type ReactNode } from 'react';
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
import { LevelCard } from './LevelCard';
import { PhotoField, type PhotoEdit } from './PhotoField';
import { useHorseLevel } from './useHorseLevel';

type FormValues = Pick<Horse, 'name' | 'breed' | 'birthYear'>;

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
      .pipe(birthYear.refine((year) => year === null || year <= currentYear, FUTURE_YEAR_MESSAGE)),
  });
}

function ReadOnlyLevel({ horseId }: { horseId: string }) {
  const { data: horseLevel } = useHorseLevel(horseId);
  return horseLevel && <LevelCard horseLevel={horseLevel} isExplained />;
}

interface HorseFormProps {
  /** Null adds a horse. */
  horse: Horse | null;
  /** Shown above the photo. */
  heading?: ReactNode;
  onSaved: (horseId: string) => void;
}

export function HorseForm({ horse, heading, onSaved }: HorseFormProps) {
  const { clock, fileStorage } = useDependencies();
  const { database } = useAccountServices();
  const { today } = useRider();
  // Changes are measured against the horse as it was opened, so an edit that syncs in meanwhile survives.
  const [openedHorse] = useState(horse);
  const { control, handleSubmit, setFocus, formState } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createFormSchema(Number.parseInt(today, 10))),
    defaultValues: {
      name: horse?.name ?? '',
      breed: horse?.breed ?? '',
      birthYear: horse?.birthYear?.toString() ?? '',
    },
  });
  const [photoEdit, setPhotoEdit] = useState<PhotoEdit>({ type: 'unchanged' });
  const allowLeaving = useDiscardConfirmation(formState.isDirty || photoEdit.type !== 'unchanged');

  async function saveDetails(transaction: ClientDatabase, values: FormValues): Promise<string> {
    if (!openedHorse) {
      const createdAt = getNowInstant(clock);
      return createHorse(transaction, { ...values, photoId: null, isArchived: false, createdAt });
    }
    const photoId = photoEdit.type === 'removed' ? null : openedHorse.photoId;
    await updateHorse(transaction, openedHorse.id, pickChangedFields(openedHorse, { ...values, photoId }));
    return openedHorse.id;
  }

  const save = useAction({
    errorTitle: 'Couldn’t save your horse',
    run: (values: FormValues) =>
      database.write(async (transaction) => {
        const horseId = await saveDetails(transaction, values);
        if (photoEdit.type === 'picked')
          await setHorsePhoto(transaction, fileStorage, horseId, photoEdit.uri);
        return horseId;
      }),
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
      {heading}
      <PhotoField horse={horse} edit={photoEdit} onChange={setPhotoEdit} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('breed')}
      />
      <FormTextField
        control={control}
        name="breed"
        label="Breed"
        placeholder="Optional"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('birthYear')}
      />
      <FormTextField
        control={control}
        name="birthYear"
        label="Year of birth"
        placeholder="Optional"
        inputMode="numeric"
        maxLength={4}
      />
      {horse && <ReadOnlyLevel horseId={horse.id} />}
    </FormScreen>
  );
}
