import type { SessionKind } from '@ride/core/sessions/session';
import type { PhoneContext, WatchReport } from '@ride/core/watch/watchMessages';

export type WatchStatus = 'unpaired' | 'not_installed' | 'installed';

export interface WatchSession {
  getStatus(): Promise<WatchStatus>;
  /** The user's unacknowledged reports, in any order. They are stored on disk, also while JavaScript is not running. */
  listReports(userId: string): Promise<WatchReport[]>;
  /** Deletes a stored report. */
  acknowledgeReport(report: WatchReport): Promise<void>;
  /** Calls the listener when a report arrives or the status changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** The watch receives the latest context as soon as it is reachable. */
  updateContext(context: PhoneContext): void;
  /** Launches the watch app, which joins the context's recording. Does nothing without a reachable watch. */
  launchWatchApp(kind: SessionKind): void;
}
