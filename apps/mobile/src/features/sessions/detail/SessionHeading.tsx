import type { SessionWithRelations } from '@ride/client/sessions/listSessionPage';
import { joinDetails } from '@ride/core/formatting/text';
import { getSessionTitle, RIDE_TYPE_LABELS } from '@ride/core/sessions/sessionLabels';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { Pill } from '../../../ui/badges';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { PersonalBestPills } from '../../stats/PersonalBestPills';
import { SYNC_STATE_PILLS } from '../../sync/SyncStatePill';
import { SessionAvatar } from '../SessionAvatar';
import { formatTimeOfDay, getHorseName, getOtherRiderName, SOURCE_LABELS } from '../sessionText';

const AVATAR_SIZE = 46;

function listTags({
  title,
  rideType,
  source,
  isPrivate,
  kind,
  syncState,
}: SessionWithRelations): ComponentProps<typeof Pill>[] {
  const sourceLabel = SOURCE_LABELS[source];
  const tags = [
    syncState !== 'synced' && SYNC_STATE_PILLS[syncState],
    // A default title already names the type of ride.
    title !== null && rideType !== null && { tone: 'neutral', label: RIDE_TYPE_LABELS[rideType] },
    sourceLabel !== null && { tone: 'neutral', label: sourceLabel },
    isPrivate && kind === 'ride' && { tone: 'neutral', label: 'Private', icon: LockSimpleIcon },
  ] satisfies (ComponentProps<typeof Pill> | false)[];
  return tags.filter((tag) => tag !== false);
}

export function SessionHeading({ session }: { session: SessionWithRelations }) {
  const { account, formatter, today } = useRider();
  const date = formatter.formatRelativeDate(session.localStartDate, today);
  const time = formatTimeOfDay(formatter, session, session.trimStartOffsetSec);
  const isOwn = session.userId === account.id;
  // On the rider's other phones, only isTrackStored shows that the upload is incomplete.
  const isSynced = isOwn && session.syncState === 'synced' && session.isTrackStored;
  const tags = listTags(session);
  return (
    <Column gap="sm" style={styles.heading}>
      <Row gap="md">
        <SessionAvatar session={session} size={AVATAR_SIZE} />
        <Column fill>
          <Text variant="title" role="heading">
            {getSessionTitle(session)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([getHorseName(session), getOtherRiderName(session, account.id), `${date}, ${time}`])}
            {isSynced && ' · '}
            {isSynced && (
              <Text variant="caption" color="primary">
                {SYNC_STATE_PILLS.synced.label}
              </Text>
            )}
          </Text>
        </Column>
      </Row>
      {isOwn && <PersonalBestPills session={session} />}
      {tags.length > 0 && (
        <Row gap="sm" wrap>
          {tags.map((tag) => (
            <Pill key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.xs } });
