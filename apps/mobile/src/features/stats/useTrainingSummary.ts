import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { getTrainingSummary } from '@ride/client/stats/statsQueries';
import { keepPreviousData } from '@tanstack/react-query';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';

export function useTrainingSummary(scope: SessionScope) {
  const { today } = useRider();
  return useDatabaseQuery(
    ['trainingSummary', scope, today],
    (database) => getTrainingSummary(database, scope, today),
    {
      placeholderData: keepPreviousData,
    },
  );
}
