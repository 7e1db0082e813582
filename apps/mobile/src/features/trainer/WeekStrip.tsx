import { getPlanOutcome, type Plan, type PlanOutcome } from '@ride/core/plans/plan';
import { listDates, type DateRange } from '@ride/core/plans/planCalendar';
import { View } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { Row } from '../../ui/layout';
import { createThemedStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';

/** A day with several plans shows the first of these outcomes that it has. */
const OUTCOMES_BY_PRIORITY: PlanOutcome[] = ['missed', 'planned', 'done', 'skipped'];

/** A mark for each day from Monday to Sunday. Decorative: the counts beside it say the same. */
export function WeekStrip({ week, plans }: { week: DateRange; plans: readonly Plan[] }) {
  const styles = useStyles();
  const { today } = useRider();
  return (
    <Row aria-hidden gap="xs" align="flex-end">
      {listDates(week).map((date) => {
        const outcomes = plans
          .filter((plan) => plan.date === date)
          .map((plan) => getPlanOutcome(plan, today));
        const outcome = OUTCOMES_BY_PRIORITY.find((candidate) => outcomes.includes(candidate));
        return <View key={date} style={[styles.mark, styles[outcome ?? 'empty']]} />;
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { width: 9, height: 18, borderRadius: radius.sm },
  done: { backgroundColor: colors.primary },
  planned: { borderWidth: 1.5, borderColor: colors.primary },
  missed: { backgroundColor: colors.accent },
  skipped: { backgroundColor: colors.border },
  empty: { height: 4, backgroundColor: colors.border },
}));
