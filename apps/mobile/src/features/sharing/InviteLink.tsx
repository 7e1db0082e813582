import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { useAppNavigation } from '../../navigation/routes';
import { LinkButton } from '../../ui/Button';

function canInviteTo(horse: LockableHorse): boolean {
  return horse.roles.includes('owner') && !horse.isLocked && !horse.isArchived;
}

/** Without `horse` it invites to the rider's calendar. Renders nothing for a horse that the rider cannot share. */
export function InviteLink({ horse }: { horse?: LockableHorse }) {
  const navigation = useAppNavigation();
  if (horse && !canInviteTo(horse)) return null;
  return (
    <LinkButton
      label="Invite"
      accessibleLabel={`Invite someone to ${horse?.name ?? 'your calendar'}`}
      onPress={() => navigation.navigate('ShareInvitation', { horseId: horse?.id })}
    />
  );
}
