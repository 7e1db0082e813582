import type { PlanContent } from '@ride/core/plans/plan';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { describePlanContent } from './planLabels';

/** Names the plan on a screen that moves or copies it. */
export function PlanHeading({ plan }: { plan: PlanContent }) {
  return (
    <Column gap="xxs">
      <Text variant="title" role="heading">
        {plan.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {describePlanContent(plan)}
      </Text>
    </Column>
  );
}
