import {
  countSessionsBefore,
  listSessionPage,
  type SessionCursor,
} from '@ride/client/sessions/listSessionPage';
import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccountServices } from '../../state/AccountServices';
import { DATABASE_QUERY_KEY, useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';

/** The scope's sessions within the rider's history limit, a page at a time. */
export function useSessionPages(scope: SessionScope) {
  const { database } = useAccountServices();
  const { historyStartDate: startDate } = useRider();
  const query = useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'sessionPages', scope, startDate],
    queryFn: ({ pageParam }: { pageParam: SessionCursor | null }) =>
      listSessionPage(database, { scope, startDate, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // Every edit reads all loaded pages again, so the pages of a list that has closed are dropped.
    gcTime: 0,
  });

  // fetchNextPage would cancel a refetch that follows an edit, so a request waits until no fetch runs.
  const [isNextPageRequested, setIsNextPageRequested] = useState(false);
  const { isFetching, hasNextPage, fetchNextPage } = query;
  useEffect(() => {
    if (!isNextPageRequested || isFetching) return;
    setIsNextPageRequested(false);
    if (hasNextPage) void fetchNextPage();
  }, [isNextPageRequested, isFetching, hasNextPage, fetchNextPage]);

  return { query, requestNextPage: () => setIsNextPageRequested(true) };
}

/** The number of sessions that the free tier's history limit hides. */
export function useHiddenSessionCount(scope: SessionScope) {
  const { historyStartDate } = useRider();
  return useDatabaseQuery(['hiddenSessionCount', scope, historyStartDate], async (database) =>
    historyStartDate === null ? 0 : countSessionsBefore(database, scope, historyStartDate),
  );
}
