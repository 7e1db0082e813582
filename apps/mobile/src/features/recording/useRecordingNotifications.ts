import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import type { NotificationScheduler } from '../../platform/NotificationScheduler';
import type { RecordingStore } from './RecordingStore';
import { getInactivityNotice, STORAGE_ERROR_NOTICE } from './recordingText';

export const RECORDING_NOTIFICATION_PREFIX = 'recording/';

function setNotification(
  notifications: NotificationScheduler,
  name: string,
  notice: { title: string; message: string } | null,
): void {
  const id = RECORDING_NOTIFICATION_PREFIX + name;
  // The live view shows the same notice, so a failed notification needs no report of its own.
  void Promise.allSettled([
    notice ? notifications.show({ id, title: notice.title, body: notice.message }) : notifications.cancel(id),
  ]);
}

/** Tells a rider whose phone is in a pocket. MobX reactions run in the background, without rendering. */
export function useRecordingNotifications(store: RecordingStore): void {
  const { notifications } = useDependencies();
  useEffect(() => {
    const disposers = [
      reaction(
        () => store.inactivityCause,
        (cause) => {
          const notice = cause && store.setup && getInactivityNotice(store.setup.kind, cause);
          setNotification(notifications, 'inactivity', notice);
        },
      ),
      reaction(
        () => store.hasStorageError,
        (hasError) => setNotification(notifications, 'storage', hasError ? STORAGE_ERROR_NOTICE : null),
      ),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }, [store, notifications]);
}
