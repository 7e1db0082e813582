import { backfillMotion } from '@ride/client/recording/backfillMotion';
import { deleteExpiredPendingData } from '@ride/client/recording/pendingData';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useNowMs } from '../../state/useNowMs';
import { usePendingData } from './ProcessingNotice';

/** Runs once a minute while a session waits for late data. After a failure the session keeps waiting. */
export function useLateDataProcessing(): void {
  const { clock, sensorRecorder } = useDependencies();
  const { database } = useAccountServices();
  const pendingData = usePendingData();
  const nowMs = useNowMs();
  const { mutate: processPendingData } = useMutation({
    scope: { id: 'lateData' },
    async mutationFn() {
      await deleteExpiredPendingData(database, clock.getNowMs());
      await backfillMotion(database, sensorRecorder, clock.getNowMs());
    },
  });
  useEffect(() => {
    if (pendingData?.length) processPendingData();
  }, [pendingData, nowMs, processPendingData]);
}
