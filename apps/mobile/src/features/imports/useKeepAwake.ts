import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';

/** iOS suspends the app when the phone locks itself, which would abort a long transfer. */
export function useKeepAwake(isTransferring: boolean): void {
  const { sensorRecorder } = useDependencies();
  useEffect(() => {
    if (!isTransferring) return undefined;
    sensorRecorder.setKeepAwake(true);
    return () => sensorRecorder.setKeepAwake(false);
  }, [sensorRecorder, isTransferring]);
}
