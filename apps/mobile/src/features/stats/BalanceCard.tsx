import { computeTurningBalance } from '@ride/core/sessions/computeTurningBalance';
import { PAST_WEEK_COUNT, type TrainingWeek } from '@ride/core/training/trainingWeeks';
import { RoundedRect } from '@shopify/react-native-skia';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { ChartLegend } from './ChartLegend';
import { useWeekSelection } from './useWeekSelection';
import { BAR_RADIUS, WeekChart } from './WeekChart';

const CHART_HEIGHT = 96;
const EVEN_PERCENT = 50;
const AXIS_STEP_PERCENT = 10;
const MIN_BAR_HEIGHT = 3;

/** Null without turning. */
function computeLeftPercent(weeks: TrainingWeek[]): number | null {
  const leftTurnSec = weeks.reduce((sum, week) => sum + week.leftTurnSec, 0);
  const rightTurnSec = weeks.reduce((sum, week) => sum + week.rightTurnSec, 0);
  return computeTurningBalance({ leftTurnSec, rightTurnSec })?.leftPercent ?? null;
}

function describeBalance(leftPercent: number | null): string {
  return leftPercent === null ? 'No turning' : `${leftPercent}% left, ${100 - leftPercent}% right`;
}

/** The weekly share of turning on each rein. Renders nothing when the shown weeks have no turning. */
export function BalanceCard({ weeks }: { weeks: TrainingWeek[] }) {
  const colors = useColors();
  const selection = useWeekSelection(weeks.slice(0, PAST_WEEK_COUNT));
  const shownWeeks = selection.weeks.slice(selection.lockedCount);
  const overallPercent = computeLeftPercent(shownWeeks);
  if (overallPercent === null) return null;

  const deviations = shownWeeks.map((week) =>
    Math.abs((computeLeftPercent([week]) ?? EVEN_PERCENT) - EVEN_PERCENT),
  );
  const axisRange = Math.max(1, Math.ceil(Math.max(...deviations) / AXIS_STEP_PERCENT)) * AXIS_STEP_PERCENT;
  const selectedValue = describeBalance(
    computeLeftPercent(weeks.slice(selection.selectedIndex, selection.selectedIndex + 1)),
  );

  function renderBar(week: TrainingWeek, width: number) {
    const leftPercent = computeLeftPercent([week]);
    if (leftPercent === null) return null;
    const middle = CHART_HEIGHT / 2;
    const height = Math.max(MIN_BAR_HEIGHT, (Math.abs(leftPercent - EVEN_PERCENT) / axisRange) * middle);
    const bar = { x: 0, width, height, r: BAR_RADIUS };
    if (leftPercent > EVEN_PERCENT)
      return <RoundedRect {...bar} y={middle - height} color={colors.primary} />;
    if (leftPercent < EVEN_PERCENT) return <RoundedRect {...bar} y={middle} color={colors.accent} />;
    return <RoundedRect {...bar} y={middle - height / 2} color={colors.textSecondary} />;
  }

  return (
    <Card
      title="Left and right"
      accessory={
        <Text variant="caption" color="textSecondary">
          {describeBalance(overallPercent)}
        </Text>
      }
    >
      <WeekChart
        selection={selection}
        height={CHART_HEIGHT}
        axisLabels={[`${EVEN_PERCENT + axisRange}% L`, 'Even', `${EVEN_PERCENT + axisRange}% R`]}
        summary={`Turning balance by week. Over ${shownWeeks.length} weeks: ${describeBalance(overallPercent)}`}
        selectedValue={selectedValue}
        renderBar={renderBar}
      />
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="captionStrong">{selection.selectedLabel}</Text>
        <Text variant="captionStrong">{selectedValue}</Text>
      </Row>
      <ChartLegend
        items={[
          { label: 'More on the left rein', color: 'primary' },
          { label: 'More on the right', color: 'accent' },
        ]}
      />
    </Card>
  );
}
