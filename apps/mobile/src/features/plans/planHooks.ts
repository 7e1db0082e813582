import { getPlanViewer } from '@ride/client/plans/getPlanViewer';
import { listCalendarPlans } from '@ride/client/plans/planQueries';
import { listTrainedRiders, listTrainedRidersWithPlans } from '@ride/client/plans/trainerQueries';
import type { DateRange } from '@ride/core/plans/planCalendar';
import { keepPreviousData } from '@tanstack/react-query';
import { useDatabaseQuery } from '../../state/queries';

export function usePlanViewer() {
  return useDatabaseQuery(['planViewer'], getPlanViewer);
}

export function useTrainedRiders() {
  return useDatabaseQuery(['trainedRiders'], listTrainedRiders);
}

/** The previous range stays on screen while the next one loads, so that paging does not flash a skeleton. */
export function useCalendarPlans(ownerId: string, range: DateRange) {
  return useDatabaseQuery(
    ['calendarPlans', ownerId, range],
    (database) => listCalendarPlans(database, ownerId, range),
    { placeholderData: keepPreviousData },
  );
}

export function useTrainedRidersWithPlans(range: DateRange) {
  return useDatabaseQuery(
    ['trainedRidersWithPlans', range],
    (database) => listTrainedRidersWithPlans(database, range),
    { placeholderData: keepPreviousData },
  );
}
