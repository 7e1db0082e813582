import { reconcileHealthWorkouts } from '@ride/client/health/reconcileHealthWorkouts';
import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { subscribeToForeground } from '../../platform/AppLifecycle';
import { useAccountServices } from '../../state/AccountServices';
import { useRider } from '../../state/RiderContext';
import { useHealthPermissionStatus } from './useHealthPermissionStatus';

/** Updates Apple Health at launch, after each edit or pull, and on return to the foreground. */
export function HealthEffects() {
  const { healthStore, appLifecycle } = useDependencies();
  const { database } = useAccountServices();
  const { today } = useRider();
  const isGranted = useHealthPermissionStatus() === 'granted';
  const [mutex] = useState(() => new Mutex());

  useEffect(() => {
    if (!isGranted) return;
    // A failed run leaves its workouts pending, which Settings shows and the next run retries.
    const reconcileWorkouts = () =>
      void Promise.allSettled([
        mutex.runExclusive(() => reconcileHealthWorkouts(database, healthStore, today)),
      ]);
    reconcileWorkouts();
    const unsubscribers = [
      database.subscribeToChanges(reconcileWorkouts),
      subscribeToForeground(appLifecycle, reconcileWorkouts),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [database, healthStore, appLifecycle, mutex, today, isGranted]);

  return null;
}
