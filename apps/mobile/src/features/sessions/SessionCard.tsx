import type { ListedSession } from '@ride/client/sessions/listSessionPage';
import { formatQuantity } from '@ride/core/formatting/Formatter';
import { formatDuration, joinDetails } from '@ride/core/formatting/text';
import { getTrimRange } from '@ride/core/sessions/buildTrack';
import { getSessionTitle } from '@ride/core/sessions/sessionLabels';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { GaitBar } from '../../ui/GaitBar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { SyncStatePill } from '../sync/SyncStatePill';
import { SessionAvatar } from './SessionAvatar';
import { formatTimeOfDay, getHorseName, getOtherRiderName, SOURCE_LABELS } from './sessionText';

function RideSummary({ session }: { session: ListedSession }) {
  const { formatter } = useRider();
  const isLargeText = useIsLargeText();
  const { gaitSegments, routePreview, pauses, distanceM, hasWeakGps } = session;
  const hasGaits = gaitSegments.length > 0 && session.projection !== 'totals_only';
  const hasDistance = distanceM > 0 && !(hasWeakGps && hasGaits);
  const hasRoute = routePreview.length > 1 && !hasWeakGps && !isLargeText;
  return (
    <Row gap="md" align="flex-end">
      <Column fill gap="md">
        <Row
          wrap
          align="flex-start"
          justify={hasRoute ? 'space-between' : undefined}
          style={hasRoute ? styles.narrowFigures : styles.figures}
        >
          {hasDistance && (
            <Figure variant="figureSmall" label="Distance" {...formatter.formatDistance(distanceM)} />
          )}
          <Figure variant="figureSmall" label="Moving" value={formatDuration(session.movingSec)} />
          {hasGaits && (
            <Figure
              variant="figureSmall"
              label={session.transitionCount === 1 ? 'Transition' : 'Transitions'}
              value={formatter.formatNumber(session.transitionCount)}
            />
          )}
          {!hasGaits && session.climbM > 0 && (
            <Figure variant="figureSmall" label="Climb" {...formatter.formatHeight(session.climbM)} />
          )}
        </Row>
        {hasGaits && <GaitBar segments={gaitSegments} range={getTrimRange(session)} />}
      </Column>
      {hasRoute && (
        <RouteThumbnail
          width={68}
          height={64}
          points={routePreview}
          gaitSegments={gaitSegments}
          pauses={pauses}
        />
      )}
    </Row>
  );
}

/** A ride with its figures, or a fitness session in one row. It opens Session detail. */
export const SessionCard = memo(function SessionCard({ session }: { session: ListedSession }) {
  const navigation = useAppNavigation();
  const { account, formatter } = useRider();
  const isLargeText = useIsLargeText();
  const isRide = session.kind === 'ride';
  const subtitle = isRide
    ? joinDetails([
        getHorseName(session),
        getOtherRiderName(session, account.id),
        formatTimeOfDay(formatter, session, session.trimStartOffsetSec),
        SOURCE_LABELS[session.source] ??
          (session.hasWeakGps && session.distanceM > 0 && 'Indoors or weak GPS'),
      ])
    : joinDetails([
        session.distanceM > 0 && formatQuantity(formatter.formatDistance(session.distanceM)),
        formatDuration(session.movingSec),
        session.averageHeartRateBpm !== null && `${session.averageHeartRateBpm} bpm`,
      ]);
  const pill = session.syncState !== 'synced' && <SyncStatePill syncState={session.syncState} />;
  return (
    <Card onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
      <Row gap="md">
        <SessionAvatar session={session} />
        <Column fill gap="xxs" align="flex-start">
          <Text variant="headline" numberOfLines={2}>
            {getSessionTitle(session)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          {isLargeText && pill}
        </Column>
        {!isLargeText && pill}
      </Row>
      {isRide && <RideSummary session={session} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  figures: { columnGap: spacing.xxl, rowGap: spacing.sm },
  narrowFigures: { columnGap: spacing.xs },
});
