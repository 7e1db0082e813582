import { zodResolver } from '@hookform/resolvers/zod';
import { findHorse } from '@ride/client/horses/horseQueries';
import { ACCESS_ROLES, type AccessRole } from '@ride/core/access/access';
import { inviteRiderRoute, typedHandleSchema } from '@ride/core/access/sharingRoutes';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction, useDatabaseQuery } from '../../state/queries';
import { IconBadge } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field, FormTextField } from '../../ui/fields';
import { Column } from '../../ui/layout';
import { FormScreen } from '../../ui/screens';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { HorseAvatar } from '../horses/HorseAvatar';
import { OfflineBanner } from '../sync/OfflineBanner';
import { AbilityList } from './AbilityList';
import { ROLE_LABELS } from './shareText';

const formSchema = z.object({ handle: typedHandleSchema });
const ROLE_OPTIONS = ACCESS_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));
const HEADER_ICON_SIZE = 72;

const ERROR_MESSAGES = {
  rider_not_found: 'Nobody has that handle. They can find theirs at the top of Settings.',
  own_handle: 'That’s your own handle.',
  already_shared: 'You have already invited this rider.',
  not_found: 'This horse has been deleted.',
};

export function ShareInvitationScreen({ route, navigation }: ScreenProps<'ShareInvitation'>) {
  const { horseId } = route.params;
  const { triggerHaptic } = useDependencies();
  const { apiClient, syncStore } = useAccountServices();
  const { data: horse = null } = useDatabaseQuery(['horse', horseId], async (database) =>
    horseId ? findHorse(database, horseId) : null,
  );
  const [role, setRole] = useState<AccessRole>(horseId ? 'co_rider' : 'trainer');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { handle: '' },
  });
  const allowLeaving = useDiscardConfirmation(formState.isDirty);

  const invite = useAction({
    errorTitle: 'Couldn’t send the invitation',
    errorMessages: ERROR_MESSAGES,
    async run(handle: string) {
      // A horse that was added offline must reach the server first.
      await syncStore.syncNow();
      await apiClient.request(inviteRiderRoute, {
        body: { handle, horse: horseId ? { horseId, role } : null },
      });
      await syncStore.syncNow();
    },
    onSuccess() {
      triggerHaptic('success');
      allowLeaving();
      navigation.goBack();
    },
  });
  const submit = handleSubmit(({ handle }) => invite.mutate(handle));
  const horseName = horseId ? (horse?.name ?? 'your horse') : null;

  return (
    <FormScreen
      footer={<Button label="Send invitation" isLoading={invite.isPending} onPress={() => void submit()} />}
    >
      <OfflineBanner message="You’re offline. Sending an invitation needs a connection." />
      <Column align="center" gap="sm">
        {horseId ? (
          <HorseAvatar horse={horse} size={HEADER_ICON_SIZE} />
        ) : (
          <IconBadge icon={CalendarCheckIcon} size={HEADER_ICON_SIZE} />
        )}
        <Text variant="title" align="center">{`Share ${horseName ?? 'your calendar'}`}</Text>
      </Column>
      <FormTextField
        control={control}
        name="handle"
        label="Their handle"
        prefix="@"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      {horseId !== undefined && (
        <Field label="Invite as">
          <SegmentedControl label="Invite as" options={ROLE_OPTIONS} value={role} onChange={setRole} />
        </Field>
      )}
      <Card title="Once they accept, they can">
        <AbilityList role={role} horseName={horseName} />
        <Text variant="caption" color="textSecondary">
          They never see your notes, heart rate or calories, and can’t edit or delete your sessions. You can
          remove them at any time.
        </Text>
      </Card>
    </FormScreen>
  );
}
