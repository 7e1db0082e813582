import { autorun } from 'mobx';
import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import type { RecordingStore } from './RecordingStore';

/** Applies to every screen, because a minimized recording can depend on it too. */
export function useKeepAwake(store: RecordingStore): void {
  const { sensorRecorder } = useDependencies();
  useEffect(() => {
    const dispose = autorun(() => sensorRecorder.setKeepAwake(store.shouldKeepAwake));
    return () => {
      dispose();
      sensorRecorder.setKeepAwake(false);
    };
  }, [store, sensorRecorder]);
}
