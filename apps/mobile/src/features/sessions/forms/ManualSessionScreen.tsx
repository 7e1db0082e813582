import { zodResolver } from '@hookform/resolvers/zod';
import { createSession, type NewSession } from '@ride/client/sessions/sessionWrites';
import { createManualSessionSchema } from '@ride/core/sessions/sessionForms';
import { DateTime } from 'luxon';
import { useEffect, useRef } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useAppNavigation } from '../../../navigation/routes';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { Button } from '../../../ui/Button';
import { PendingScreen } from '../../../ui/PendingScreen';
import { FormScreen } from '../../../ui/screens';
import { useRideableHorses } from '../../horses/useRideableHorses';
import { ActivityFields } from './ActivityFields';
import { DetailFields } from './DetailFields';

/** Early enough that a session of ordinary length has already ended. */
const DEFAULT_START_AGE = { hours: 2 };

function ManualSessionForm({ defaultHorseId }: { defaultHorseId: string | null }) {
  const navigation = useAppNavigation();
  const { clock, triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  const { formatter, preferences, timeZone, today } = useRider();
  const { metersPerDistanceUnit } = formatter.units;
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
  const { control, trigger, formState } = form;
  const values = useWatch({ control });
  const { isSubmitted, isDirty } = formState;
  // An error on one field can be resolved by another, and the form revalidates only the field that changed.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [values, isSubmitted, trigger]);
  const scrollRef = useRef<ScrollView>(null);
  const allowLeaving = useDiscardConfirmation(isDirty);
  const save = useAction({
    errorTitle: 'Couldn’t save your session',
    run: (session: NewSession) => createSession(database, session, []),
    onSuccess(_result, { id }) {
      triggerHaptic('success');
      allowLeaving();
      navigation.replace('SessionDetail', { sessionId: id });
    },
  });
  const submitForm = () =>
    form.handleSubmit(
      (fields) => save.mutate({ ...fields, id: createUuid(), isPrivate: preferences.areNewRidesPrivate }),
      (errors) => {
        // An invalid text field gets the focus and so scrolls into view. A picker does not.
        if (errors.date ?? errors.time) scrollRef.current?.scrollTo({ y: 0 });
      },
    )();

  return (
    <FormProvider {...form}>
      <FormScreen
        scrollRef={scrollRef}
        footer={<Button label="Save session" isLoading={save.isPending} onPress={() => void submitForm()} />}
      >
        <ActivityFields />
        <DetailFields isRide={values.kind === 'ride'} titlePlaceholder="Optional" />
      </FormScreen>
    </FormProvider>
  );
}

export function ManualSessionScreen() {
  const query = useRideableHorses();
  if (query.data)
    return <ManualSessionForm defaultHorseId={query.data.find(({ isLocked }) => !isLocked)?.id ?? null} />;
  return <PendingScreen query={query} />;
}
