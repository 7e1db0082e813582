import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { useRideableHorses } from '../horses/useRideableHorses';
import { SyncBanner } from '../sync/SyncBanner';
import { InvitationCards } from './InvitationCards';
import { ShareRow } from './ShareRow';
import { SharingCard } from './SharingCard';
import { useShares } from './useShares';

export function SharingScreen() {
  const { account } = useRider();
  const { data: horses = [] } = useRideableHorses();
  const ownHorses = horses.filter((horse) => horse.ownerId === account.id);
  return (
    <ScrollScreen>
      <SyncBanner />
      <InvitationCards />
      <QueryView query={useShares()}>
        {(shares) => {
          const incomingShares = shares.filter(
            ({ direction, isAccepted }) => direction === 'incoming' && isAccepted,
          );
          return (
            <>
              <Section
                title="What you share"
                footnote="Your notes, heart rate and calories are never shared."
              >
                <SharingCard horse={null} title="Your calendar" />
                {ownHorses.map((horse) => (
                  <SharingCard key={horse.id} horse={horse} title={horse.name} isReadOnly={horse.isLocked} />
                ))}
              </Section>
              {incomingShares.length > 0 && (
                <Section title="Shared with you">
                  <Card variant="list">
                    {incomingShares.map((share) => (
                      <ShareRow key={share.id} share={share} />
                    ))}
                  </Card>
                </Section>
              )}
            </>
          );
        }}
      </QueryView>
    </ScrollScreen>
  );
}
