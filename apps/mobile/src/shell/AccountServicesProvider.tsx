import { ApiClient, type AccessTokenSource } from '@ride/client/api/ApiClient';
import { openClientDatabase } from '@ride/client/database/openClientDatabase';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useDependencies, type AppDependencies } from '../platform/AppDependencies';
import { AccountServicesContext } from '../state/AccountServices';
import { createQueryClient, DATABASE_QUERY_KEY } from '../state/queries';
import { SyncStore } from '../state/SyncStore';
import { LaunchView } from './LaunchView';

async function openAccount(dependencies: AppDependencies, accountId: string, tokenSource: AccessTokenSource) {
  const database = await openClientDatabase(await dependencies.databaseStorage.open(accountId), accountId);
  const apiClient = new ApiClient(dependencies.apiBaseUrl, dependencies.sendRequest, tokenSource);
  const queryClient = createQueryClient();
  const unsubscribe = database.subscribeToChanges(() => {
    // Invalidation does not restart a query's first read, which may have missed this change.
    void queryClient
      .cancelQueries({ queryKey: [DATABASE_QUERY_KEY] })
      .then(() => queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] }));
  });
  const syncStore = new SyncStore(database, apiClient, dependencies);
  const stopSync = await syncStore.start();
  return {
    services: { database, apiClient, syncStore },
    queryClient,
    async close() {
      stopSync();
      unsubscribe();
      queryClient.clear();
      await database.close();
    },
  };
}

type OpenState =
  { status: 'opening' | 'failed' } | { status: 'open'; account: Awaited<ReturnType<typeof openAccount>> };

interface AccountServicesProviderProps {
  accountId: string;
  /** Supplies only this account's tokens, and keeps its identity while the account is signed in. */
  tokenSource: AccessTokenSource;
  /** Called once the database is closed, after which its file can be deleted. */
  onClosed: () => void;
  children: ReactNode;
}

/** Opens the account's database and starts its sync. Give it the account id as its key. */
export function AccountServicesProvider({
  accountId,
  tokenSource,
  onClosed,
  children,
}: AccountServicesProviderProps) {
  const dependencies = useDependencies();
  const [state, setState] = useState<OpenState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = openAccount(dependencies, accountId, tokenSource).then(
      (account): OpenState => ({ status: 'open', account }),
      (): OpenState => ({ status: 'failed' }),
    );
    void opening.then(setState);
    return () =>
      void opening
        .then((result) => (result.status === 'open' ? result.account.close() : undefined))
        .then(onClosed);
  }, [dependencies, accountId, tokenSource, onClosed, attemptCount]);

  if (state.status !== 'open') {
    return (
      <LaunchView onRetry={state.status === 'failed' ? () => setAttemptCount(attemptCount + 1) : undefined} />
    );
  }
  return (
    <AccountServicesContext value={state.account.services}>
      <QueryClientProvider client={state.account.queryClient}>{children}</QueryClientProvider>
    </AccountServicesContext>
  );
}
