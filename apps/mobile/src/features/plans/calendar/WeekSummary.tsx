import { countPlanOutcomes, type Plan } from '@ride/core/plans/plan';
import type { DateRange } from '@ride/core/plans/planCalendar';
import { useRider } from '../../../state/RiderContext';
import { Card } from '../../../ui/Card';
import { Figure, FigureRow } from '../../../ui/Figure';
import { Text } from '../../../ui/Text';

/** How many of a week's plans are done, still to do, and missed. */
export function WeekSummary({ week, plans }: { week: DateRange; plans: readonly Plan[] }) {
  const { formatter, today } = useRider();
  const { done, planned, missed } = countPlanOutcomes(plans, today);
  const dates = `${formatter.formatDate(week.startDate, 'short')} – ${formatter.formatDate(week.endDate, 'short')}`;
  const isCurrentWeek = week.startDate <= today && today <= week.endDate;
  return (
    <Card variant="hero">
      <Text variant="caption" color="onHeroSecondary" role="heading">
        {isCurrentWeek ? 'This week' : dates}
      </Text>
      <FigureRow>
        <Figure label="Done" value={formatter.formatNumber(done)} isOnHero />
        <Figure label="Planned" value={formatter.formatNumber(planned)} isOnHero />
        <Figure label="Missed" value={formatter.formatNumber(missed)} isOnHero />
      </FigureRow>
    </Card>
  );
}
