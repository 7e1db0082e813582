import { listHeartRateTicks, type HeartRateSample } from '@ride/core/sessions/buildHeartRateSeries';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import { Canvas, Circle, Group, LinearGradient, Path, Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { DragArea } from './DragArea';
import { useLayoutWidth } from './useLayoutWidth';

const HEIGHT = 120;
/** Half of an axis label's height, so that the top and bottom labels center on their grid lines. */
const PADDING = 7;

interface HeartRateChartProps {
  stretches: HeartRateSample[][];
  range: OffsetRange;
  accessibleLabel: string;
  inspectedSample: HeartRateSample | null;
  /** Called with the sample nearest to the finger, and with null when it lifts. */
  onInspect: (sample: HeartRateSample | null) => void;
  /** Shown below the plot, at its width. */
  children: ReactNode;
}

export function HeartRateChart({
  stretches,
  range,
  accessibleLabel,
  inspectedSample,
  onInspect,
  children,
}: HeartRateChartProps) {
  const colors = useColors();
  const [width, onLayout] = useLayoutWidth();
  const samples = stretches.flat();
  const ticks = listHeartRateTicks(samples);
  const [highBpm, , lowBpm] = ticks;
  const getX = ({ offsetSec }: HeartRateSample) =>
    (width * (offsetSec - range.startOffsetSec)) / Math.max(1, range.endOffsetSec - range.startOffsetSec);
  const getY = (heartRateBpm: number) =>
    PADDING + ((HEIGHT - 2 * PADDING) * (highBpm - heartRateBpm)) / (highBpm - lowBpm);

  // `h0` gives a stretch of one sample a length of zero, which a round cap draws as a dot.
  const buildLine = (stretch: HeartRateSample[]) =>
    `M${stretch.map((sample) => `${getX(sample)} ${getY(sample.heartRateBpm)}`).join('L')}h0`;
  const buildArea = (stretch: HeartRateSample[]) =>
    `${buildLine(stretch)}V${HEIGHT}H${stretch[0] ? getX(stretch[0]) : 0}Z`;

  const inspectNearestSample = (x: number) =>
    onInspect(
      samples.reduce((nearest, sample) =>
        Math.abs(getX(sample) - x) < Math.abs(getX(nearest) - x) ? sample : nearest,
      ),
    );

  return (
    <Row gap="sm" align="flex-start" accessible role="img" aria-label={accessibleLabel}>
      <Column fill gap="xs" onLayout={onLayout}>
        <DragArea
          onTouch={inspectNearestSample}
          onDrag={inspectNearestSample}
          onRelease={() => onInspect(null)}
        >
          <Canvas style={styles.plot}>
            {ticks.map((tick) => (
              <Rect key={tick} x={0} y={getY(tick)} width={width} height={1} color={colors.border} />
            ))}
            <Path path={stretches.map(buildArea).join('')}>
              <LinearGradient
                start={{ x: 0, y: 0 }}
                end={{ x: 0, y: HEIGHT }}
                colors={[`${colors.heartRate}4D`, `${colors.heartRate}00`]}
              />
            </Path>
            <Path
              path={stretches.map(buildLine).join('')}
              color={colors.heartRate}
              style="stroke"
              strokeWidth={2}
              strokeJoin="round"
              strokeCap="round"
            />
            {inspectedSample && (
              <Group transform={[{ translateX: getX(inspectedSample) }]}>
                <Rect x={-0.5} y={0} width={1} height={HEIGHT} color={colors.textSecondary} />
                <Circle cx={0} cy={getY(inspectedSample.heartRateBpm)} r={7} color={colors.surface} />
                <Circle cx={0} cy={getY(inspectedSample.heartRateBpm)} r={4.5} color={colors.heartRate} />
              </Group>
            )}
          </Canvas>
        </DragArea>
        {children}
      </Column>
      <View style={styles.axis}>
        {ticks.map((tick) => (
          <Text key={tick} variant="axis" color="textSecondary" align="right" isTabular>
            {tick}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  axis: { height: HEIGHT, justifyContent: 'space-between' },
});
