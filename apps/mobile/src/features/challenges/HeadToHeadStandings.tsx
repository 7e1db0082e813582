import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import type { ChallengeMetric } from '@ride/core/challenges/challenge';
import { getChallengePhase } from '@ride/core/challenges/challengeDates';
import type { Standing } from '@ride/core/challenges/challengeRoutes';
import { describeAmount } from '@ride/core/challenges/challengeText';
import { StyleSheet } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { RiderAvatar } from '../../ui/badges';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

const METRIC_GOALS: Record<ChallengeMetric, string> = {
  distance_km: 'the longest distance',
  ride_count: 'the most rides',
  hours: 'the most time in the saddle',
};

/** The leader's bar stops short of the end, because a head-to-head has no finish line. */
const LEADER_FRACTION = 0.85;

interface HeadToHeadStandingsProps {
  challenge: ChallengeWithProgress;
  /** Undefined until the server has answered once. */
  standing: Standing | undefined;
}

export function HeadToHeadStandings({ challenge, standing }: HeadToHeadStandingsProps) {
  const { account, formatter, today } = useRider();
  const opponentName = standing?.opponent.displayName ?? 'Your friend';
  const opponentProgress = standing?.opponentProgress ?? null;
  const isPast = getChallengePhase(challenge, today) === 'past';

  if (!challenge.hasJoined) {
    return (
      <Text variant="detail" color="textSecondary">
        {`${opponentName} has challenged you to ${METRIC_GOALS[challenge.metric]}. If you accept, you’ll see each other’s total.`}
      </Text>
    );
  }

  function describeResult(): string | null {
    if (challenge.outcome)
      return { won: 'You won', lost: `${opponentName} won`, tied: 'It’s a tie' }[challenge.outcome];
    if (!standing) return 'Your friend’s total appears once you’re connected';
    if (opponentProgress === null && challenge.creatorId === account.id)
      return isPast ? `${opponentName} didn’t accept in time` : `Waiting for ${opponentName} to accept`;
    return isPast ? 'The result is final once late rides are in' : null;
  }

  const leadingProgress = Math.max(challenge.progress, opponentProgress ?? 0);
  const rows = [
    { label: 'You', displayName: account.displayName ?? '', progress: challenge.progress, color: 'primary' },
    { label: opponentName, displayName: opponentName, progress: opponentProgress, color: 'accent' },
  ] as const;
  const resultText = describeResult();
  return (
    <Column gap="md">
      {rows.map(({ label, displayName, progress, color }) => (
        <Row key={color} gap="md">
          <RiderAvatar displayName={displayName} size={36} />
          <Column fill gap="xs">
            <Row justify="space-between" gap="sm">
              <Text variant="detail" numberOfLines={1} style={styles.name}>
                {label}
              </Text>
              <Text variant="label" isTabular>
                {progress === null ? '–' : describeAmount(formatter, challenge, progress)}
              </Text>
            </Row>
            <ProgressBar
              fraction={(LEADER_FRACTION * (progress ?? 0)) / leadingProgress}
              label={label}
              color={color}
            />
          </Column>
        </Row>
      ))}
      {resultText !== null && (
        <Text
          variant={challenge.outcome ? 'label' : 'caption'}
          color={challenge.hasBadge ? 'primary' : 'textSecondary'}
        >
          {resultText}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
