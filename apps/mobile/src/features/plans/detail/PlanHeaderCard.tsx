import type { PlanWithNames } from '@ride/client/plans/planQueries';
import { joinDetails } from '@ride/core/formatting/text';
import { describeSteps } from '@ride/core/plans/describePlan';
import { ACTIVITY_TYPE_LABELS, getPlanOutcome, getPlanTarget } from '@ride/core/plans/plan';
import { useRider } from '../../../state/RiderContext';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { describePlanAuthor, describePlanSubject } from '../planLabels';
import { OutcomePill, PlanAvatar } from '../PlanRow';
import { StepProfile } from '../StepProfile';

export function PlanHeaderCard({ plan }: { plan: PlanWithNames }) {
  const { account, formatter, today } = useRider();
  const isLargeText = useIsLargeText();
  const author = describePlanAuthor(plan, account.id);
  const isForAnotherRider = plan.ownerId !== account.id && plan.ownerId !== plan.authorId;
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" gap="sm" wrap>
          <Text variant="captionStrong" color="textSecondary">
            {formatter.formatRelativeDate(plan.date, today, 'long')}
          </Text>
          <OutcomePill outcome={getPlanOutcome(plan, today)} />
        </Row>
        <Text variant="heading" role="heading">
          {plan.title}
        </Text>
      </Column>
      <Row gap="md">
        {!isLargeText && <PlanAvatar plan={plan} />}
        <Column fill>
          <Text variant="label">
            {joinDetails([
              describePlanSubject(plan),
              getPlanTarget(plan.activityType) === 'horse' && ACTIVITY_TYPE_LABELS[plan.activityType],
            ])}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              describeSteps(plan.steps) || 'No steps',
              isForAnotherRider && `for ${plan.ownerName ?? 'another rider'}`,
              author,
            ])}
          </Text>
        </Column>
      </Row>
      <StepProfile steps={plan.steps} />
    </Card>
  );
}
