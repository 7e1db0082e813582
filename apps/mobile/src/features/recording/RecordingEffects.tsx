import { useCallback, useEffect } from 'react';
import { useRootNavigation } from '../../navigation/AppNavigationContainer';
import { useDependencies } from '../../platform/AppDependencies';
import { subscribeToForeground } from '../../platform/AppLifecycle';
import { useAction } from '../../state/queries';
import { useRecordingStore } from './RecordingContext';
import { useLateDataProcessing } from './useLateDataProcessing';
import { getRecordingRouteName } from './useOpenRecording';
import { RECORDING_NOTIFICATION_PREFIX } from './useRecordingNotifications';

/** Opens a recovered recording at launch, follows changes made in Settings, and processes late data. */
export function RecordingEffects() {
  const { appLifecycle, notifications } = useDependencies();
  const navigation = useRootNavigation();
  const store = useRecordingStore();

  const openRecording = useCallback(() => {
    const routeName = getRecordingRouteName(store);
    if (routeName) navigation.navigate(routeName, undefined, { pop: true });
  }, [store, navigation]);

  const { mutate: restore } = useAction({
    errorTitle: 'Couldn’t check for an unfinished ride',
    run: () => store.restore(),
    onSuccess: openRecording,
  });
  const { mutate: applyPermissionChanges } = useAction({
    errorTitle: 'Couldn’t restart the sensors',
    run: () => store.applyPermissionChanges(),
  });

  useEffect(() => restore(), [restore]);
  useEffect(
    () => subscribeToForeground(appLifecycle, () => applyPermissionChanges()),
    [appLifecycle, applyPermissionChanges],
  );
  useEffect(() => subscribeToForeground(appLifecycle, () => store.retryCheckpoint()), [appLifecycle, store]);
  useEffect(
    () => notifications.subscribeToTaps(RECORDING_NOTIFICATION_PREFIX, openRecording),
    [notifications, openRecording],
  );
  useLateDataProcessing();
  return null;
}
