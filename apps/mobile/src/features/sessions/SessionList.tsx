import type { ListedSession } from '@ride/client/sessions/listSessionPage';
import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { ErrorState, Skeleton } from '../../ui/states';
import { spacing } from '../../ui/tokens';
import { HiddenSessionsCard } from './HiddenSessionsCard';
import { SessionCard } from './SessionCard';
import { useHiddenSessionCount, useSessionPages } from './useSessionPages';

export const RIDE_CARD_HEIGHT = 152;

interface SessionRow {
  session: ListedSession;
  isFirstOfDay: boolean;
}

function SessionListRow({ session, isFirstOfDay }: SessionRow) {
  const { formatter, today } = useRider();
  const card = <SessionCard session={session} />;
  return (
    <View style={styles.row}>
      {isFirstOfDay ? (
        <Section title={formatter.formatRelativeDate(session.localStartDate, today, 'long')}>{card}</Section>
      ) : (
        card
      )}
    </View>
  );
}

interface SessionListProps extends Pick<
  FlashListProps<SessionRow>,
  'contentContainerStyle' | 'refreshControl' | 'onScroll'
> {
  scope: SessionScope;
  /** Cards that scroll above the sessions. */
  header?: ReactNode;
  /** Shown when the scope has no session at all. */
  empty: ReactNode;
}

/** A screen's scroll view: the scope's sessions by day, in pages, ending with the free tier's prompt. */
export function SessionList({ scope, header, empty, ...listProps }: SessionListProps) {
  const { query, listedScope, requestNextPage } = useSessionPages(scope);
  const { data: hiddenSessionCount } = useHiddenSessionCount(scope);
  const rows = useMemo(() => {
    const sessions = query.data?.pages.flatMap((page) => page.sessions) ?? [];
    return sessions.map((session, index) => ({
      session,
      isFirstOfDay: session.localStartDate !== sessions[index - 1]?.localStartDate,
    }));
  }, [query.data]);

  const listRef = useRef<FlashListRef<SessionRow>>(null);
  useScrollToTop(listRef);

  function renderFooter() {
    if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
    if (query.hasNextPage) return <Skeleton heights={[RIDE_CARD_HEIGHT]} />;
    if (hiddenSessionCount) return <HiddenSessionsCard sessionCount={hiddenSessionCount} />;
    return rows.length === 0 && hiddenSessionCount === 0 ? empty : null;
  }

  return (
    <List
      // Each scope starts at the top of a new list.
      key={listedScope.type === 'horse' ? listedScope.horseId : listedScope.type}
      ref={listRef}
      data={rows}
      keyExtractor={({ session }) => session.id}
      getItemType={({ session, isFirstOfDay }) => `${session.kind} ${String(isFirstOfDay)}`}
      renderItem={({ item }) => <SessionListRow {...item} />}
      // A newly saved session appears at the top instead of above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={requestNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={<Column gap="md">{header}</Column>}
      ListFooterComponent={
        <View style={styles.row}>
          <QueryView query={query} loadingHeights={[RIDE_CARD_HEIGHT, RIDE_CARD_HEIGHT]}>
            {renderFooter}
          </QueryView>
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.md } });
