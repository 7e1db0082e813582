import { useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../platform/AppDependencies';
import { useRider } from '../../state/RiderContext';
import { HEALTH_PERMISSION_QUERY_KEY } from './useHealthPermissionStatus';

/**
 * Returns the function that shows Apple Health's sheet when the export or the watch needs an answer.
 * It never rejects, because Apple Health must not block a recording.
 */
export function useRequestHealthPermission(): () => Promise<void> {
  const { healthStore, watchSession } = useDependencies();
  const { isHealthExportEnabled } = useRider().preferences;
  const queryClient = useQueryClient();

  async function requestPermission() {
    if (!isHealthExportEnabled && (await watchSession.getStatus()) !== 'installed') return;
    queryClient.setQueryData(HEALTH_PERMISSION_QUERY_KEY, await healthStore.requestPermission());
  }
  return async () => {
    await Promise.allSettled([requestPermission()]);
  };
}
