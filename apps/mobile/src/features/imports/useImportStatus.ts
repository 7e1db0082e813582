import { getImportStatusRoute } from '@ride/core/imports/importRoutes';
import { useQuery } from '@tanstack/react-query';
import { useAccountServices } from '../../state/AccountServices';

export const IMPORT_QUERY_KEY = 'imports';
const POLL_INTERVAL_MS = 1000;

/** Polls while the server is importing. */
export function useImportStatus(isOnline: boolean) {
  const { apiClient, syncStore } = useAccountServices();
  return useQuery({
    queryKey: [IMPORT_QUERY_KEY, 'status'],
    async queryFn() {
      const status = await apiClient.request(getImportStatusRoute, {});
      // The results link to the new sessions, which must be on this phone by then.
      if (!status.isRunning && status.outcomeCounts.imported > 0) await syncStore.syncNow();
      return status;
    },
    enabled: isOnline,
    refetchInterval: ({ state }) => (state.data?.isRunning ? POLL_INTERVAL_MS : false),
  });
}
