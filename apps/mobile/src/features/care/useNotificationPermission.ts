import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { subscribeToForeground } from '../../platform/AppLifecycle';

/** The status is undefined while loading, and is read again when the rider returns from Settings. */
export function useNotificationPermission() {
  const { notifications, appLifecycle } = useDependencies();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermissionStatus(),
  });
  useEffect(() => subscribeToForeground(appLifecycle, () => void refetch()), [appLifecycle, refetch]);

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await refetch();
  }
  return { status, requestPermission };
}
