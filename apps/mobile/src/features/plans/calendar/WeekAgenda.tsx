import type { PlanWithNames } from '@ride/client/plans/planQueries';
import { listDates, type DateRange } from '@ride/core/plans/planCalendar';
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

/** A past day has no control. */
function EmptyDay({ ownerId, date }: { ownerId: string; date: string }) {
  const styles = useStyles();
  const { formatter, today } = useRider();
  const { isDateLocked, startPlanning } = usePlanCreation(ownerId);
  const label = (
    <Text variant="detail" color="textSecondary" style={styles.emptyLabel}>
      Nothing planned
    </Text>
  );
  if (date < today) return <Row style={styles.emptyDay}>{label}</Row>;
  return (
    <Touchable
      aria-label={`Nothing planned. Plan ${formatter.formatDate(date, 'long')}`}
      onPress={() => startPlanning(date)}
      style={styles.emptyDay}
    >
      {label}
      {isDateLocked(date) ? (
        <Icon source={LockSimpleIcon} color="textSecondary" size={sizes.smallIcon} />
      ) : (
        <Icon source={PlusIcon} color="primary" size={sizes.smallIcon} weight="bold" />
      )}
    </Touchable>
  );
}

interface WeekAgendaProps {
  ownerId: string;
  week: DateRange;
  plans: PlanWithNames[];
}

/** The seven days of a week, each with its plans. */
export function WeekAgenda({ ownerId, week, plans }: WeekAgendaProps) {
  const styles = useStyles();
  const { formatter, today } = useRider();
  return (
    <Card variant="list" style={styles.card}>
      {listDates(week).map((date, dayIndex) => {
        const dayPlans = plans.filter((plan) => plan.date === date);
        return (
          <Row key={date} gap="md" style={dayIndex > 0 && styles.divider}>
            <Column
              accessible
              role="heading"
              aria-label={formatter.formatDate(date, 'long')}
              align="center"
              style={styles.date}
            >
              <Text variant="axis" color="textSecondary">
                {formatter.formatDate(date, 'weekdayInitial')}
              </Text>
              <DayNumber date={date} isSelected={date === today} />
            </Column>
            <Column fill>
              {dayPlans.map((plan) => (
                <PlanRow key={plan.id} plan={plan} isCompact />
              ))}
              {dayPlans.length === 0 && <EmptyDay ownerId={ownerId} date={date} />}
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
  date: { paddingVertical: spacing.xs, gap: spacing.xxs },
  emptyDay: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.button },
  emptyLabel: { flex: 1 },
}));
