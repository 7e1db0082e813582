import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { listPersonalBests, type PersonalBest } from '@ride/client/stats/bestQueries';
import { formatQuantity } from '@ride/core/formatting/Formatter';
import { isPeriodLocked } from '@ride/core/training/isPeriodLocked';
import { formatBestValue, getBestLabel, type BestMetric } from '@ride/core/training/personalBests';
import { keepPreviousData } from '@tanstack/react-query';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Icon, type IconSource } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { SESSION_KIND_ICONS } from '../../ui/sessionKindIcons';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';

const METRIC_ICONS: Record<BestMetric, IconSource> = {
  distanceM: PathIcon,
  maxSpeedMps: LightningIcon,
  longestCanterSec: TimerIcon,
  climbM: MountainsIcon,
  movingSec: ClockIcon,
};

/** The value always shows. On the free tier, a session from before the history limit opens Premium. */
function BestCard({ best: { kind, metric, value, sessionId, date } }: { best: PersonalBest }) {
  const navigation = useAppNavigation();
  const { formatter, today, historyStartDate } = useRider();
  const isLargeText = useIsLargeText();
  const isLocked = isPeriodLocked(date, historyStartDate);
  const label = getBestLabel(kind, metric);
  const quantity = formatBestValue(formatter, metric, value);
  const dateText = formatter.formatRelativeDate(date, today, 'short');
  return (
    <Card
      accessibleLabel={`${dateText}, ${formatQuantity(quantity).trim()}, ${label}${isLocked ? ', opens with Premium' : ''}`}
      onPress={() =>
        isLocked ? navigation.navigate('Premium') : navigation.navigate('SessionDetail', { sessionId })
      }
      style={[styles.card, isLargeText && styles.fullWidth]}
    >
      <Row justify="space-between">
        <Icon
          source={kind === 'ride' ? METRIC_ICONS[metric] : SESSION_KIND_ICONS[kind]}
          color="accent"
          weight="fill"
        />
        <Row gap="xs">
          {isLocked && <Icon source={LockSimpleIcon} color="textSecondary" size={sizes.smallIcon} />}
          <Text variant="caption" color="textSecondary">
            {dateText}
          </Text>
        </Row>
      </Row>
      <Figure label={label} {...quantity} />
    </Card>
  );
}

export function BestsSection({ scope }: { scope: SessionScope }) {
  const query = useDatabaseQuery(['personalBests', scope], (database) => listPersonalBests(database, scope), {
    placeholderData: keepPreviousData,
  });
  return (
    <QueryView query={query} loadingHeights={[112]}>
      {(bests) =>
        bests.length > 0 && (
          <Section title="Personal bests">
            <Row gap="md" align="stretch" wrap>
              {bests.map((best) => (
                <BestCard key={`${best.kind} ${best.metric}`} best={best} />
              ))}
            </Row>
          </Section>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, gap: spacing.xs },
  fullWidth: { flexBasis: '100%' },
});
