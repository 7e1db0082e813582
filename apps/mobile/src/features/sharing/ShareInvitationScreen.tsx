import { zodResolver } from '@hookform/resolvers/zod';
import { ACCESS_ROLES, type AccessRole } from '@ride/core/access/access';
import { inviteRiderRoute, typedHandleSchema } from '@ride/core/access/sharingRoutes';
import { ApiError } from '@ride/core/api/ApiError';
import type { Horse } from '@ride/core/horses/horse';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { IconBadge } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field, FormTextField } from '../../ui/fields';
import { Column } from '../../ui/layout';
import { FormScreen } from '../../ui/screens';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { HorseAvatar } from '../horses/HorseAvatar';
import { HorseGate } from '../horses/HorseGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { AbilityList } from './AbilityList';
import { ROLE_LABELS } from './shareText';

const formSchema = z.object({ handle: typedHandleSchema });
const ROLE_OPTIONS = ACCESS_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));
const HEADER_ICON_SIZE = 72;

/** The refusals that concern the handle, by ApiError code. They show beside its field. */
const HANDLE_ERRORS = new Map([
  ['rider_not_found', 'Nobody has that handle. They can find theirs at the top of Settings.'],
  ['own_handle', 'That’s your own handle.'],
  ['already_shared', 'You have already invited this rider.'],
]);

/** `horse` is null for the calendar. */
function InvitationForm({ horse }: { horse: Horse | null }) {
  const navigation = useAppNavigation();
  const { triggerHaptic } = useDependencies();
  const { apiClient, syncStore } = useAccountServices();
  const [role, setRole] = useState<AccessRole>(horse ? 'co_rider' : 'trainer');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { handle: '' },
  });
  const allowLeaving = useDiscardConfirmation(formState.isDirty);

  async function sendInvitation(handle: string) {
    // A horse that was added offline must reach the server first.
    await syncStore.syncNow();
    await apiClient.request(inviteRiderRoute, {
      body: { handle, horse: horse && { horseId: horse.id, role } },
    });
    await syncStore.syncNow();
    triggerHaptic('success');
    allowLeaving();
    // The rider can leave while the request runs, and goBack would then close another screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  function showHandleError(error: unknown) {
    const message = error instanceof ApiError ? HANDLE_ERRORS.get(error.code) : undefined;
    if (message === undefined) throw error;
    setError('handle', { message });
  }

  const invite = useAction({
    errorTitle: 'Couldn’t send the invitation',
    run: (handle: string) => sendInvitation(handle).catch(showHandleError),
  });
  const submit = handleSubmit(({ handle }) => invite.mutate(handle));
  const horseName = horse?.name ?? null;

  return (
    <FormScreen
      footer={<Button label="Send invitation" isLoading={invite.isPending} onPress={() => void submit()} />}
    >
      <OfflineBanner message="You’re offline. Sending an invitation needs a connection." />
      <Column align="center" gap="sm">
        {horse ? (
          <HorseAvatar horse={horse} size={HEADER_ICON_SIZE} />
        ) : (
          <IconBadge icon={CalendarCheckIcon} size={HEADER_ICON_SIZE} />
        )}
        <Text variant="title" role="heading" align="center">{`Share ${horseName ?? 'your calendar'}`}</Text>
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
      {horse && (
        <Field label="Invite as">
          <SegmentedControl label="Invite as" options={ROLE_OPTIONS} value={role} onChange={setRole} />
        </Field>
      )}
      <Card title="Once they accept, they can">
        <AbilityList role={role} horseName={horseName} />
        <Text variant="caption" color="textSecondary">
          They never see your session notes, heart rate or calories, and can’t edit or delete your sessions.
          You can remove them at any time.
        </Text>
      </Card>
    </FormScreen>
  );
}

export function ShareInvitationScreen({ route }: ScreenProps<'ShareInvitation'>) {
  const { horseId } = route.params;
  if (horseId === undefined) return <InvitationForm horse={null} />;
  return <HorseGate horseId={horseId}>{(horse) => <InvitationForm horse={horse} />}</HorseGate>;
}
