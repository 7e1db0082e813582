import type { ListedSession } from '@ride/client/sessions/listSessionPage';
import { formatQuantity, type Formatter } from '@ride/core/formatting/Formatter';
import { formatDuration, joinDetails } from '@ride/core/formatting/text';
import { getSessionTitle } from '@ride/core/sessions/sessionLabels';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { SyncStatePill } from '../sync/SyncStatePill';
import { RideSummary } from './RideSummary';
import { SessionAvatar } from './SessionAvatar';
import { formatTimeOfDay, getHorseName, getOtherRiderName, SOURCE_LABELS } from './sessionText';

function describeRide(session: ListedSession, formatter: Formatter, accountId: string): string {
  const hasPartialDistance = session.hasWeakGps && session.distanceM > 0;
  return joinDetails([
    getHorseName(session),
    getOtherRiderName(session, accountId),
    formatTimeOfDay(formatter, session, session.trimStartOffsetSec),
    SOURCE_LABELS[session.source] ?? (hasPartialDistance && 'Indoors or weak GPS'),
  ]);
}

function describeFitnessSession(session: ListedSession, formatter: Formatter): string {
  const { distanceM, movingSec, averageHeartRateBpm } = session;
  return joinDetails([
    distanceM > 0 && formatQuantity(formatter.formatDistance(distanceM)),
    formatDuration(movingSec),
    averageHeartRateBpm !== null && `${averageHeartRateBpm}\u00A0bpm`,
  ]);
}

/** A ride with its figures, or a fitness session in one row. It opens Session detail. */
export const SessionCard = memo(function SessionCard({ session }: { session: ListedSession }) {
  const navigation = useAppNavigation();
  const { account, formatter } = useRider();
  const isLargeText = useIsLargeText();
  const isRide = session.kind === 'ride';
  const pill = session.syncState !== 'synced' && <SyncStatePill syncState={session.syncState} />;
  return (
    <Card onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
      <Row gap="md">
        <SessionAvatar session={session} />
        <Column fill gap="xxs">
          <Row gap="sm">
            <Text variant="headline" numberOfLines={2} style={styles.title}>
              {getSessionTitle(session)}
            </Text>
            {!isLargeText && pill}
          </Row>
          <Text variant="caption" color="textSecondary">
            {isRide
              ? describeRide(session, formatter, account.id)
              : describeFitnessSession(session, formatter)}
          </Text>
          {isLargeText && pill && <Row>{pill}</Row>}
        </Column>
      </Row>
      {isRide && <RideSummary session={session} />}
    </Card>
  );
});

const styles = StyleSheet.create({ title: { flex: 1 } });
