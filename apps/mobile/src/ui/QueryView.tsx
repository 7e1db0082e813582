import type { ReactNode } from 'react';
import { ErrorState, Skeleton } from './states';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => Promise<unknown> };
  /** The skeleton's block heights. */
  loadingHeights?: number[];
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading and error states, and its data once there is any. */
export function QueryView<Data>({ query, loadingHeights, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? (
    <ErrorState onRetry={() => void query.refetch()} />
  ) : (
    <Skeleton heights={loadingHeights} />
  );
}
