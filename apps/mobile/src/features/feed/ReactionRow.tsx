import type { FeedItem } from '@ride/core/feed/feedItem';
import { setReactionRoute } from '@ride/core/feed/feedRoutes';
import { formatCount } from '@ride/core/formatting/text';
import { useQueryClient } from '@tanstack/react-query';
import { HandsClappingIcon } from 'phosphor-react-native/src/icons/HandsClapping';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { FEED_QUERY_KEY } from './useFeed';

export function ReactionRow({ item, isOwnItem }: { item: FeedItem; isOwnItem: boolean }) {
  const { triggerHaptic } = useDependencies();
  const { apiClient } = useAccountServices();
  const queryClient = useQueryClient();
  const setReaction = useAction({
    errorTitle: 'Couldn’t send that',
    errorMessages: { not_found: 'This is no longer in your feed.' },
    async run(hasReacted: boolean) {
      await apiClient.request(setReactionRoute, { params: { feedItemId: item.id }, body: { hasReacted } });
      await queryClient.invalidateQueries({ queryKey: FEED_QUERY_KEY });
    },
  });

  if (isOwnItem) {
    return (
      <Row gap="sm">
        <Icon source={HandsClappingIcon} color="primary" weight="fill" size={20} />
        <Text variant="label" color="primary" style={styles.label}>
          {`${formatCount(item.reactionCount, 'friend')} said “Well ridden”`}
        </Text>
      </Row>
    );
  }

  const hasReacted = setReaction.isPending ? setReaction.variables : item.hasReacted;
  const reactionCount = item.reactionCount + Number(hasReacted) - Number(item.hasReacted);
  const color = hasReacted ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={hasReacted}
      aria-label={`Well ridden, ${formatCount(reactionCount, 'rider')}`}
      style={styles.button}
      onPress={() => {
        triggerHaptic('selection');
        setReaction.mutate(!hasReacted);
      }}
    >
      <Icon source={HandsClappingIcon} color={color} weight={hasReacted ? 'fill' : 'regular'} size={20} />
      <Text variant="label" color={color} style={styles.label}>
        {reactionCount > 0 ? `Well ridden · ${reactionCount}` : 'Well ridden'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  label: { flexShrink: 1 },
});
