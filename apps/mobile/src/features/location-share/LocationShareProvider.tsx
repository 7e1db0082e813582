import { buildLocationSnapshot } from '@ride/client/location-shares/buildLocationSnapshot';
import {
  LocationSharePublisher,
  type LocationShareState,
} from '@ride/client/location-shares/LocationSharePublisher';
import { MS_PER_MINUTE } from '@ride/core/time/durations';
import { observable, reaction, runInAction } from 'mobx';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { subscribeToForeground } from '../../platform/AppLifecycle';
import { useAccountServices } from '../../state/AccountServices';
import { useRequiredContext } from '../../state/useRequiredContext';
import { useRecordingStore } from '../recording/RecordingContext';

const PUBLISH_INTERVAL_SEC = 20;

interface LocationSharing {
  publisher: LocationSharePublisher;
  /** Observable. */
  state: LocationShareState;
}

const LocationSharingContext = createContext<LocationSharing | null>(null);

export function useLocationSharing(): LocationSharing {
  return useRequiredContext(LocationSharingContext, 'LocationSharingContext');
}

export function LocationShareProvider({ children }: { children: ReactNode }) {
  const { clock, networkMonitor, appLifecycle } = useDependencies();
  const { database, apiClient } = useAccountServices();
  const store = useRecordingStore();

  const [sharing] = useState((): LocationSharing => {
    const state = observable<LocationShareState>({ shareId: null, delivery: 'pending', isEndPending: false });
    const publisher = new LocationSharePublisher({
      database,
      apiClient,
      clock,
      getRecording() {
        const { recorder, isActive } = store;
        if (!recorder || !isActive) return null;
        return { sessionId: recorder.setup.id, buildSnapshot: () => buildLocationSnapshot(recorder) };
      },
      onChange: (nextState) => runInAction(() => Object.assign(state, nextState)),
    });
    return { publisher, state };
  });

  useEffect(() => {
    const { publisher, state } = sharing;
    // Until the checkpoint is loaded, a recording that is about to be recovered would look finished.
    const publishShares = () => store.status !== 'restoring' && void publisher.publish();
    const retryInterval = setInterval(() => state.isEndPending && publishShares(), MS_PER_MINUTE);
    const unsubscribers = [
      reaction(() => store.status, publishShares),
      reaction(() => state.isEndPending, publishShares),
      // Batches drive the updates, so they continue in the background.
      reaction(
        () => state.shareId && Math.floor(store.figures.offsetSec / PUBLISH_INTERVAL_SEC),
        publishShares,
      ),
      networkMonitor.subscribe(publishShares),
      subscribeToForeground(appLifecycle, publishShares),
    ];
    return () => {
      clearInterval(retryInterval);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [sharing, store, networkMonitor, appLifecycle]);

  return <LocationSharingContext value={sharing}>{children}</LocationSharingContext>;
}
