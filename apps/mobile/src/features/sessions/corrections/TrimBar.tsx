import { formatDuration } from '@ride/core/formatting/text';
import type { GaitSegment } from '@ride/core/sessions/gait';
import type { TrimEdge } from '@ride/core/sessions/moveTrimEdge';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import { useRef } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../ui/theme';
import { radius, spacing } from '../../../ui/tokens';
import { DragArea } from '../charts/DragArea';
import { GaitChart } from '../charts/GaitChart';
import { useLayoutWidth } from '../charts/useLayoutWidth';

const HANDLE_WIDTH = 18;
const BAR_HEIGHT = 44;
const FRAME_WIDTH = 3;
/** VoiceOver crosses the whole bar in this many swipes. */
const ADJUSTMENT_STEP_COUNT = 50;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrimBarProps {
  segments: readonly GaitSegment[];
  bounds: OffsetRange;
  range: OffsetRange;
  onMoveEdge: (edge: TrimEdge, offsetSec: number) => void;
}

/** The gait bar, or a plain bar without gaits, between two handles. A drag anywhere on it moves the nearer handle. */
export function TrimBar({ segments, bounds, range, onMoveEdge }: TrimBarProps) {
  const styles = useStyles();
  const [width, onLayout] = useLayoutWidth();
  const drag = useRef<{ edge: TrimEdge; x: number; offsetSec: number }>(null);
  const boundsSec = bounds.endOffsetSec - bounds.startOffsetSec;
  const secPerPoint = boundsSec / Math.max(1, width);
  const startX = (range.startOffsetSec - bounds.startOffsetSec) / secPerPoint;
  const endX = (range.endOffsetSec - bounds.startOffsetSec) / secPerPoint;

  function startDrag(x: number) {
    const edge = x - HANDLE_WIDTH < (startX + endX) / 2 ? 'startOffsetSec' : 'endOffsetSec';
    drag.current = { edge, x, offsetSec: range[edge] };
  }

  function continueDrag(x: number) {
    if (drag.current)
      onMoveEdge(drag.current.edge, drag.current.offsetSec + (x - drag.current.x) * secPerPoint);
  }

  const stepSec = Math.ceil(boundsSec / ADJUSTMENT_STEP_COUNT);
  const handles = [
    { edge: 'startOffsetSec', label: 'Start', style: [styles.startHandle, { left: startX - HANDLE_WIDTH }] },
    { edge: 'endOffsetSec', label: 'End', style: [styles.endHandle, { left: endX }] },
  ] satisfies { edge: TrimEdge; label: string; style: unknown }[];

  return (
    <DragArea onTouch={startDrag} onDrag={continueDrag}>
      <View onLayout={onLayout} style={styles.bar}>
        {segments.length > 0 ? (
          <GaitChart segments={segments} range={bounds} height={BAR_HEIGHT} borderRadius={0} />
        ) : (
          <View style={styles.plainBar} />
        )}
        <View style={[styles.removed, { left: 0, width: startX }]} />
        <View style={[styles.removed, { left: endX, right: 0 }]} />
        <View style={[styles.frame, { left: startX, width: endX - startX }]} />
        {handles.map(({ edge, label, style }) => (
          <View
            key={edge}
            accessible
            // iOS has no trait for role="slider".
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={Math.round(bounds.startOffsetSec)}
            aria-valuemax={Math.round(bounds.endOffsetSec)}
            aria-valuenow={Math.round(range[edge])}
            aria-valuetext={formatDuration(range[edge] - bounds.startOffsetSec)}
            accessibilityActions={ADJUSTMENT_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              onMoveEdge(edge, range[edge] + (nativeEvent.actionName === 'increment' ? stepSec : -stepSec))
            }
            style={[styles.handle, style]}
          >
            <View style={styles.grip} />
          </View>
        ))}
      </View>
    </DragArea>
  );
}

const useStyles = createThemedStyles((colors) => {
  const overlay = { position: 'absolute', top: -FRAME_WIDTH, bottom: -FRAME_WIDTH } as const;
  return {
    bar: { marginHorizontal: HANDLE_WIDTH, marginVertical: spacing.sm },
    plainBar: { height: BAR_HEIGHT, backgroundColor: colors.primary, opacity: 0.55 },
    removed: { ...overlay, backgroundColor: colors.background, opacity: 0.75 },
    frame: {
      ...overlay,
      borderTopWidth: FRAME_WIDTH,
      borderBottomWidth: FRAME_WIDTH,
      borderColor: colors.text,
    },
    handle: {
      ...overlay,
      width: HANDLE_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.text,
    },
    startHandle: { borderTopLeftRadius: radius.sm, borderBottomLeftRadius: radius.sm },
    endHandle: { borderTopRightRadius: radius.sm, borderBottomRightRadius: radius.sm },
    grip: { width: 3, height: 18, borderRadius: radius.full, backgroundColor: colors.background },
  };
});
