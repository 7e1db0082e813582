import type { ScheduledCare } from '@ride/client/care/careQueries';
import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { useRootNavigation } from '../../navigation/AppNavigationContainer';
import { useDependencies } from '../../platform/AppDependencies';
import { subscribeToForeground } from '../../platform/AppLifecycle';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import {
  buildReminders,
  getReminderHorseId,
  reconcileReminders,
  REMINDER_ID_PREFIX,
} from './reconcileReminders';
import { useScheduledCare } from './useDueCare';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the phone's reminders equal to the care log, and opens the horse of a tapped one. */
export function CareEffects() {
  const navigation = useRootNavigation();
  const { notifications, clock, appLifecycle } = useDependencies();
  const { formatter, timeZone } = useRider();
  const { status: permissionStatus } = useNotificationPermission();
  const { data: scheduledCare } = useScheduledCare();
  const [mutex] = useState(() => new Mutex());
  const { mutate: reconcile } = useAction({
    errorTitle: 'Couldn’t set your care reminders',
    run: (care: ScheduledCare[]) =>
      mutex.runExclusive(() => reconcileReminders(notifications, buildReminders(care, clock, formatter))),
  });

  useEffect(() => {
    if (!scheduledCare) return undefined;
    reconcile(scheduledCare);
    return subscribeToForeground(appLifecycle, () => reconcile(scheduledCare));
  }, [reconcile, appLifecycle, scheduledCare, timeZone, permissionStatus]);

  // Sign-out unmounts this component, and the next rider must not receive this account's reminders.
  useEffect(
    () => () => void mutex.runExclusive(() => reconcileReminders(notifications, [])),
    [mutex, notifications],
  );

  useEffect(
    () =>
      notifications.subscribeToTaps(REMINDER_ID_PREFIX, (reminderId) =>
        navigation.navigate('HorseDetail', { horseId: getReminderHorseId(reminderId) }),
      ),
    [notifications, navigation],
  );
  return null;
}
