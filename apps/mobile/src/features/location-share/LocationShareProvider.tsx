import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useRider } from '../../state/RiderContext';
import { useRequiredContext } from '../../state/useRequiredContext';
import { useRecordingStore } from '../recording/RecordingContext';
import { LocationShareStore } from './LocationShareStore';

const LocationShareContext = createContext<LocationShareStore | null>(null);

export function useLocationShareStore(): LocationShareStore {
  return useRequiredContext(LocationShareContext, 'LocationShareContext');
}

export function LocationShareProvider({ children }: { children: ReactNode }) {
  const { clock, networkMonitor, appLifecycle } = useDependencies();
  const { database, apiClient } = useAccountServices();
  const { unitSystem } = useRider().formatter;
  const recordingStore = useRecordingStore();
  const [store] = useState(
    () =>
      new LocationShareStore({ database, apiClient, recordingStore, clock, networkMonitor, appLifecycle }),
  );
  useEffect(() => store.setUnitSystem(unitSystem), [store, unitSystem]);
  useEffect(() => store.start(), [store]);
  return <LocationShareContext value={store}>{children}</LocationShareContext>;
}
