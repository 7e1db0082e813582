import type { NetworkMonitor } from '../NetworkMonitor';

interface NetInfoModule {
  configure(configuration: { reachabilityShouldRun: () => boolean }): void;
  addEventListener(listener: (state: { isConnected: boolean | null }) => void): unknown;
}

/** An unknown state counts as online, so that a request is attempted. */
export function createNetworkMonitor(netInfo: NetInfoModule): NetworkMonitor {
  const listeners = new Set<() => void>();
  let isOnline = true;
  // By default the library polls a third-party URL to test reachability.
  netInfo.configure({ reachabilityShouldRun: () => false });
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
