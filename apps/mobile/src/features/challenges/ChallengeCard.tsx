import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import { getChallengePhase } from '@ride/core/challenges/challengeDates';
import type { Standing } from '@ride/core/challenges/challengeRoutes';
import { CHALLENGE_KIND_LABELS, describeTiming } from '@ride/core/challenges/challengeText';
import { joinDetails } from '@ride/core/formatting/text';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { CardHeader } from '../../ui/CardHeader';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { GoalProgress } from './GoalProgress';
import { HeadToHeadStandings } from './HeadToHeadStandings';
import { JoinButtons } from './JoinButtons';
import { Rosette } from './Rosette';
import { ShareEventButton } from './ShareEventButton';

interface ChallengeCardProps {
  challenge: ChallengeWithProgress;
  standing: Standing | undefined;
}

export function ChallengeCard({ challenge, standing }: ChallengeCardProps) {
  const navigation = useAppNavigation();
  const { formatter, today } = useRider();
  const isLargeText = useIsLargeText();
  const { kind, title, slug, targetValue, description, hasJoined, hasBadge } = challenge;
  const isPast = getChallengePhase(challenge, today) === 'past';
  const isShareable = slug !== null && !isPast;

  function renderProgress() {
    if (targetValue === null) return <HeadToHeadStandings challenge={challenge} standing={standing} />;
    if (hasJoined) return <GoalProgress challenge={challenge} targetValue={targetValue} />;
    return description === '' ? null : (
      <Text variant="detail" color="textSecondary" numberOfLines={isLargeText ? 4 : 2}>
        {description}
      </Text>
    );
  }

  return (
    <Card>
      <Touchable
        style={styles.content}
        onPress={() => navigation.navigate('ChallengeDetail', { challengeId: challenge.id })}
      >
        <CardHeader
          leading={
            (targetValue !== null || hasBadge) && (
              <Rosette challenge={challenge} width={56} isMuted={isPast && !hasBadge} />
            )
          }
          trailing={isShareable && <View style={styles.shareButtonSpacer} />}
        >
          <Text variant="caption" color="textSecondary">
            {joinDetails([CHALLENGE_KIND_LABELS[kind], describeTiming(formatter, challenge, today)])}
          </Text>
          <Text variant="title">{title}</Text>
        </CardHeader>
        {renderProgress()}
      </Touchable>
      {isShareable && (
        <View style={styles.shareButton}>
          <ShareEventButton slug={slug} title={title} />
        </View>
      )}
      {!hasJoined && <JoinButtons challenge={challenge} size="compact" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  shareButtonSpacer: { width: spacing.lg },
  // It lies over the card's own button, because VoiceOver cannot reach a control inside another.
  shareButton: { position: 'absolute', top: spacing.xl + spacing.xs, right: spacing.xs },
});
