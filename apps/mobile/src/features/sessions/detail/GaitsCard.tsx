import { formatCount, formatDuration } from '@ride/core/formatting/text';
import { getTrimRange } from '@ride/core/sessions/buildTrack';
import type { Session } from '@ride/core/sessions/session';
import { sumGaitSec } from '@ride/core/sessions/sessionContent';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { GaitChart } from '../charts/GaitChart';
import { GaitLabel } from './GaitLabel';

const LISTED_GAITS = ['walk', 'trot', 'canter', 'halt'] as const;
/** Shorter gaps in the motion data are too narrow to see in the bar. */
const MIN_EXPLAINED_GAP_SEC = 10;

export function GaitsCard({ session }: { session: Session }) {
  const isLargeText = useIsLargeText();
  const gaitSec = sumGaitSec(session);
  const gapSec = session.elapsedSec - gaitSec;
  return (
    <Card
      title="Gaits"
      accessory={
        <Text variant="caption" color="textSecondary">
          {formatCount(session.transitionCount, 'transition')}
        </Text>
      }
    >
      {session.projection !== 'totals_only' && (
        <GaitChart segments={session.gaitSegments} range={getTrimRange(session)} />
      )}
      {LISTED_GAITS.filter((gait) => session[`${gait}Sec`] > 0).map((gait) => {
        const durationSec = session[`${gait}Sec`];
        return (
          <Row key={gait} gap="sm" accessible>
            <GaitLabel gait={gait} fill />
            <Text variant="label" isTabular>
              {formatDuration(durationSec)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              align="right"
              isTabular
              style={isLargeText ? styles.largePercent : styles.percent}
            >
              {Math.round((100 * durationSec) / gaitSec) || '<1'}%
            </Text>
          </Row>
        );
      })}
      {gapSec >= MIN_EXPLAINED_GAP_SEC && (
        <Text variant="caption" color="textSecondary">
          No gait could be measured for {formatDuration(gapSec)}.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ percent: { minWidth: 40 }, largePercent: { minWidth: 72 } });
