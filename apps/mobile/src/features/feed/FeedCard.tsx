import type { FeedItem, Milestone } from '@ride/core/feed/feedItem';
import { joinDetails } from '@ride/core/formatting/text';
import { formatBestValue, getBestLabel } from '@ride/core/training/personalBests';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { useNowMs } from '../../state/useNowMs';
import { IconBadge, RiderAvatar } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { CardHeader } from '../../ui/CardHeader';
import { Figure } from '../../ui/Figure';
import type { IconSource } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Rosette } from '../challenges/Rosette';
import { RiderMenuButton } from '../friends/RiderMenuButton';
import { FeedRideSummary } from './FeedRideSummary';
import { describeAchievement, describeAge } from './feedText';
import { ReactionRow } from './ReactionRow';

const MILESTONE_ICONS: Record<Milestone['kind'], IconSource> = {
  horse_level: MedalIcon,
  distance_total: FlagCheckeredIcon,
  personal_best: TrophyIcon,
};

export const FeedCard = memo(function FeedCard({ item }: { item: FeedItem }) {
  const viewer = useRider();
  const ageText = describeAge(item.occurredAt, useNowMs(), viewer);
  const isOwnItem = item.rider.id === viewer.account.id;
  const riderName = isOwnItem ? 'You' : item.rider.displayName;

  const renderHeader = (leading: ReactNode, title: string, subtitle: string) => (
    <CardHeader
      leading={leading}
      trailing={!isOwnItem && <RiderMenuButton rider={item.rider} isFriend feedItemId={item.id} />}
    >
      <Text variant="headline">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </CardHeader>
  );
  // The key resets a pending reaction when the list reuses this card for another item.
  const reactionRow = <ReactionRow key={item.id} item={item} isOwnItem={isOwnItem} />;

  if (item.type === 'ride') {
    const subtitle = joinDetails([
      item.horseName === null ? 'Went for a ride' : `Rode ${item.horseName}`,
      ageText,
    ]);
    return (
      <Card>
        {renderHeader(<RiderAvatar displayName={item.rider.displayName} />, riderName, subtitle)}
        <FeedRideSummary ride={item.ride} />
        {reactionRow}
      </Card>
    );
  }

  const title = describeAchievement(viewer.formatter, item);
  const leading =
    item.type === 'badge' ? (
      <Rosette challenge={item.challenge} width={40} />
    ) : (
      <IconBadge icon={MILESTONE_ICONS[item.milestone.kind]} />
    );
  return (
    <Card>
      {renderHeader(leading, title, joinDetails([riderName, ageText]))}
      {item.type === 'milestone' && item.milestone.kind === 'personal_best' && (
        <Row gap="xl" wrap style={styles.bests}>
          {item.milestone.bests.map(({ metric, value }) => (
            <Figure
              key={metric}
              variant="figureSmall"
              label={getBestLabel('ride', metric)}
              {...formatBestValue(viewer.formatter, metric, value)}
            />
          ))}
        </Row>
      )}
      {reactionRow}
    </Card>
  );
});

const styles = StyleSheet.create({ bests: { rowGap: spacing.sm } });
