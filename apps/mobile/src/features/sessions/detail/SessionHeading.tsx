import type { SessionWithRelations } from '@ride/client/sessions/listSessionPage';
import { joinDetails } from '@ride/core/formatting/text';
import { getSessionTitle, RIDE_TYPE_LABELS } from '@ride/core/sessions/sessionLabels';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { StyleSheet } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { Pill } from '../../../ui/badges';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { PersonalBestPills } from '../../stats/PersonalBestPills';
import { SyncStatePill } from '../../sync/SyncStatePill';
import { SessionAvatar } from '../SessionAvatar';
import { formatTimeOfDay, getHorseName, getOtherRiderName, SOURCE_LABELS } from '../sessionText';

const AVATAR_SIZE = 46;

export function SessionHeading({ session }: { session: SessionWithRelations }) {
  const { account, formatter, today } = useRider();
  const isLargeText = useIsLargeText();
  const date = formatter.formatRelativeDate(session.localStartDate, today);
  const time = formatTimeOfDay(formatter, session, session.trimStartOffsetSec);
  const sourceLabel = SOURCE_LABELS[session.source];
  const isOwn = session.userId === account.id;
  // On the rider's other phones, only isTrackStored shows that the upload is incomplete.
  const isSyncStateKnown = session.syncState !== 'synced' || session.isTrackStored;
  const syncPill = isOwn && isSyncStateKnown && <SyncStatePill syncState={session.syncState} />;
  return (
    <Column gap="md">
      <Row gap="md">
        <SessionAvatar session={session} size={AVATAR_SIZE} />
        <Column fill>
          <Row gap="sm">
            <Text variant="title" role="heading" style={styles.title}>
              {getSessionTitle(session)}
            </Text>
            {!isLargeText && syncPill}
          </Row>
          <Text variant="caption" color="textSecondary">
            {joinDetails([getHorseName(session), getOtherRiderName(session, account.id), `${date}, ${time}`])}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        {isOwn && <PersonalBestPills session={session} />}
        {session.title !== null && session.rideType !== null && (
          <Pill tone="neutral" label={RIDE_TYPE_LABELS[session.rideType]} />
        )}
        {sourceLabel !== null && <Pill tone="neutral" label={sourceLabel} />}
        {session.isPrivate && session.kind === 'ride' && (
          <Pill tone="neutral" icon={LockSimpleIcon} label="Private" />
        )}
        {isLargeText && syncPill}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
