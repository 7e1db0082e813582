import type { HealthPermissionStatus } from '@ride/core/health/HealthStore';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { subscribeToForeground } from '../../platform/AppLifecycle';

export const HEALTH_PERMISSION_QUERY_KEY = ['healthPermission'];

/** Undefined until it has been read. The rider can change it in the Health app, so it is read on each return. */
export function useHealthPermissionStatus(): HealthPermissionStatus | undefined {
  const { healthStore, appLifecycle } = useDependencies();
  const { data, refetch } = useQuery({
    queryKey: HEALTH_PERMISSION_QUERY_KEY,
    queryFn: () => healthStore.getPermissionStatus(),
  });
  useEffect(() => subscribeToForeground(appLifecycle, () => void refetch()), [appLifecycle, refetch]);
  return data;
}
