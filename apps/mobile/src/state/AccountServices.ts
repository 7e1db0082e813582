import type { ApiClient } from '@ride/client/api/ApiClient';
import type { OpenClientDatabase } from '@ride/client/database/ClientDatabase';
import { createContext } from 'react';
import type { SyncStore } from './SyncStore';
import { useRequiredContext } from './useRequiredContext';

/** What exists once for the signed-in account. */
export interface AccountServices {
  database: OpenClientDatabase;
  apiClient: ApiClient;
  syncStore: SyncStore;
}

export const AccountServicesContext = createContext<AccountServices | null>(null);

export function useAccountServices(): AccountServices {
  return useRequiredContext(AccountServicesContext, 'AccountServicesContext');
}
