import { isIncomingInvitation, type Share } from '@ride/client/access/shares';
import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import type { ReactNode } from 'react';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { createThemedStyles, useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { HorseHeading } from '../horses/HorseHeading';
import { useVisibleHorses } from '../horses/useVisibleHorses';
import { SyncBanner } from '../sync/SyncBanner';
import { InvitationCard } from './InvitationCard';
import { InviteLink } from './InviteLink';
import { ShareRows } from './ShareRows';
import { useShares } from './useShares';

function OutgoingSharesCard({ heading, shares }: { heading: ReactNode; shares: Share[] }) {
  const styles = useStyles();
  return (
    <Card variant="list">
      <Column style={styles.heading}>{heading}</Column>
      <ShareRows shares={shares} emptyText="Not shared with anyone." />
    </Card>
  );
}

function CalendarHeading() {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      {!isLargeText && <IconBadge icon={CalendarCheckIcon} />}
      <Column fill>
        <Text variant="title" role="heading">
          Your calendar
        </Text>
      </Column>
      <InviteLink />
    </Row>
  );
}

function SharingSections({ shares, horses }: { shares: Share[]; horses: LockableHorse[] }) {
  const { account } = useRider();
  const incomingShares = shares.filter(({ direction, isAccepted }) => direction === 'incoming' && isAccepted);
  const listOutgoingShares = (horseId?: string) =>
    shares.filter(({ direction, horse }) => direction === 'outgoing' && horse?.id === horseId);
  // Archiving ends no share, so an archived horse is listed while anyone has access to it.
  const ownHorses = horses.filter(
    ({ id, roles, isArchived }) =>
      roles.includes('owner') && (!isArchived || listOutgoingShares(id).length > 0),
  );
  return (
    <>
      {shares.filter(isIncomingInvitation).map((share) => (
        <InvitationCard key={share.id} share={share} />
      ))}
      {shares.length === 0 && (
        <Card variant="hero">
          <Text variant="heading" color="onHero" role="heading">
            Share the reins
          </Text>
          <Text variant="detail" color="onHeroSecondary">
            Invite a co-rider to record rides on your horse, or a trainer to plan your sessions and see how
            they went.
          </Text>
        </Card>
      )}
      <Section
        title="What you share"
        footnote="Your session notes, heart rate and calories are never shared."
      >
        <OutgoingSharesCard heading={<CalendarHeading />} shares={listOutgoingShares()} />
        {ownHorses.map((horse) => (
          <OutgoingSharesCard
            key={horse.id}
            heading={<HorseHeading horse={horse} accessory={<InviteLink horse={horse} />} />}
            shares={listOutgoingShares(horse.id)}
          />
        ))}
      </Section>
      <Section title="Shared with you">
        <Card variant="list">
          <ShareRows
            shares={incomingShares}
            emptyText={`Nothing yet. Others can invite you as @${account.handle ?? ''}.`}
          />
        </Card>
      </Section>
    </>
  );
}

export function SharingScreen() {
  const horsesQuery = useVisibleHorses();
  const sharesQuery = useShares();
  return (
    <ScrollScreen>
      <SyncBanner />
      <QueryView query={sharesQuery}>
        {(shares) => (
          <QueryView query={horsesQuery}>
            {(horses) => <SharingSections shares={shares} horses={horses} />}
          </QueryView>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    marginBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
