import { useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { describeError } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { useRideableHorses } from '../horses/useRideableHorses';
import { useRecordingStore } from '../recording/RecordingContext';
import { WatchCoordinator } from './WatchCoordinator';

/** Keeps the watch connected while the account is signed in. */
export function WatchProvider({ children }: { children: ReactNode }) {
  const { watchSession, appLifecycle, clock, dialogs } = useDependencies();
  const { database } = useAccountServices();
  const recordingStore = useRecordingStore();
  const { preferences, formatter } = useRider();
  const { isHealthExportEnabled } = preferences;
  const { unitSystem } = formatter;
  const horses = useRideableHorses().data;

  const [coordinator] = useState(() => {
    const onError = (error: unknown) =>
      void dialogs.showAlert({
        title: 'Couldn’t save what your watch recorded',
        message: describeError(error),
      });
    return new WatchCoordinator({ database, recordingStore, watchSession, appLifecycle, clock, onError });
  });

  useEffect(() => coordinator.start(), [coordinator]);

  useEffect(() => {
    if (!horses) return;
    coordinator.setAccount({
      userId: database.accountId,
      unitSystem,
      isHealthExportEnabled,
      horses: horses.filter((horse) => !horse.isLocked).map(({ id, name }) => ({ id, name })),
    });
  }, [coordinator, database, unitSystem, isHealthExportEnabled, horses]);

  return children;
}
