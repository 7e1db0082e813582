import { watchReportSchema } from '@ride/core/watch/watchMessages';
import type { WatchSession } from '../WatchSession';
import type { Spec } from './specs/NativeWatchSession';

export function createWatchSession(nativeModule: Spec): WatchSession {
  return {
    async getStatus() {
      const { isPaired, isWatchAppInstalled } = await nativeModule.getPairing();
      if (!isPaired) return 'unpaired';
      return isWatchAppInstalled ? 'installed' : 'not_installed';
    },
    async listReports(userId) {
      // The native inbox stores only well-formed JSON. A report that fails the schema stays there and blocks no other.
      const results = (await nativeModule.listReports(userId)).map((json) =>
        watchReportSchema.safeParse(JSON.parse(json)),
      );
      return results.filter((result) => result.success).map((result) => result.data);
    },
    acknowledgeReport: ({ userId, sessionId, sequenceNumber }) =>
      nativeModule.deleteReport(userId, sessionId, sequenceNumber),
    subscribe(listener) {
      const subscription = nativeModule.onChange(listener);
      return () => subscription.remove();
    },
    updateContext: (context) => nativeModule.updateContext(JSON.stringify(context)),
    launchWatchApp: (kind) => nativeModule.launchWatchApp(kind),
  };
}
