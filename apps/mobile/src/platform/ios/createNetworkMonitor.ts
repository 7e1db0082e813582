import type { NetworkMonitor } from '../NetworkMonitor';

interface NetInfoModule {
  addEventListener(listener: (state: { isConnected: boolean | null }) => void): unknown;
}

/** An unknown state counts as online, so that a request is attempted. */
export function createNetworkMonitor(netInfo: NetInfoModule): NetworkMonitor {
  const listeners = new Set<() => void>();
  let isOnline = true;
  netInfo.addEventListener(({ isConnected }) => {
    if ((isConnected !== false) === isOnline) return;
    isOnline = !isOnline;
    listeners.forEach((listener) => listener());
  });
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
