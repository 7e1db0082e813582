import { formatDuration } from '@ride/core/formatting/text';
import { GAIT_LABELS, GAITS, type Gait, type GaitSegment } from '@ride/core/sessions/gait';
import { layOutGaitBar } from '@ride/core/sessions/layOutGaitBar';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { radius } from './tokens';

const COLUMN_COUNT = 120;

/** The spoken summary of a gait bar, such as "Gaits: Walk 20:00, Trot 10:00". */
export function describeGaits(segments: readonly GaitSegment[]): string {
  const totals = GAITS.flatMap((gait) => {
    const durationSec = segments.reduce(
      (sum, segment) => sum + (segment.gait === gait ? segment.endOffsetSec - segment.startOffsetSec : 0),
      0,
    );
    return durationSec > 0 ? [`${GAIT_LABELS[gait]} ${formatDuration(durationSec)}`] : [];
  });
  return `Gaits: ${totals.join(', ') || 'none detected'}`;
}

/** The thin gait bar of list rows. It is made of plain views, because each Skia canvas owns a GPU surface. */
export function GaitBar({
  segments,
  range,
  height = 8,
}: {
  segments: readonly GaitSegment[];
  range: OffsetRange;
  height?: number;
}) {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={describeGaits(segments)} style={[styles.bar, { height }]}>
      {layOutGaitBar(segments, range, COLUMN_COUNT).map(({ gait, startFraction, widthFraction }) => (
        <View
          key={startFraction}
          style={{ flexGrow: widthFraction * COLUMN_COUNT, backgroundColor: colors[gait ?? 'border'] }}
        />
      ))}
    </View>
  );
}

export function GaitDot({ gait }: { gait: Gait }) {
  return <View style={[styles.dot, { backgroundColor: useColors()[gait] }]} />;
}

export function GaitLegend({
  gaits = ['walk', 'trot', 'canter'],
  isOnHero = false,
}: {
  gaits?: readonly Gait[];
  isOnHero?: boolean;
}) {
  return (
    <Row gap="lg" wrap style={styles.legend}>
      {gaits.map((gait) => (
        <Row key={gait} gap="xs">
          <GaitDot gait={gait} />
          <Text variant="caption" color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}>
            {GAIT_LABELS[gait]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 1, borderRadius: radius.sm, overflow: 'hidden' },
  dot: { width: 10, height: 10, borderRadius: radius.full },
  legend: { rowGap: 0 },
});
