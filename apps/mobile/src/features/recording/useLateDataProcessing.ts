import { processPendingData } from '@ride/client/recording/processPendingData';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useNowMs } from '../../state/useNowMs';
import { usePendingData } from './ProcessingNotice';

/** Runs once a minute while a session waits for late data. After a failure the session keeps waiting. */
export function useLateDataProcessing(): void {
  const { clock, sensorRecorder, permissions, appLifecycle } = useDependencies();
  const { database } = useAccountServices();
  const pendingData = usePendingData();
  const nowMs = useNowMs();
  const { mutate: startProcessing } = useMutation({
    scope: { id: 'lateData' },
    async mutationFn(isWaitingForMotion: boolean) {
      // A rider who only ever starts on the watch has not been asked at Start.
      if (isWaitingForMotion && appLifecycle.isInForeground()) await permissions.request('motion');
      await processPendingData(database, sensorRecorder, clock.getNowMs());
    },
  });
  useEffect(() => {
    if (pendingData?.length) startProcessing(pendingData.some(({ source }) => source === 'motion'));
  }, [pendingData, nowMs, startProcessing]);
}
