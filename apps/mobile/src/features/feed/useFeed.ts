import { getFeedRoute, type FeedCursor } from '@ride/core/feed/feedRoutes';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccountServices } from '../../state/AccountServices';
import { COMMUNITY_QUERY_KEY, useResponseCache } from '../community/useCachedRequest';

const FEED_CACHE_KEY = 'feed';
export const FEED_QUERY_KEY = [COMMUNITY_QUERY_KEY, FEED_CACHE_KEY];
const FIRST_PAGE_CURSOR: Partial<FeedCursor> = {};

/** The feed's loaded pages. The first page is stored for offline use. */
export function useFeed() {
  const { apiClient } = useAccountServices();
  const { storedResponse, isReading, storeBody } = useResponseCache(
    FEED_CACHE_KEY,
    getFeedRoute.schema.response[200],
  );
  const query = useInfiniteQuery({
    queryKey: FEED_QUERY_KEY,
    initialPageParam: FIRST_PAGE_CURSOR,
    async queryFn({ pageParam }) {
      const body = await apiClient.request(getFeedRoute, { querystring: pageParam });
      return pageParam.beforeId === undefined ? storeBody(body) : { body, fetchedAt: undefined };
    },
    getNextPageParam: ({ body }) => body.nextCursor,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(({ body }) => body.items) ?? storedResponse?.body.items,
    [pages, storedResponse],
  );
  return {
    data: items,
    fetchedAt: (pages?.[0] ?? storedResponse)?.fetchedAt,
    isError: query.isError && !isReading,
    refetch: query.refetch,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
