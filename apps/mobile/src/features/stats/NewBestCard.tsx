import { formatBestValue, getBestLabel, getBestValue } from '@ride/core/training/personalBests';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useSessionBests, type BestCandidate } from './useSessionBests';

/** Celebrates the bests of a session that has just finished. Renders nothing when it sets none. */
export function NewBestCard({ session }: { session: BestCandidate }) {
  const { formatter } = useRider();
  const metrics = useSessionBests(session);
  if (metrics.length === 0) return null;
  return (
    <Card variant="hero">
      <Row gap="md">
        <Animated.View entering={ZoomIn}>
          <Icon source={TrophyIcon} color="heroAccent" weight="fill" size={32} />
        </Animated.View>
        <Text variant="title" color="onHero" role="heading" style={styles.title}>
          {metrics.length === 1 ? 'New personal best' : `${metrics.length} new personal bests`}
        </Text>
      </Row>
      <Row wrap style={styles.figures}>
        {metrics.map((metric) => (
          <Figure
            key={metric}
            isOnHero
            label={getBestLabel(session.kind, metric)}
            {...formatBestValue(formatter, metric, getBestValue(session, metric) ?? 0)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  figures: { columnGap: spacing.xl, rowGap: spacing.sm },
});
