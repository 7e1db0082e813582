import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import { describeRemainder, formatProgress, formatTarget } from '@ride/core/challenges/challengeAmounts';
import { getChallengePhase } from '@ride/core/challenges/challengeDates';
import { isAheadOfPace } from '@ride/core/challenges/challengeProgress';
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

  function describeStatus(): string {
    if (hasBadge) return 'Completed';
    // An event lasts a few days, too few for a pace.
    if (challenge.kind !== 'event' && isAheadOfPace(goal, today)) return 'Ahead of pace';
    const isPast = getChallengePhase(challenge, today) === 'past';
    return `${describeRemainder(formatter, goal)} ${isPast ? 'short' : 'to go'}`;
  }

  return (
    <Column gap="sm">
      <ProgressBar
        fraction={progress / targetValue}
        label="Progress"
        color={hasBadge ? 'accent' : 'primary'}
      />
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="headline" isTabular>
          {formatProgress(formatter, challenge).value}
          <Text variant="detail" color="textSecondary">
            {` of ${formatQuantity(formatTarget(formatter, challenge, targetValue))}`}
          </Text>
        </Text>
        <Text variant={hasBadge ? 'captionStrong' : 'caption'} color={hasBadge ? 'primary' : 'textSecondary'}>
          {describeStatus()}
        </Text>
      </Row>
    </Column>
  );
}
