import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useKeepAwake } from '../../platform/useKeepAwake';
import { useAccountServices } from '../../state/AccountServices';
import { LocationShareProvider } from '../location-share/LocationShareProvider';
import { usePlanAnnouncements } from '../plans/usePlanAnnouncements';
import { RecordingContext } from './RecordingContext';
import { RecordingStore } from './RecordingStore';
import { useRecordingNotifications } from './useRecordingNotifications';

export const RecordingProvider = observer(function RecordingProvider({ children }: { children: ReactNode }) {
  const dependencies = useDependencies();
  const { database } = useAccountServices();
  const [store] = useState(() => new RecordingStore(database, dependencies));
  useEffect(() => () => store.close(), [store]);
  useKeepAwake(store.shouldKeepAwake);
  useRecordingNotifications(store);
  usePlanAnnouncements(
    useCallback(() => {
      const guide = store.isActive ? store.setup?.planGuide : null;
      return guide ? { guide, clock: store.guideClock } : null;
    }, [store]),
  );
  return (
    <RecordingContext value={store}>
      <LocationShareProvider>{children}</LocationShareProvider>
    </RecordingContext>
  );
});
