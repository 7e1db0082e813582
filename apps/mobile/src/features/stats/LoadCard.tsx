import type { TrainingSummary } from '@ride/client/stats/statsQueries';
import type { Colors } from '@ride/core/design/colors';
import { getTotalLoad } from '@ride/core/training/trainingLoad';
import type { TrainingWeek } from '@ride/core/training/trainingWeeks';
import { DashPathEffect, RoundedRect } from '@shopify/react-native-skia';
import { useRider } from '../../state/RiderContext';
import { Pill } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { Figure, FigureRow } from '../../ui/Figure';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { ChartLegend } from './ChartLegend';
import { getAxisMaximum, LOAD_SERIES } from './loadSeries';
import { useWeekSelection } from './useWeekSelection';
import { BAR_RADIUS, WeekChart } from './WeekChart';

const CHART_HEIGHT = 124;
const SEGMENT_GAP = 1.5;
const OUTLINE_WIDTH = 1.2;
const DASH_INTERVALS = [3, 2];
const DIRECTION_LABELS = { lighter: 'Lighter', steady: 'Steady', heavier: 'Heavier' };

function renderLoadBar(week: TrainingWeek, width: number, axisMaximum: number, colors: Colors) {
  let top = CHART_HEIGHT;
  return LOAD_SERIES.filter(({ getLoad }) => getLoad(week) > 0).map(
    ({ label, color, isOutlined, getLoad }) => {
      const height = (getLoad(week) / axisMaximum) * CHART_HEIGHT;
      top -= height;
      return (
        <RoundedRect
          key={label}
          x={0}
          y={top}
          width={width}
          height={Math.max(1, height - SEGMENT_GAP)}
          r={BAR_RADIUS}
          color={colors[color]}
          style={isOutlined ? 'stroke' : 'fill'}
          strokeWidth={OUTLINE_WIDTH}
        >
          {isOutlined && <DashPathEffect intervals={DASH_INTERVALS} />}
        </RoundedRect>
      );
    },
  );
}

/** Weekly load by gait, what plans will add, and the last 7 days against the usual week. */
export function LoadCard({
  summary: { weeks, trend },
  isExplained = false,
}: {
  summary: TrainingSummary;
  isExplained?: boolean;
}) {
  const { formatter } = useRider();
  const colors = useColors();
  const selection = useWeekSelection(weeks);
  const shownWeeks = weeks.slice(selection.lockedCount);
  const axisMaximum = getAxisMaximum(shownWeeks);
  const shownSeries = LOAD_SERIES.filter(({ getLoad }) => shownWeeks.some((week) => getLoad(week) > 0));
  const selectedWeek = weeks[selection.selectedIndex];
  const formatLoad = (load: number) => formatter.formatNumber(load);

  if (!selectedWeek || shownSeries.length === 0) {
    return (
      <Card title="Training load">
        <Text variant="detail" color="textSecondary">
          No work in recent weeks. Each session adds its minutes here, and faster work counts for more.
        </Text>
      </Card>
    );
  }

  const legendItems = shownSeries.map((series) => {
    const load = series.getLoad(selectedWeek);
    return { ...series, label: load > 0 ? `${series.label} ${formatLoad(load)}` : series.label };
  });
  const selectedTotal = `Load ${formatLoad(getTotalLoad(selectedWeek.load))}`;
  return (
    <Card
      title="Training load"
      accessory={trend.direction && <Pill label={DIRECTION_LABELS[trend.direction]} />}
    >
      <FigureRow>
        <Figure variant="figureSmall" label="Last 7 days" value={formatLoad(trend.recentLoad)} />
        <Figure
          variant="figureSmall"
          label="Usual week"
          value={trend.baselineLoad === null ? null : formatLoad(trend.baselineLoad)}
        />
      </FigureRow>
      <WeekChart
        selection={selection}
        height={CHART_HEIGHT}
        axisLabels={[formatLoad(axisMaximum), formatLoad(axisMaximum / 2), '0']}
        summary={`Training load by week, oldest first: ${shownWeeks.map((week) => formatLoad(getTotalLoad(week.load))).join(', ')}`}
        selectedValue={[selectedTotal, ...legendItems.map(({ label }) => label)].join(', ')}
        renderBar={(week, width) => renderLoadBar(week, width, axisMaximum, colors)}
      />
      <Column gap="xs">
        <Row justify="space-between" gap="sm" wrap>
          <Text variant="captionStrong">{selection.selectedLabel}</Text>
          <Text variant="captionStrong" isTabular>
            {selectedTotal}
          </Text>
        </Row>
        <ChartLegend items={legendItems} />
      </Column>
      {isExplained && (
        <Text variant="caption" color="textSecondary">
          Load is minutes times effort: 1 for a walk, 2 for trot, cycling or strength, and 3 for canter or
          running.
        </Text>
      )}
    </Card>
  );
}
