import { PAST_WEEK_COUNT, type TrainingWeek } from '@ride/core/training/trainingWeeks';
import { Canvas, Group, Rect, RoundedRect } from '@shopify/react-native-skia';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { DragArea } from '../sessions/charts/DragArea';
import { useLayoutWidth } from '../sessions/charts/useLayoutWidth';
import type { WeekSelection } from './useWeekSelection';

export const BAR_RADIUS = 3;
const DATE_LABEL_WIDTH = 56;
const LABEL_HEIGHT = 17;
const BAR_WIDTH_FRACTION = 0.64;
const WEEKS_PER_DATE_LABEL = 3;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WeekChartProps {
  selection: WeekSelection;
  height: number;
  /** For the top, the middle and the bottom of the plot. */
  axisLabels: [string, string, string];
  /** The spoken summary of the whole chart. */
  summary: string;
  /** The spoken value of the selected week. */
  selectedValue: string;
  /** Returns Skia nodes for one unlocked week, with x from 0 to barWidth and y from 0 to `height`. */
  renderBar: (week: TrainingWeek, barWidth: number) => ReactNode;
}

/** The frame of a weekly chart: axes, the free tier's lock, and inspection by touch and VoiceOver. */
export function WeekChart({
  selection,
  height,
  axisLabels,
  summary,
  selectedValue,
  renderBar,
}: WeekChartProps) {
  const { weeks, lockedCount, selectedIndex, selectedLabel, selectWeek } = selection;
  const { formatter } = useRider();
  const colors = useColors();
  const [width, handleLayout] = useLayoutWidth();
  const columnWidth = width / weeks.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const selectWeekAt = (x: number) => selectWeek(Math.floor(x / columnWidth));

  return (
    <Row
      align="flex-start"
      accessible
      // iOS has no trait for role="slider".
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={lockedCount}
      aria-valuemax={weeks.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={`${selectedLabel}: ${selectedValue}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectWeek(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={styles.chart}
    >
      <Column fill onLayout={handleLayout} style={{ height: height + spacing.xs + LABEL_HEIGHT }}>
        {width > 0 && (
          <Canvas style={{ width, height }}>
            <RoundedRect
              x={selectedIndex * columnWidth}
              y={0}
              width={columnWidth}
              height={height}
              r={2 * BAR_RADIUS}
              color={colors.primaryContainer}
            />
            {[0, height / 2, height - 1].map((y) => (
              <Rect key={y} x={0} y={y} width={width} height={1} color={colors.border} />
            ))}
            {weeks.map((week, weekIndex) => (
              <Group
                key={week.startDate}
                transform={[{ translateX: (weekIndex + 0.5) * columnWidth - barWidth / 2 }]}
              >
                {weekIndex >= lockedCount && renderBar(week, barWidth)}
              </Group>
            ))}
          </Canvas>
        )}
        {lockedCount > 0 && (
          <Column
            gap="xs"
            style={[
              styles.lock,
              { width: lockedCount * columnWidth, height, backgroundColor: colors.background },
            ]}
          >
            <Icon source={LockSimpleIcon} color="textSecondary" />
            <Text variant="axis" color="textSecondary" align="center">
              Earlier weeks with Premium
            </Text>
          </Column>
        )}
        {weeks.map(
          ({ startDate }, weekIndex) =>
            (PAST_WEEK_COUNT - 1 - weekIndex) % WEEKS_PER_DATE_LABEL === 0 && (
              <Text
                key={startDate}
                variant="axis"
                color="textSecondary"
                align="center"
                style={[styles.dateLabel, { left: (weekIndex + 0.5) * columnWidth - DATE_LABEL_WIDTH / 2 }]}
              >
                {formatter.formatDate(startDate, 'short')}
              </Text>
            ),
        )}
        <View style={StyleSheet.absoluteFill}>
          <DragArea onTouch={selectWeekAt} onDrag={selectWeekAt}>
            <View style={{ height }} />
          </DragArea>
        </View>
      </Column>
      <Column
        justify="space-between"
        align="flex-end"
        style={[styles.valueAxis, { height: height + LABEL_HEIGHT }]}
      >
        {axisLabels.map((label) => (
          <Text key={label} variant="axis" color="textSecondary" isTabular>
            {label}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.xs },
  lock: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.sm,
  },
  dateLabel: { position: 'absolute', bottom: 0, width: DATE_LABEL_WIDTH },
  valueAxis: { paddingLeft: spacing.sm, marginTop: -LABEL_HEIGHT / 2 },
});
