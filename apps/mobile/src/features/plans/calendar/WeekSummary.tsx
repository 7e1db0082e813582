import { countPlanOutcomes, type Plan } from '@ride/core/plans/plan';
import { useRider } from '../../../state/RiderContext';
import { Card } from '../../../ui/Card';
import { Figure, FigureRow } from '../../../ui/Figure';
import { Text } from '../../../ui/Text';

/** How many of a week's plans are done, still to do, and missed. */
export function WeekSummary({ title, plans }: { title: string; plans: readonly Plan[] }) {
  const { formatter, today } = useRider();
  const { done, planned, missed } = countPlanOutcomes(plans, today);
  return (
    <Card variant="hero">
      <Text variant="caption" color="onHeroSecondary" role="heading">
        {title}
      </Text>
      <FigureRow>
        <Figure label="Done" value={formatter.formatNumber(done)} isOnHero />
        <Figure label="Planned" value={formatter.formatNumber(planned)} isOnHero />
        <Figure label="Missed" value={formatter.formatNumber(missed)} isOnHero />
      </FigureRow>
    </Card>
  );
}
