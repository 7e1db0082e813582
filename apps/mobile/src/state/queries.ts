import { NetworkError } from '@ride/client/api/ApiClient';
import type { ClientDatabase } from '@ride/client/database/ClientDatabase';
import { hasErrorCode } from '@ride/core/api/ApiError';
import { QueryClient, useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useDependencies } from '../platform/AppDependencies';
import { useAccountServices } from './AccountServices';

/** The first key of every query that reads the local database. A committed edit or pull invalidates them all. */
export const DATABASE_QUERY_KEY = 'database';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reads the local database, and reads again after every change. `read` returns null, never undefined, for no row. */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  read: (database: ClientDatabase) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
) {
  const { database } = useAccountServices();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => read(database),
    staleTime: Infinity,
    ...options,
  });
}

/** drizzle wraps SQLite's error in one of its own. */
function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    ('cause' in error ? isDiskFullError(error.cause) : error.message.includes('disk is full'))
  );
}

/** The cause of a failure in riders' words. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError)
    return 'We couldn’t reach the server. Check your connection and try again.';
  if (hasErrorCode(error, 'storage_full'))
    return 'Our server is out of space right now. Nothing has been lost. Try again later.';
  if (isDiskFullError(error)) {
    return 'Your phone is out of storage. Free up some space and try again. Nothing has been lost.';
  }
  return 'Nothing has been lost. Please try again.';
}

interface ActionOptions<Input, Result> {
  run: (input: Input) => Promise<Result>;
  /** The title of the alert that a failure shows, such as "Couldn’t save your horse". */
  errorTitle: string;
  /** Riders' words for the ApiError codes that this action expects. */
  errorMessages?: Record<string, string>;
  onSuccess?: (result: Result, input: Input) => void;
}

/** Runs a write or a request for a button: `mutate` starts it, `isPending` shows it, and a failure is always reported. */
export function useAction<Input = void, Result = void>({
  run,
  errorTitle,
  errorMessages = {},
  onSuccess,
}: ActionOptions<Input, Result>) {
  const { dialogs } = useDependencies();
  return useMutation({
    mutationFn: run,
    onSuccess,
    onError(error) {
      const expectedMessage = Object.entries(errorMessages).find(([code]) => hasErrorCode(error, code))?.[1];
      void dialogs.showAlert({ title: errorTitle, message: expectedMessage ?? describeError(error) });
    },
  });
}
