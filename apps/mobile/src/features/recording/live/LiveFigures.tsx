import type { RecordingSetup } from '@ride/client/recording/RecordingSetup';
import { formatDuration } from '@ride/core/formatting/text';
import { GAIT_LABELS } from '@ride/core/sessions/gait';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { Figure, FigureRow } from '../../../ui/Figure';
import { GaitBar } from '../../../ui/GaitBar';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useColors, useIsLargeText } from '../../../ui/theme';
import { radius, spacing } from '../../../ui/tokens';
import { TONES } from '../../../ui/tones';
import { useRecordingStore } from '../RecordingContext';
import { useRecordingSubject } from '../useRecordingSubject';

// Each component observes one figure, so that a batch renders only those that changed.

const ElapsedTime = observer(function ElapsedTime() {
  const elapsedTime = formatDuration(useRecordingStore().figures.elapsedSec);
  return (
    <Text variant="timer" role="timer" aria-label={`Elapsed time ${elapsedTime}`} isTabular>
      {elapsedTime}
    </Text>
  );
});

const StatusBadge = observer(function StatusBadge() {
  const { status, figures } = useRecordingStore();
  const colors = useColors();
  const { gait } = figures;
  if (status !== 'paused' && gait === null) return null;
  const { background, foreground } = TONES[gait ?? 'warning'];
  const label = gait ? GAIT_LABELS[gait] : 'Paused';
  return (
    <View
      accessible
      role="group"
      aria-label={gait ? `Gait: ${label}` : label}
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      <Text variant="figureSmall" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </View>
  );
});

const DistanceFigure = observer(function DistanceFigure() {
  const { formatter } = useRider();
  const { figures } = useRecordingStore();
  const { value, unit } = formatter.formatDistance(figures.distanceM, 2);
  const hasFix = figures.gpsSignal === 'good' || figures.gpsSignal === 'lost';
  return <Figure label="Distance" value={hasFix ? value : null} unit={unit} />;
});

const SpeedFigure = observer(function SpeedFigure() {
  const { formatter } = useRider();
  const { speedMps } = useRecordingStore().figures;
  return (
    <Figure label="Speed" {...(speedMps === null ? { value: null } : formatter.formatSpeed(speedMps))} />
  );
});

const HeartRateFigure = observer(function HeartRateFigure() {
  const { heartRateBpm } = useRecordingStore().figures;
  // With large text the figure takes a row of its own, which a dash does not justify.
  if (useIsLargeText() && heartRateBpm === null) return null;
  return <Figure label="Heart rate" value={heartRateBpm?.toString() ?? null} unit="bpm" />;
});

const LiveGaitBar = observer(function LiveGaitBar() {
  const { gaitSegments, endOffsetSec } = useRecordingStore().figures.track;
  const range = { startOffsetSec: 0, endOffsetSec: gaitSegments.at(-1)?.endOffsetSec ?? endOffsetSec };
  return <GaitBar segments={gaitSegments} range={range} height={12} />;
});

export function LiveFigures({ setup }: { setup: RecordingSetup }) {
  const subject = useRecordingSubject(setup);
  const isLargeText = useIsLargeText();
  const hasRoute = setup.kind !== 'strength';
  return (
    <Column gap={isLargeText ? 'sm' : 'lg'}>
      <View>
        <Row justify="space-between" gap="sm">
          <ElapsedTime />
          <StatusBadge />
        </Row>
        {!isLargeText && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>{`Elapsed · ${subject}`}</Text>
        )}
      </View>
      <FigureRow>
        {hasRoute && <DistanceFigure />}
        {hasRoute && <SpeedFigure />}
        <HeartRateFigure />
      </FigureRow>
      {setup.kind === 'ride' && <LiveGaitBar />}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    minWidth: 84,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
});
