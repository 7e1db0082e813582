import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import {
  describePace,
  describeRemainder,
  formatAmount,
  formatTarget,
} from '@ride/core/challenges/challengeText';
import { formatQuantity } from '@ride/core/formatting/Formatter';
import { useRider } from '../../state/RiderContext';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface GoalProgressProps {
  challenge: ChallengeWithProgress;
  targetValue: number;
}

/** A joined challenge's bar, total and remainder. */
export function GoalProgress({ challenge, targetValue }: GoalProgressProps) {
  const { formatter, today } = useRider();
  const { progress, hasBadge } = challenge;
  const goal = { ...challenge, targetValue };
  const remainderText = describeRemainder(formatter, goal, today);
  const isAhead = !hasBadge && challenge.kind !== 'event' && describePace(goal, today) === 'Ahead of pace';
  return (
    <Column gap="sm">
      <ProgressBar
        fraction={progress / targetValue}
        label="Progress"
        color={hasBadge ? 'accent' : 'primary'}
      />
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="headline" isTabular>
          {formatAmount(formatter, challenge, progress).value}
          <Text variant="detail" color="textSecondary">
            {` of ${formatQuantity(formatTarget(formatter, challenge, targetValue))}`}
          </Text>
        </Text>
        <Text variant={hasBadge ? 'captionStrong' : 'caption'} color={hasBadge ? 'primary' : 'textSecondary'}>
          {isAhead ? 'Ahead of pace' : remainderText}
        </Text>
      </Row>
    </Column>
  );
}
