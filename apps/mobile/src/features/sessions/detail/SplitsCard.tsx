import { computeSplits } from '@ride/core/analysis/computeSplits';
import type { Track } from '@ride/core/analysis/Track';
import { formatQuantity } from '@ride/core/formatting/Formatter';
import { formatDuration } from '@ride/core/formatting/text';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';

const INITIAL_SPLIT_COUNT = 10;
const ADDED_SPLIT_COUNT = 50;

/** The moving time of each kilometer or mile. A longer bar is a faster split. */
export function SplitsCard({ track }: { track: Track }) {
  const { formatter } = useRider();
  const isLargeText = useIsLargeText();
  const { metersPerDistanceUnit, distanceUnit } = formatter.units;
  const splits = useMemo(() => computeSplits(track, metersPerDistanceUnit), [track, metersPerDistanceUnit]);
  const [shownCount, setShownCount] = useState(INITIAL_SPLIT_COUNT);
  if (splits.length === 0) return null;
  const maxSpeedMps = Math.max(...splits.map(({ averageSpeedMps }) => averageSpeedMps ?? 0));
  return (
    <Card title="Splits">
      {splits.slice(0, shownCount).map(({ distanceM, movingSec, averageSpeedMps }, index) => {
        const label =
          distanceM < metersPerDistanceUnit
            ? formatQuantity(formatter.formatDistance(distanceM, 2))
            : `${distanceUnit} ${index + 1}`;
        const speed = formatQuantity(formatter.formatSpeed(averageSpeedMps ?? 0));
        return (
          <Row
            key={index}
            gap="sm"
            accessible
            role="group"
            aria-label={`${label}: ${formatDuration(movingSec)}, ${speed}`}
          >
            <Text
              variant="caption"
              color="textSecondary"
              isTabular
              style={isLargeText ? styles.largeLabel : styles.label}
            >
              {label}
            </Text>
            <Column fill aria-hidden>
              <ProgressBar fraction={(averageSpeedMps ?? 0) / maxSpeedMps} label={speed} />
            </Column>
            <View style={isLargeText ? styles.largeTime : styles.time}>
              <Text variant="label" align="right" isTabular>
                {formatDuration(movingSec)}
              </Text>
            </View>
          </Row>
        );
      })}
      {splits.length > shownCount && (
        <Button
          label="Show more splits"
          variant="secondary"
          size="compact"
          onPress={() => setShownCount(shownCount + ADDED_SPLIT_COUNT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 54 },
  largeLabel: { minWidth: 104 },
  time: { minWidth: 46 },
  largeTime: { minWidth: 88 },
});
