import { isIncomingInvitation, type Share } from '@ride/client/access/shares';
import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { InviteLink } from './InviteLink';
import { ShareRows } from './ShareRows';

/** Who shares one horse. The owner invites and removes people; anyone else can leave. */
export function HorseSharingCard({ horse, shares }: { horse: LockableHorse; shares: Share[] }) {
  const navigation = useAppNavigation();
  return (
    <Card variant="list" title="Sharing" accessory={<InviteLink horse={horse} />}>
      <ShareRows
        shares={shares.filter((share) => !isIncomingInvitation(share))}
        emptyText="Only you can see this horse’s profile, care and history."
        onLeft={() => navigation.goBack()}
      />
    </Card>
  );
}
