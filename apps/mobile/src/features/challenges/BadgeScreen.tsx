import { listCountedSessions, type ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import type { ClientDatabase } from '@ride/client/database/ClientDatabase';
import { findHorse } from '@ride/client/horses/horseQueries';
import { describeProgress } from '@ride/core/challenges/challengeAmounts';
import { DARK_COLORS } from '@ride/core/design/colors';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { useBottomPadding } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Confetti } from './Confetti';
import { Rosette } from './Rosette';
import { useChallenge } from './useChallenges';
import { useShareEvent } from './useShareEvent';

const ROSETTE_WIDTH_PER_SCREEN_HEIGHT = 0.25;
const GLOW_OPACITY = 0.3;
const ENTRANCE_SPRING = { duration: 900, dampingRatio: 0.55 };
const ENTRANCE_ROTATION_DEG = 50;

/** The horse's name when every counted session was on the same horse. */
async function findOnlyHorseName(
  database: ClientDatabase,
  challenge: ChallengeWithProgress,
): Promise<string | null> {
  const horseIds = new Set((await listCountedSessions(database, challenge)).map(({ horseId }) => horseId));
  const [horseId] = horseIds;
  return horseId && horseIds.size === 1 ? ((await findHorse(database, horseId))?.name ?? null) : null;
}

function Celebration({ challenge }: { challenge: ChallengeWithProgress }) {
  const { formatter } = useRider();
  const { height } = useSafeAreaFrame();
  const { data: horseName, isPending } = useDatabaseQuery(['badgeHorseName', challenge.id], (database) =>
    findOnlyHorseName(database, challenge),
  );
  const entrance = useSharedValue(0);
  useEffect(() => entrance.set(withSpring(1, ENTRANCE_SPRING)), [entrance]);
  const rosetteStyle = useAnimatedStyle(() => ({
    transform: [{ scale: entrance.value }, { rotate: `${(entrance.value - 1) * ENTRANCE_ROTATION_DEG}deg` }],
  }));
  const verb =
    challenge.countedSessions === 'rides' && challenge.metric !== 'ride_count' ? 'rode' : 'completed';
  const subject = horseName ? `You and ${horseName}` : 'You';
  const summary = `${subject} ${verb} ${describeProgress(formatter, challenge)}.`;
  return (
    <>
      <View>
        <Confetti />
        <Animated.View style={rosetteStyle}>
          <Rosette challenge={challenge} width={height * ROSETTE_WIDTH_PER_SCREEN_HEIGHT} />
        </Animated.View>
      </View>
      <Column gap="sm" align="center">
        <Text variant="label" color="heroAccent" role="heading">
          {challenge.outcome === 'won' ? 'You won' : 'Challenge complete'}
        </Text>
        <Text variant="display" color="onHero" align="center">
          {challenge.title}
        </Text>
        <Text color="onHeroSecondary" align="center">
          {isPending ? ' ' : summary}
        </Text>
      </Column>
    </>
  );
}

export function BadgeScreen({ route, navigation }: ScreenProps<'Badge'>) {
  const { data: challenge } = useChallenge(route.params);
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const share = useShareEvent();
  const slug = challenge?.slug;
  return (
    <View style={[styles.screen, { backgroundColor: colors.night, paddingTop: top, paddingBottom }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id="glow" cx="50%" cy="36%" r="55%">
              <Stop offset="0" stopColor={DARK_COLORS.primary} stopOpacity={GLOW_OPACITY} />
              <Stop offset="1" stopColor={DARK_COLORS.primary} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#glow)" />
        </Svg>
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {challenge && <Celebration challenge={challenge} />}
      </ScrollView>
      <Column gap="xs" style={styles.buttons}>
        {slug ? (
          <Button
            label="Share"
            icon={ExportIcon}
            variant="onHero"
            onPress={() => share.mutate({ slug, message: `I completed ${challenge.title}.` })}
          />
        ) : null}
        <Button label="Done" variant={slug ? 'onHeroPlain' : 'onHero'} onPress={() => navigation.goBack()} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.screen,
    paddingTop: spacing.xxl * 2,
  },
  buttons: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
