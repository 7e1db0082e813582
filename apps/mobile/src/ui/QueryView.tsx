import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState, Skeleton } from './states';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean };
  /** The skeleton's block heights. */
  loadingHeights?: number[];
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading and error states, and its data once there is any. */
export function QueryView<Data>({ query, loadingHeights, children }: QueryViewProps<Data>) {
  const queryClient = useQueryClient();
  // The queries of a screen tend to fail together.
  const retryFailedQueries = () =>
    queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });

  if (query.data !== undefined) return children(query.data);
  return query.isError ? (
    <ErrorState onRetry={() => void retryFailedQueries()} />
  ) : (
    <Skeleton heights={loadingHeights} />
  );
}
