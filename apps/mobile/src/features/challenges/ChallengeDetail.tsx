import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import { getChallengePhase } from '@ride/core/challenges/challengeDates';
import { CHALLENGE_KIND_LABELS, describeTiming } from '@ride/core/challenges/challengeText';
import { joinDetails } from '@ride/core/formatting/text';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Landscape } from '../../ui/Landscape';
import { Column } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/tokens';
import { CacheBanner } from '../community/CacheBanner';
import { useCommunityRefresh } from '../community/useCommunityRefresh';
import { ChallengeFacts } from './ChallengeFacts';
import { CountedSessions } from './CountedSessions';
import { GoalProgress } from './GoalProgress';
import { HeadToHeadStandings } from './HeadToHeadStandings';
import { JoinButtons } from './JoinButtons';
import { QuitChallengeButton } from './QuitChallengeButton';
import { Rosette } from './Rosette';
import { useStandings } from './useStandings';

interface ChallengeDetailProps {
  challenge: ChallengeWithProgress;
  onDeleted: () => void;
}

export function ChallengeDetail({ challenge, onDeleted }: ChallengeDetailProps) {
  const { formatter, today } = useRider();
  const standings = useStandings();
  const { refreshControl } = useCommunityRefresh();
  const { kind, title, description, targetValue, hasJoined, hasBadge, outcome } = challenge;
  const phase = getChallengePhase(challenge, today);
  const isPast = phase === 'past';
  const timingText = {
    upcoming: 'Coming up',
    active: describeTiming(formatter, challenge, today),
    past: 'Ended',
  }[phase];
  return (
    <ScrollScreen
      refreshControl={refreshControl}
      footer={
        !hasJoined && !isPast && <JoinButtons challenge={challenge} size="regular" onDeclined={onDeleted} />
      }
    >
      <CacheBanner request={standings} />
      <View>
        <Landscape mood="dusk" style={styles.landscape} />
        {outcome !== 'lost' && outcome !== 'tied' && (
          <View style={styles.rosette}>
            <Rosette challenge={challenge} width={116} isMuted={isPast && !hasBadge} />
          </View>
        )}
      </View>
      <Column gap="xs" style={styles.heading}>
        <Text variant="captionStrong" color="primary">
          {joinDetails([CHALLENGE_KIND_LABELS[kind], timingText])}
        </Text>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {description !== '' && (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      {targetValue === null && (
        <Card>
          <HeadToHeadStandings challenge={challenge} standing={standings.findStanding(challenge.id)} />
        </Card>
      )}
      {targetValue !== null && hasJoined && (
        <Card title={isPast ? 'Your result' : 'Your progress'}>
          <GoalProgress challenge={challenge} targetValue={targetValue} />
        </Card>
      )}
      <ChallengeFacts challenge={challenge} />
      {(hasJoined || !isPast) && <CountedSessions challenge={challenge} />}
      {hasJoined && <QuitChallengeButton challenge={challenge} onDeleted={onDeleted} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  landscape: { width: '100%', aspectRatio: 1.75, borderRadius: radius.sheet },
  rosette: { position: 'absolute', top: 0, bottom: 0, left: spacing.screen, justifyContent: 'center' },
  heading: { paddingVertical: spacing.xs },
});
