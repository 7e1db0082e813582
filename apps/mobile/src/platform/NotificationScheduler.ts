import type { PermissionStatus } from './PermissionService';

export interface LocalNotification {
  /** Starts with its feature's prefix, such as `care/`. A notification replaces an earlier one with its id. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationScheduler {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt when the status is undetermined. */
  requestPermission(): Promise<PermissionStatus>;
  /** Delivers now, also while the app is in the foreground. */
  show(notification: LocalNotification): Promise<void>;
  /** `fireAtMs` must be in the future. iOS keeps at most 64 scheduled notifications. */
  schedule(notification: LocalNotification, fireAtMs: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes the notification, whether it is scheduled or delivered. */
  cancel(id: string): Promise<void>;
  /** Also reports a tap from before the call, such as the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(idPrefix: string, listener: (id: string) => void): () => void;
}
