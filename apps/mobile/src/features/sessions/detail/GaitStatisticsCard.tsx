import { computeGaitStatistics } from '@ride/core/analysis/computeGaitStatistics';
import type { Track } from '@ride/core/analysis/Track';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { GaitLabel } from './GaitLabel';
import { QuantityText } from './QuantityText';

interface GaitStatisticsCardProps {
  track: Track;
  hasSpeed: boolean;
  hasHeartRate: boolean;
}

function Cell({ children }: { children: ReactNode }) {
  return <View style={!useIsLargeText() && styles.cell}>{children}</View>;
}

/** The average speed and heart rate in walk, trot and canter. */
export function GaitStatisticsCard({ track, hasSpeed, hasHeartRate }: GaitStatisticsCardProps) {
  const { formatter } = useRider();
  const isLargeText = useIsLargeText();
  const rows = useMemo(() => computeGaitStatistics(track).filter(({ gait }) => gait !== 'halt'), [track]);
  if (rows.length === 0) return null;
  const headings = [hasSpeed && 'Speed', hasHeartRate && 'Heart rate'].filter((heading) => heading !== false);
  return (
    <Card
      title="By gait"
      accessory={
        !isLargeText && (
          <Row aria-hidden>
            {headings.map((heading) => (
              <Text key={heading} variant="caption" color="textSecondary" align="right" style={styles.cell}>
                {heading}
              </Text>
            ))}
          </Row>
        )
      }
    >
      {rows.map(({ gait, averageSpeedMps, averageHeartRateBpm }) => (
        <Row key={gait} accessible wrap justify="space-between">
          <GaitLabel gait={gait} />
          <Row justify="space-between" style={isLargeText && headings.length > 1 && styles.stackedCells}>
            {hasSpeed && (
              <Cell>
                <QuantityText
                  quantity={averageSpeedMps === null ? null : formatter.formatSpeed(averageSpeedMps)}
                />
              </Cell>
            )}
            {hasHeartRate && (
              <Cell>
                <QuantityText
                  quantity={
                    averageHeartRateBpm === null ? null : { value: `${averageHeartRateBpm}`, unit: 'bpm' }
                  }
                />
              </Cell>
            )}
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: 92 }, stackedCells: { width: '100%' } });
