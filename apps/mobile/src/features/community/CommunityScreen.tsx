import { useScrollToTop } from '@react-navigation/native';
import type { FeedItem } from '@ride/core/feed/feedItem';
import { formatCount } from '@ride/core/formatting/text';
import type { FlashListRef } from '@shopify/flash-list';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { TAB_CONTENT_STYLE, TabScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { EmptyState, Skeleton } from '../../ui/states';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { ChallengeStrip } from '../challenges/ChallengeStrip';
import { FeedCard } from '../feed/FeedCard';
import { useFeed } from '../feed/useFeed';
import { useRelationships } from '../friends/useRelationships';
import { CacheBanner } from './CacheBanner';
import { RequestView } from './RequestView';
import { useCommunityRefresh } from './useCommunityRefresh';

export function CommunityScreen() {
  const navigation = useAppNavigation();
  const feed = useFeed();
  const { data: relationships } = useRelationships();
  const { refreshControl } = useCommunityRefresh();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  useScrollToTop(listRef);
  const openFriends = () => navigation.navigate('Friends');
  const requestCount = relationships?.incomingRequests.length ?? 0;
  // With large text the banner scrolls, because it would cover a third of the screen.
  const isLargeText = useIsLargeText();
  const cacheBanner = <CacheBanner request={feed} />;

  const header = (
    <Column gap="md" style={styles.header}>
      {isLargeText && cacheBanner}
      {requestCount > 0 && (
        <Banner
          tone="primary"
          icon={UserPlusIcon}
          message={formatCount(requestCount, 'friend request')}
          action={{ label: 'View', onPress: openFriends }}
        />
      )}
      <ChallengeStrip />
      <Section title="Friends" />
    </Column>
  );

  const emptyFeed = relationships?.friends.length ? (
    <EmptyState
      title="All quiet for now"
      message="When your friends record a ride or reach a milestone, you’ll see it here."
    />
  ) : (
    <EmptyState
      title="Better together"
      message="Add the riders you know to see their rides and cheer them on."
    >
      <Button label="Find friends" onPress={openFriends} />
    </EmptyState>
  );

  return (
    <TabScreen
      title="Community"
      actions={<IconButton icon={UserPlusIcon} label="Friends" onPress={openFriends} />}
      header={!isLargeText && cacheBanner}
    >
      <List
        ref={listRef}
        data={feed.data}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <FeedCard item={item} />
          </View>
        )}
        onEndReached={feed.loadNextPage}
        onEndReachedThreshold={2}
        // Otherwise a new item is inserted above the viewport and scrolls the header away.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={TAB_CONTENT_STYLE}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <RequestView request={feed} loadingHeights={[300, 120]}>
            {() => emptyFeed}
          </RequestView>
        }
        ListFooterComponent={feed.isLoadingNextPage ? <Skeleton heights={[148]} /> : null}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.md },
});
