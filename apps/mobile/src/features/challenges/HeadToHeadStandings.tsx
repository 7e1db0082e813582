import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import type { ChallengeMetric } from '@ride/core/challenges/challenge';
import { describeProgress } from '@ride/core/challenges/challengeAmounts';
import { getChallengePhase } from '@ride/core/challenges/challengeDates';
import type { Standing } from '@ride/core/challenges/challengeRoutes';
import { StyleSheet } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { RiderAvatar } from '../../ui/badges';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';

const INVITATION_ENDINGS: Record<ChallengeMetric, string> = {
  distance_km: 'rides furthest',
  ride_count: 'rides most often',
  hours: 'spends longest in the saddle',
};

/** The leader's bar stops short of the end, because a head-to-head has no target. */
const LEADER_FRACTION = 0.85;

interface TotalRowProps {
  challenge: ChallengeWithProgress;
  label: string;
  displayName: string;
  /** Null when it is not known. */
  progress: number | null;
  /** Null omits the bar: there is no other total to compare with. */
  leadingProgress: number | null;
  color: 'primary' | 'accent';
}

function TotalRow({ challenge, label, displayName, progress, leadingProgress, color }: TotalRowProps) {
  const { formatter } = useRider();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      {!isLargeText && <RiderAvatar displayName={displayName} size={36} />}
      <Column fill gap="xs">
        <Row justify="space-between" gap="sm">
          <Text variant="detail" numberOfLines={1} style={styles.name}>
            {label}
          </Text>
          <Text variant="label" isTabular style={styles.total}>
            {progress === null ? '–' : describeProgress(formatter, { ...challenge, progress })}
          </Text>
        </Row>
        {leadingProgress !== null && (
          <ProgressBar
            fraction={progress ? (LEADER_FRACTION * progress) / leadingProgress : 0}
            label={label}
            color={color}
          />
        )}
      </Column>
    </Row>
  );
}

interface HeadToHeadStandingsProps {
  challenge: ChallengeWithProgress;
  /** Undefined until the server has answered once, and when the other rider is blocked or deleted. */
  standing: Standing | undefined;
}

function describeStatus({ challenge, standing }: HeadToHeadStandingsProps, today: string): string | null {
  const opponentName = standing?.opponent.displayName ?? 'The other rider';
  const isPast = getChallengePhase(challenge, today) === 'past';
  if (challenge.outcome)
    return { won: 'You won', lost: `${opponentName} won`, tied: 'It’s a tie' }[challenge.outcome];
  if (standing?.opponentProgress === null && standing.opponent.id === challenge.opponentId)
    return isPast ? `${opponentName} didn’t accept in time` : `Waiting for ${opponentName} to accept`;
  if (isPast) return 'The result is final in a few days, once late rides are in';
  return standing ? null : 'Your friend’s total appears once you’re connected';
}

export function HeadToHeadStandings({ challenge, standing }: HeadToHeadStandingsProps) {
  const { account, today } = useRider();

  if (!challenge.hasJoined) {
    const opponentName = standing?.opponent.displayName ?? 'A friend';
    return (
      <Text variant="detail" color="textSecondary">
        {`${opponentName} wants to see who ${INVITATION_ENDINGS[challenge.metric]}. Accept, and you’ll see each other’s total.`}
      </Text>
    );
  }

  const leadingProgress = standing ? Math.max(challenge.progress, standing.opponentProgress ?? 0) : null;
  const statusText = describeStatus({ challenge, standing }, today);
  return (
    <Column gap="md">
      <TotalRow
        challenge={challenge}
        label="You"
        displayName={account.displayName ?? ''}
        progress={challenge.progress}
        leadingProgress={leadingProgress}
        color="primary"
      />
      {standing && (
        <TotalRow
          challenge={challenge}
          label={standing.opponent.displayName}
          displayName={standing.opponent.displayName}
          progress={standing.opponentProgress}
          leadingProgress={leadingProgress}
          color="accent"
        />
      )}
      {statusText !== null && (
        <Text
          variant={challenge.outcome ? 'label' : 'caption'}
          color={challenge.hasBadge ? 'primary' : 'textSecondary'}
        >
          {statusText}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 }, total: { flexShrink: 0 } });
