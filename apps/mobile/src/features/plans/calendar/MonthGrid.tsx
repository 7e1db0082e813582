import { formatCount } from '@ride/core/formatting/text';
import type { Plan } from '@ride/core/plans/plan';
import { getMonthGridRange, getWeekRange, listDates } from '@ride/core/plans/planCalendar';
import { getMonthStart, getWeekdayIndex } from '@ride/core/time/localDates';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { DayNumber, MAX_CALENDAR_FONT_SCALE } from './DayNumber';
import { PlanDots } from './PlanDots';

interface MonthGridProps {
  selectedDate: string;
  plans: readonly Plan[];
  onSelectDate: (date: string) => void;
}

/** The weeks of the selected date's month. */
export function MonthGrid({ selectedDate, plans, onSelectDate }: MonthGridProps) {
  const { formatter, today } = useRider();
  const weekStartDates = listDates(getMonthGridRange(selectedDate)).filter(
    (date) => getWeekdayIndex(date) === 0,
  );

  function renderDay(date: string) {
    const dayPlans = plans.filter((plan) => plan.date === date);
    const labelParts = [
      formatter.formatDate(date, 'long'),
      date === today && 'today',
      dayPlans.length > 0 && formatCount(dayPlans.length, 'plan'),
    ];
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-checked={date === selectedDate}
        onPress={() => onSelectDate(date)}
        style={styles.day}
      >
        <DayNumber
          date={date}
          isSelected={date === selectedDate}
          isDimmed={getMonthStart(date) !== getMonthStart(selectedDate)}
        />
        <PlanDots plans={dayPlans} />
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={formatter.formatDate(selectedDate, 'monthAndYear')}>
      <FontScaleLimit maxScale={MAX_CALENDAR_FONT_SCALE}>
        <Row aria-hidden style={styles.weekdays}>
          {listDates(getWeekRange(selectedDate)).map((date) => (
            <Text key={date} variant="caption" color="textSecondary" align="center" style={styles.weekday}>
              {formatter.formatDate(date, 'weekdayInitial')}
            </Text>
          ))}
        </Row>
      </FontScaleLimit>
      {weekStartDates.map((startDate) => (
        <Row key={startDate}>{listDates(getWeekRange(startDate)).map(renderDay)}</Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  day: { flex: 1, minHeight: sizes.touchTarget + spacing.xs, alignItems: 'center', gap: 1 },
});
