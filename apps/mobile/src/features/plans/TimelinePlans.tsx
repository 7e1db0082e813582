import { getTimelinePlans } from '@ride/client/plans/planQueries';
import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { formatCount } from '@ride/core/formatting/text';
import { addDays } from '@ride/core/time/localDates';
import { keepPreviousData } from '@tanstack/react-query';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { StyleSheet } from 'react-native';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/tokens';
import { PlanRow } from './PlanRow';
import { useOpenCalendar } from './useOpenCalendar';

/** The Timeline's open plans, latest first: one row for all that follow tomorrow, then tomorrow's and today's. */
export function TimelinePlans({ scope }: { scope: SessionScope }) {
  const { account, formatter, today } = useRider();
  const openCalendar = useOpenCalendar();
  const { data } = useDatabaseQuery(
    ['timelinePlans', scope, today],
    (database) => getTimelinePlans(database, scope, today),
    { placeholderData: keepPreviousData },
  );
  if (!data || (data.plans.length === 0 && !data.later)) return null;

  const { plans, later } = data;
  const days = [
    { title: 'Tomorrow', plans: plans.filter((plan) => plan.date === addDays(today, 1)) },
    { title: 'Planned for today', plans: plans.filter((plan) => plan.date === today) },
  ].filter((day) => day.plans.length > 0);
  return (
    <Column gap="md">
      {later && (
        <Card variant="planned" style={styles.laterCard}>
          <ListRow
            title={formatCount(later.planCount, 'later plan')}
            value={`From ${formatter.formatDate(later.firstDate, 'short')}`}
            leading={<Icon source={CalendarDotsIcon} color="primary" />}
            onPress={() => openCalendar(account.id, later.firstDate)}
          />
        </Card>
      )}
      {days.map((day) => (
        <Section key={day.title} title={day.title}>
          {day.plans.map((plan) => (
            <Card key={plan.id} variant="planned" style={styles.planCard}>
              <PlanRow plan={plan} />
            </Card>
          ))}
        </Section>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  laterCard: { paddingVertical: 0 },
  planCard: { paddingVertical: spacing.sm },
});
