import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import type { ChallengeGroups } from '@ride/client/challenges/groupChallenges';
import { describeProgress } from '@ride/core/challenges/challengeAmounts';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { LinkButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Rosette } from './Rosette';
import { useChallengeGroups } from './useChallenges';

const TILE_HEIGHT = 76;

function ChallengeTile({ challenge }: { challenge: ChallengeWithProgress }) {
  const navigation = useAppNavigation();
  const { formatter } = useRider();
  const isLargeText = useIsLargeText();
  const { id, title, targetValue, progress, hasJoined, hasBadge } = challenge;
  const offerText = targetValue === null ? 'You’re invited' : 'Take a look';
  return (
    <Card
      style={[styles.tile, isLargeText && styles.wideTile]}
      onPress={() => navigation.navigate('ChallengeDetail', { challengeId: id })}
    >
      <Rosette challenge={challenge} width={38} />
      <Column fill gap="xs">
        <Text variant="label" numberOfLines={isLargeText ? 2 : 1}>
          {title}
        </Text>
        {hasJoined && targetValue !== null ? (
          <ProgressBar
            fraction={progress / targetValue}
            label="Progress"
            color={hasBadge ? 'accent' : 'primary'}
          />
        ) : (
          <Text variant="caption" color={hasJoined ? 'textSecondary' : 'primary'} numberOfLines={1}>
            {hasJoined ? `You: ${describeProgress(formatter, challenge)}` : offerText}
          </Text>
        )}
      </Column>
    </Card>
  );
}

/** The rider's current challenges, then those that they could join. */
export function ChallengeStrip() {
  const navigation = useAppNavigation();
  const query = useChallengeGroups();

  function renderTiles({ invitations, joined, events, monthly }: ChallengeGroups) {
    const challenges = [
      ...invitations,
      ...joined,
      ...events.filter(({ hasJoined }) => !hasJoined),
      ...monthly,
    ];
    if (challenges.length === 0) {
      return (
        <Card variant="list">
          <ListRow
            title="Set a goal"
            subtitle="Pick a target and earn a rosette"
            leading={<IconBadge icon={TargetIcon} />}
            onPress={() => navigation.navigate('ChallengeForm', { kind: 'personal' })}
          />
        </Card>
      );
    }
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {challenges.map((challenge) => (
          <ChallengeTile key={challenge.id} challenge={challenge} />
        ))}
      </ScrollView>
    );
  }

  return (
    <Section
      title="Challenges"
      accessory={
        <LinkButton
          label="See all"
          accessibleLabel="See all challenges"
          onPress={() => navigation.navigate('Challenges')}
        />
      }
    >
      <QueryView query={query} loadingHeights={[TILE_HEIGHT]}>
        {renderTiles}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screen },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.screen },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 216,
    minHeight: TILE_HEIGHT,
    padding: spacing.md,
    gap: spacing.sm,
  },
  wideTile: { width: 300 },
});
