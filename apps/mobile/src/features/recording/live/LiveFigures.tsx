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
import { TONES, type Tone } from '../../../ui/tones';
import { useRecordingStore } from '../RecordingContext';
import { useRecordingSubject } from '../useRecordingSubject';

/** A longer time leaves no room for the badge at the timer's size. */
const MAX_TIMER_LENGTHS = { regular: '9:59:59'.length, largeText: '59:59'.length };

function Badge({
  label,
  tone,
  accessibleLabel = label,
}: {
  label: string;
  tone: Tone;
  accessibleLabel?: string;
}) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleLabel}
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      <Text variant="figureSmall" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

// Each component observes one figure, so that a batch renders only those that changed.

const ElapsedTime = observer(function ElapsedTime() {
  const elapsedTime = formatDuration(useRecordingStore().figures.elapsedSec);
  const maxLength = useIsLargeText() ? MAX_TIMER_LENGTHS.largeText : MAX_TIMER_LENGTHS.regular;
  const variant = elapsedTime.length > maxLength ? 'figureLarge' : 'timer';
  return (
    <Text variant={variant} role="timer" aria-label={`Elapsed time ${elapsedTime}`} isTabular>
      {elapsedTime}
    </Text>
  );
});

const StatusBadge = observer(function StatusBadge() {
  const { status, figures } = useRecordingStore();
  if (status === 'paused') return <Badge label="Paused" tone="warning" />;
  if (status === 'finished') return <Badge label="Finished" tone="primary" />;
  if (figures.gait === null) return null;
  const label = GAIT_LABELS[figures.gait];
  return <Badge label={label} tone={figures.gait} accessibleLabel={`Gait: ${label}`} />;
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

const HeartRateFigure = observer(function HeartRateFigure({
  isShownWhenEmpty,
}: {
  isShownWhenEmpty: boolean;
}) {
  const { heartRateBpm } = useRecordingStore().figures;
  if (heartRateBpm === null && !isShownWhenEmpty) return null;
  return <Figure label="Heart rate" value={heartRateBpm?.toString() ?? null} unit="bpm" />;
});

/** A dash keeps a figure's column, but does not justify a row of its own. */
const Measurements = observer(function Measurements() {
  const { sensorAccess, figures } = useRecordingStore();
  const isLargeText = useIsLargeText();
  const isRouteExpected = sensorAccess?.isLocationEnabled && figures.gpsSignal !== 'weak';
  if (!figures.hasRoute && !isRouteExpected) return <HeartRateFigure isShownWhenEmpty={false} />;
  return (
    <FigureRow>
      <DistanceFigure />
      <SpeedFigure />
      <HeartRateFigure isShownWhenEmpty={!isLargeText} />
    </FigureRow>
  );
});

const LiveGaitBar = observer(function LiveGaitBar() {
  const { gaitSegments, endOffsetSec } = useRecordingStore().figures.track;
  const range = { startOffsetSec: 0, endOffsetSec: gaitSegments.at(-1)?.endOffsetSec ?? endOffsetSec };
  return <GaitBar segments={gaitSegments} range={range} height={12} />;
});

export function LiveFigures({ setup }: { setup: RecordingSetup }) {
  const subject = useRecordingSubject(setup);
  const isLargeText = useIsLargeText();
  return (
    <Column gap={isLargeText ? 'sm' : 'lg'}>
      <View>
        <Row justify="space-between" gap="xs" wrap>
          <ElapsedTime />
          <StatusBadge />
        </Row>
        {!isLargeText && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>{`Elapsed · ${subject}`}</Text>
        )}
      </View>
      <Measurements />
      {setup.kind === 'ride' && <LiveGaitBar />}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 104,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
  },
});
