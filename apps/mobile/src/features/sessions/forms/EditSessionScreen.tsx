import { zodResolver } from '@hookform/resolvers/zod';
import type { SessionWithRelations } from '@ride/client/sessions/listSessionPage';
import { updateSession } from '@ride/client/sessions/sessionWrites';
import type { SessionDetails } from '@ride/core/sessions/session';
import { sessionDetailsFormSchema } from '@ride/core/sessions/sessionForms';
import { getSessionTitle } from '@ride/core/sessions/sessionLabels';
import { pickChangedFields } from '@ride/core/validation/pickChangedFields';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/screens';
import { SessionLoader } from '../SessionLoader';
import { getHorseName } from '../sessionText';
import { DetailFields } from './DetailFields';

function EditSessionForm({ session }: { session: SessionWithRelations }) {
  const navigation = useAppNavigation();
  const { database } = useAccountServices();
  // Changes are measured against the session as it was opened, so an edit that syncs in meanwhile survives.
  const [openedSession] = useState(session);
  const { horseId, rideType, title, notes, kind } = openedSession;
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(sessionDetailsFormSchema),
    defaultValues: { horseId, rideType, title: title ?? '', notes },
  });
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);
  const save = useAction({
    errorTitle: 'Couldn’t save your changes',
    run: (changes: Partial<SessionDetails>) => updateSession(database, session.id, changes),
    onSuccess() {
      allowLeaving();
      navigation.goBack();
    },
  });
  const submit = form.handleSubmit((values) => save.mutate(pickChangedFields(openedSession, values)));
  const horseName = getHorseName(openedSession);

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={<Button label="Save changes" isLoading={save.isPending} onPress={() => void submit()} />}
      >
        <DetailFields
          isRide={kind === 'ride'}
          savedHorse={horseId && horseName ? { id: horseId, name: horseName } : undefined}
          titlePlaceholder={getSessionTitle({ ...session, title: null, rideType: form.watch('rideType') })}
        />
      </FormScreen>
    </FormProvider>
  );
}

export function EditSessionScreen({ route }: ScreenProps<'EditSession'>) {
  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {(session) => <EditSessionForm session={session} />}
    </SessionLoader>
  );
}
