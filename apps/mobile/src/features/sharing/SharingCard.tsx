import type { Horse } from '@ride/core/horses/horse';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { LinkButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ShareRow } from './ShareRow';
import { useShares } from './useShares';

interface SharingCardProps {
  /** Null for the rider's own calendar. */
  horse: Pick<Horse, 'id' | 'name' | 'ownerId'> | null;
  title?: string;
  /** Hides Invite, for a horse that is read-only. Existing shares can still be ended. */
  isReadOnly?: boolean;
}

/** Who shares a horse or the calendar. The owner invites and removes people; anyone else can leave. */
export function SharingCard({ horse, title = 'Sharing', isReadOnly = false }: SharingCardProps) {
  const navigation = useAppNavigation();
  const { account } = useRider();
  const { data: allShares = [] } = useShares();
  const isOwner = horse === null || horse.ownerId === account.id;
  const shares = allShares.filter(
    (share) => share.horse?.id === horse?.id && (isOwner ? share.direction === 'outgoing' : share.isAccepted),
  );
  const inviteButton = (
    <LinkButton
      label="Invite"
      accessibleLabel={`Invite someone to ${horse?.name ?? 'your calendar'}`}
      onPress={() => navigation.navigate('ShareInvitation', { horseId: horse?.id })}
    />
  );
  return (
    <Card variant="list" title={title} accessory={isOwner && !isReadOnly && inviteButton}>
      {shares.map((share) => (
        <ShareRow key={share.id} share={share} />
      ))}
      {shares.length === 0 && (
        <Text variant="detail" color="textSecondary" style={styles.hint}>
          {horse
            ? `Only you can see ${horse.name}’s history. A co-rider or trainer can join by invitation.`
            : 'Invite a trainer to plan sessions for you and see how they went.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
