import type { ListedSession } from '@ride/client/sessions/listSessionPage';
import { formatDuration } from '@ride/core/formatting/text';
import { isArenaRoute } from '@ride/core/map/routeShape';
import { getTrimRange } from '@ride/core/sessions/buildTrack';
import { hasRoute } from '@ride/core/sessions/sessionContent';
import { SECONDS_PER_HOUR } from '@ride/core/time/durations';
import { StyleSheet } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { Figure } from '../../ui/Figure';
import { GaitBar } from '../../ui/GaitBar';
import { Column, Row } from '../../ui/layout';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { ArenaThumbnail } from '../map/ArenaThumbnail';
import { RouteThumbnail } from '../map/RouteThumbnail';

/** Leaves a 375-point phone room for three figures in one row. */
const THUMBNAIL_SIZE = { width: 62, height: 62 };

/** 52:10, or from one hour on 1:16 h, without the seconds. */
function formatShortDuration(durationSec: number) {
  if (durationSec < SECONDS_PER_HOUR) return { value: formatDuration(durationSec) };
  return { value: formatDuration(durationSec).replace(/:\d\d$/, ''), unit: 'h' };
}

function RideThumbnail({ session: { routePreview, gaitSegments, pauses } }: { session: ListedSession }) {
  return isArenaRoute(routePreview) ? (
    <ArenaThumbnail {...THUMBNAIL_SIZE} gaitSegments={gaitSegments} />
  ) : (
    <RouteThumbnail {...THUMBNAIL_SIZE} points={routePreview} gaitSegments={gaitSegments} pauses={pauses} />
  );
}

/** The figures, gait bar and thumbnail on a ride's card. */
export function RideSummary({ session }: { session: ListedSession }) {
  const { formatter } = useRider();
  const isLargeText = useIsLargeText();
  const { gaitSegments, distanceM, climbM, movingSec, transitionCount, hasWeakGps } = session;
  const hasGaits = gaitSegments.length > 0 && session.projection !== 'totals_only';
  const hasDistance = distanceM > 0 && !(hasWeakGps && hasGaits);
  const hasThumbnail = hasRoute(session) && !isLargeText;
  return (
    <Row gap="md" align="flex-end">
      <Column fill gap="md">
        <Row wrap align="flex-start" style={hasThumbnail ? styles.narrowFigures : styles.figures}>
          {hasDistance && (
            <Figure variant="figureSmall" label="Distance" {...formatter.formatDistance(distanceM)} />
          )}
          <Figure
            variant="figureSmall"
            label={session.source === 'manual' ? 'Duration' : 'Moving'}
            {...formatShortDuration(movingSec)}
          />
          {hasGaits && (
            <Figure
              variant="figureSmall"
              label={transitionCount === 1 ? 'Transition' : 'Transitions'}
              value={formatter.formatNumber(transitionCount)}
            />
          )}
          {!hasGaits && !hasWeakGps && climbM > 0 && (
            <Figure variant="figureSmall" label="Climb" {...formatter.formatHeight(climbM)} />
          )}
        </Row>
        {hasGaits && <GaitBar segments={gaitSegments} range={getTrimRange(session)} />}
      </Column>
      {hasThumbnail && <RideThumbnail session={session} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: spacing.xl, rowGap: spacing.sm },
  narrowFigures: { columnGap: spacing.xs, rowGap: spacing.sm, justifyContent: 'space-between' },
});
