import { zodResolver } from '@hookform/resolvers/zod';
import { createSession, type NewSession } from '@ride/client/sessions/sessionWrites';
import { SESSION_KINDS } from '@ride/core/sessions/session';
import { createManualSessionSchema } from '@ride/core/sessions/sessionForms';
import { SESSION_KIND_LABELS } from '@ride/core/sessions/sessionLabels';
import { DateTime } from 'luxon';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useAppNavigation } from '../../../navigation/routes';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { Button } from '../../../ui/Button';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { DateField } from '../../../ui/DateField';
import { Field, FormTextField } from '../../../ui/fields';
import { Column, Row } from '../../../ui/layout';
import { QueryView } from '../../../ui/QueryView';
import { FormScreen } from '../../../ui/screens';
import { useRideableHorses } from '../../horses/useRideableHorses';
import { HorseField, RideTypeField, TitleAndNotesFields } from './detailFields';

/** Early enough that a session of ordinary length has already ended. */
const DEFAULT_START_AGE = { hours: 2 };

function ManualSessionForm({ defaultHorseId }: { defaultHorseId: string | null }) {
  const navigation = useAppNavigation();
  const { clock, triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  const { formatter, preferences, timeZone, today } = useRider();
  const { metersPerDistanceUnit, distanceUnit } = formatter.units;
  const defaultStart = DateTime.fromMillis(clock.getNowMs(), { zone: timeZone })
    .minus(DEFAULT_START_AGE)
    .startOf('hour');
  const form = useForm({
    resolver: zodResolver(createManualSessionSchema({ clock, timeZone, metersPerDistanceUnit })),
    defaultValues: {
      kind: 'ride',
      horseId: defaultHorseId,
      rideType: null,
      date: defaultStart.toISODate() ?? today,
      time: defaultStart.toISOTime({ suppressSeconds: true, includeOffset: false }) ?? '',
      hours: '',
      minutes: '',
      distance: '',
      title: '',
      notes: '',
    },
  });
  const { control, formState } = form;
  const kind = form.watch('kind');
  const allowLeaving = useDiscardConfirmation(formState.isDirty);
  const save = useAction({
    errorTitle: 'Couldn’t save your session',
    run: (session: NewSession) => createSession(database, session, []),
    onSuccess(_result, { id }) {
      triggerHaptic('success');
      allowLeaving();
      navigation.replace('SessionDetail', { sessionId: id });
    },
  });
  const submit = form.handleSubmit((fields) =>
    save.mutate({ ...fields, id: createUuid(), isPrivate: preferences.areNewRidesPrivate }),
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={<Button label="Save session" isLoading={save.isPending} onPress={() => void submit()} />}
      >
        <Field label="Activity">
          <ChipGroup label="Activity" layout="scroll">
            {SESSION_KINDS.map((option) => (
              <Chip
                key={option}
                label={SESSION_KIND_LABELS[option]}
                isSelected={option === kind}
                onPress={() => form.setValue('kind', option, { shouldDirty: true })}
              />
            ))}
          </ChipGroup>
        </Field>
        {kind === 'ride' && <HorseField />}
        <Column gap="sm">
          <Controller
            control={control}
            name="date"
            rules={{ deps: 'time' }}
            render={({ field, fieldState }) => (
              <DateField
                label="Date"
                value={field.value}
                onChange={field.onChange}
                maximumDate={today}
                error={fieldState.error?.message}
              />
            )}
          />
          <Controller
            control={control}
            name="time"
            render={({ field, fieldState }) => (
              <DateField
                label="Start time"
                mode="time"
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Column>
        <Row gap="md" align="flex-start">
          <Column fill>
            <FormTextField
              control={control}
              name="hours"
              label="Hours"
              placeholder="0"
              suffix="h"
              inputMode="numeric"
              maxLength={4}
            />
          </Column>
          <Column fill>
            <FormTextField
              control={control}
              name="minutes"
              label="Minutes"
              placeholder="0"
              suffix="min"
              inputMode="numeric"
              maxLength={4}
            />
          </Column>
        </Row>
        {kind !== 'strength' && (
          <FormTextField
            control={control}
            name="distance"
            label="Distance"
            placeholder="Optional"
            suffix={distanceUnit}
            inputMode="decimal"
            maxLength={8}
          />
        )}
        {kind === 'ride' && <RideTypeField />}
        <TitleAndNotesFields titlePlaceholder="Optional" />
      </FormScreen>
    </FormProvider>
  );
}

export function ManualSessionScreen() {
  return (
    <QueryView query={useRideableHorses()} loadingHeights={[]}>
      {(horses) => (
        <ManualSessionForm defaultHorseId={horses.find(({ isLocked }) => !isLocked)?.id ?? null} />
      )}
    </QueryView>
  );
}
