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
    queryFn: async ({ pageParam }: { pageParam: SessionCursor | null }) => ({
      ...(await listSessionPage(database, { scope, startDate, cursor: pageParam })),
      scope,
    }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // Every edit reads all loaded pages again, so the pages of a list that has closed are dropped.
    gcTime: 0,
  });

  // fetchNextPage and the refetch after an edit cancel each other, so a request stands until its page has loaded.
  const [requestedCursorId, setRequestedCursorId] = useState<string>();
  const { data, isFetching, isError, fetchNextPage } = query;
  const nextCursorId = data?.pages.at(-1)?.nextCursor?.id;
  const isNextPageDue = nextCursorId !== undefined && nextCursorId === requestedCursorId;
  useEffect(() => {
    if (isNextPageDue && !isFetching && !isError) void fetchNextPage();
  }, [isNextPageDue, isFetching, isError, fetchNextPage]);

  // The previous scope's pages stay until the first page of `scope` has loaded.
  const listedScope = data?.pages[0]?.scope ?? scope;
  return { query, listedScope, requestNextPage: () => setRequestedCursorId(nextCursorId) };
}

/** The number of sessions that the free tier's history limit hides. */
export function useHiddenSessionCount(scope: SessionScope) {
  const { historyStartDate } = useRider();
  return useDatabaseQuery(['hiddenSessionCount', scope, historyStartDate], async (database) =>
    historyStartDate === null ? 0 : countSessionsBefore(database, scope, historyStartDate),
  );
}
