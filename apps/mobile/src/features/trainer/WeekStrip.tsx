import { getPlanOutcome, type Plan, type PlanOutcome } from '@ride/core/plans/plan';
import { listDates, type DateRange } from '@ride/core/plans/planCalendar';
import { View } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';

/** A day with several plans shows the first of these outcomes that it has. */
const OUTCOMES_BY_PRIORITY: PlanOutcome[] = ['missed', 'planned', 'done', 'skipped'];

/** A mark for each day of the week. Decorative: the counts beside it say the same. */
export function WeekStrip({ week, plans }: { week: DateRange; plans: readonly Plan[] }) {
  const styles = useStyles();
  const { formatter, today } = useRider();
  return (
    <Row aria-hidden>
      {listDates(week).map((date) => {
        const outcomes = plans
          .filter((plan) => plan.date === date)
          .map((plan) => getPlanOutcome(plan, today));
        const outcome = OUTCOMES_BY_PRIORITY.find((candidate) => outcomes.includes(candidate));
        return (
          <Column key={date} align="center" gap="xxs" style={styles.day}>
            <View style={styles.markFrame}>
              <View style={[styles.mark, styles[outcome ?? 'empty']]} />
            </View>
            <Text variant={date === today ? 'tab' : 'axis'} color={date === today ? 'text' : 'textSecondary'}>
              {formatter.formatDate(date, 'weekdayInitial')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { width: 14 },
  markFrame: { height: 20, justifyContent: 'flex-end' },
  mark: { width: 9, height: 20, borderRadius: radius.sm },
  done: { backgroundColor: colors.primary },
  planned: { borderWidth: 1.5, borderColor: colors.primary },
  missed: { backgroundColor: colors.accent },
  skipped: { backgroundColor: colors.border },
  empty: { height: 3, backgroundColor: colors.border },
}));
