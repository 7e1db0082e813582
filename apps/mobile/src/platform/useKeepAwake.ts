import { useEffect } from 'react';
import { useDependencies } from './AppDependencies';

/** The app has one idle timer, so it stays off until the last request has ended. */
let requestCount = 0;

/** Keeps the screen on while `isNeeded`. */
export function useKeepAwake(isNeeded: boolean): void {
  const { sensorRecorder } = useDependencies();
  useEffect(() => {
    if (!isNeeded) return undefined;
    requestCount += 1;
    sensorRecorder.setKeepAwake(true);
    return () => {
      requestCount -= 1;
      sensorRecorder.setKeepAwake(requestCount > 0);
    };
  }, [sensorRecorder, isNeeded]);
}
