import { isIncomingInvitation } from '@ride/client/access/shares';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useAppNavigation } from '../../navigation/routes';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { InvitationCard } from './InvitationCard';
import { useShares } from './useShares';

const MAX_CARD_COUNT = 2;

/** The unanswered invitations at the top of a tab: as cards, or as one row when there are many. */
export function InvitationCards({ isHorsesOnly = false }: { isHorsesOnly?: boolean }) {
  const navigation = useAppNavigation();
  const { data: shares = [] } = useShares();
  const invitations = shares
    .filter(isIncomingInvitation)
    .filter(({ horse }) => !isHorsesOnly || horse !== null);
  if (invitations.length <= MAX_CARD_COUNT) {
    return invitations.map((share) => <InvitationCard key={share.id} share={share} />);
  }
  return (
    <Card variant="list">
      <ListRow
        title={`${invitations.length} invitations`}
        subtitle="Waiting for your answer"
        leading={<IconBadge icon={EnvelopeSimpleIcon} />}
        onPress={() => navigation.navigate('Sharing', {})}
      />
    </Card>
  );
}
