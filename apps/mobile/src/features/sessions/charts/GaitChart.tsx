import type { GaitSegment } from '@ride/core/sessions/gait';
import { layOutGaitBar } from '@ride/core/sessions/layOutGaitBar';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import { Canvas, Rect } from '@shopify/react-native-skia';
import { memo } from 'react';
import { View } from 'react-native';
import { describeGaits } from '../../../ui/GaitBar';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { useLayoutWidth } from './useLayoutWidth';

/** A narrower block is drawn without the gap that separates it from the next. */
const MIN_SEPARATED_BLOCK_WIDTH = 4;

interface GaitChartProps {
  segments: readonly GaitSegment[];
  range: OffsetRange;
  height?: number;
  borderRadius?: number;
}

/** The full-size gait bar, with one column for each point of its width. */
export const GaitChart = memo(function GaitChart({
  segments,
  range,
  height = 28,
  borderRadius = radius.sm,
}: GaitChartProps) {
  const colors = useColors();
  const [width, onLayout] = useLayoutWidth();
  const blocks = layOutGaitBar(segments, range, Math.round(width));
  return (
    <View
      accessible
      role="img"
      aria-label={describeGaits(segments)}
      onLayout={onLayout}
      style={{ height, borderRadius, overflow: 'hidden' }}
    >
      <Canvas style={{ flex: 1 }}>
        {blocks.map(({ gait, startFraction, widthFraction }, index) => {
          const blockWidth = widthFraction * width;
          const gapWidth = blockWidth >= MIN_SEPARATED_BLOCK_WIDTH && index < blocks.length - 1 ? 1 : 0;
          return (
            <Rect
              key={startFraction}
              x={startFraction * width}
              y={0}
              width={blockWidth - gapWidth}
              height={height}
              color={colors[gait ?? 'border']}
            />
          );
        })}
      </Canvas>
    </View>
  );
});
