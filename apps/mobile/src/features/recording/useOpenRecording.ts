import { useAppNavigation, type RootRoutes } from '../../navigation/routes';
import { useRecordingStore } from './RecordingContext';
import type { RecordingStore } from './RecordingStore';

/** Null when there is no recording. */
export function getRecordingRouteName({ status, isActive }: RecordingStore) {
  if (status === 'finished') return 'SaveRecording';
  return isActive ? 'LiveRecording' : null;
}

/** Returns the function that opens Record setup, or the session in progress when there is one. */
export function useOpenRecording() {
  const navigation = useAppNavigation();
  const store = useRecordingStore();
  return (setup: RootRoutes['RecordSetup'] = {}) => {
    const routeName = getRecordingRouteName(store);
    if (routeName) navigation.navigate(routeName);
    else navigation.navigate('RecordSetup', setup);
  };
}
