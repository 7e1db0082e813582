import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useColors } from '../../ui/theme';
import { STANDINGS_CACHE_KEY } from '../challenges/useStandings';
import { COMMUNITY_QUERY_KEY } from './useCachedRequest';

const POLL_INTERVAL_MS = 30_000;

/** Returns the function that syncs and repeats the community requests. It never rejects. */
export function useRefreshCommunity(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { syncStore } = useAccountServices();
  return useCallback(async () => {
    const requests = queryClient.invalidateQueries(
      { queryKey: [COMMUNITY_QUERY_KEY] },
      { cancelRefetch: false },
    );
    await syncStore.syncNow();
    // A head-to-head has standings only once the sync has uploaded it.
    await queryClient.invalidateQueries({ queryKey: [COMMUNITY_QUERY_KEY, STANDINGS_CACHE_KEY] });
    await requests;
  }, [queryClient, syncStore]);
}

/** Refreshes while the screen is visible: on focus, foreground and reconnection, and at an interval. */
export function useCommunityRefresh() {
  const { appLifecycle, networkMonitor } = useDependencies();
  const colors = useColors();
  const refreshCommunity = useRefreshCommunity();
  const [isPulling, setIsPulling] = useState(false);

  useFocusEffect(
    useCallback(() => {
      function refreshIfPossible() {
        if (appLifecycle.isInForeground() && networkMonitor.isOnline()) void refreshCommunity();
      }
      refreshIfPossible();
      const interval = setInterval(refreshIfPossible, POLL_INTERVAL_MS);
      const unsubscribers = [
        appLifecycle.subscribe(refreshIfPossible),
        networkMonitor.subscribe(refreshIfPossible),
      ];
      return () => {
        clearInterval(interval);
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      };
    }, [appLifecycle, networkMonitor, refreshCommunity]),
  );

  function refreshOnPull() {
    setIsPulling(true);
    void refreshCommunity().then(() => setIsPulling(false));
  }

  return {
    refreshControl: (
      <RefreshControl refreshing={isPulling} onRefresh={refreshOnPull} tintColor={colors.textSecondary} />
    ),
  };
}
