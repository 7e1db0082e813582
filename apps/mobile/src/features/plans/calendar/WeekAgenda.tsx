import type { PlanWithNames } from '@ride/client/plans/planQueries';
import { getWeekRange, listDates } from '@ride/core/plans/planCalendar';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useRider } from '../../../state/RiderContext';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { sizes, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { PlanRow } from '../PlanRow';
import { usePlanCreation } from '../usePlanCreation';
import { DayNumber } from './DayNumber';

/** The seven days of the date's week, each with its plans. */
export function WeekAgenda({
  ownerId,
  date,
  plans,
}: {
  ownerId: string;
  date: string;
  plans: PlanWithNames[];
}) {
  const styles = useStyles();
  const { formatter, today } = useRider();
  const { isDateLocked, startPlanning } = usePlanCreation(ownerId);
  return (
    <Card variant="list" style={styles.card}>
      {listDates(getWeekRange(date)).map((day, dayIndex) => {
        const dayPlans = plans.filter((plan) => plan.date === day);
        const dayLabel = formatter.formatDate(day, 'long');
        return (
          <Row key={day} gap="md" style={dayIndex > 0 && styles.divider}>
            <Column accessible role="heading" aria-label={dayLabel} align="center" style={styles.date}>
              <Text variant="axis" color="textSecondary">
                {formatter.formatDate(day, 'weekdayInitial')}
              </Text>
              <DayNumber date={day} isSelected={day === today} />
            </Column>
            <Column fill>
              {dayPlans.map((plan) => (
                <PlanRow key={plan.id} plan={plan} isCompact />
              ))}
              {dayPlans.length === 0 && (
                <Touchable
                  aria-label={`Nothing planned. Plan ${dayLabel}`}
                  onPress={() => startPlanning(day)}
                  style={styles.emptyDay}
                >
                  <Text variant="detail" color="textSecondary" style={styles.emptyLabel}>
                    Nothing planned
                  </Text>
                  <Icon
                    source={isDateLocked(day) ? LockSimpleIcon : PlusIcon}
                    color="textSecondary"
                    size={sizes.smallIcon}
                  />
                </Touchable>
              )}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.xxs, paddingLeft: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  date: { paddingVertical: 6 },
  emptyDay: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.button },
  emptyLabel: { flex: 1 },
}));
