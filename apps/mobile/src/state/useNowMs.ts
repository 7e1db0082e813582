import { MS_PER_MINUTE } from '@ride/core/time/durations';
import { useEffect, useState } from 'react';
import { useDependencies } from '../platform/AppDependencies';

/** The time, updated once a minute and when the app returns to the foreground. */
export function useNowMs(): number {
  const { clock, appLifecycle } = useDependencies();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  useEffect(() => {
    const updateTime = () => setNowMs(clock.getNowMs());
    const interval = setInterval(updateTime, MS_PER_MINUTE);
    const unsubscribe = appLifecycle.subscribe(updateTime);
    // The app may have returned to the foreground between the first render and this subscription.
    updateTime();
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, appLifecycle]);
  return nowMs;
}
