import { getPlanOutcome, type Plan, type PlanOutcome } from '@ride/core/plans/plan';
import { listDates, type DateRange } from '@ride/core/plans/planCalendar';
import { View } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';

/** A day with several plans shows the first of these outcomes that it has. */
const OUTCOMES_BY_PRIORITY: PlanOutcome[] = ['missed', 'planned', 'done', 'skipped'];

const MARK_SIZE = 11;
const DAY_WIDTH = 15;

/** The weekday initials above a column of WeekStrips. */
export function WeekStripHeader({ week }: { week: DateRange }) {
  const styles = useStyles();
  const { formatter, today } = useRider();
  return (
    <Row aria-hidden>
      {listDates(week).map((date) => (
        <View key={date} style={styles.day}>
          <Text
            variant={date === today ? 'tab' : 'axis'}
            color={date === today ? 'primary' : 'textSecondary'}
          >
            {formatter.formatDate(date, 'weekdayInitial')}
          </Text>
        </View>
      ))}
    </Row>
  );
}

/** A mark for each day from Monday to Sunday. Decorative: the counts beside it say the same. */
export function WeekStrip({ week, plans }: { week: DateRange; plans: readonly Plan[] }) {
  const styles = useStyles();
  const { today } = useRider();
  return (
    <Row aria-hidden>
      {listDates(week).map((date) => {
        const outcomes = plans
          .filter((plan) => plan.date === date)
          .map((plan) => getPlanOutcome(plan, today));
        const outcome = OUTCOMES_BY_PRIORITY.find((candidate) => outcomes.includes(candidate));
        return (
          <View key={date} style={styles.day}>
            <View style={[styles.mark, styles[outcome ?? 'empty']]} />
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { width: DAY_WIDTH, alignItems: 'center' },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radius.full },
  done: { backgroundColor: colors.primary },
  planned: { borderWidth: 1.5, borderColor: colors.primary },
  missed: { backgroundColor: colors.accent },
  skipped: { height: 2, backgroundColor: colors.halt },
  empty: { width: 4, height: 4, backgroundColor: colors.border },
}));
