import { listScheduledCare, type ScheduledCare } from '@ride/client/care/careQueries';
import { getCareStatus } from '@ride/core/care/careDueDates';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';

export function useScheduledCare() {
  return useDatabaseQuery(['scheduledCare'], listScheduledCare);
}

/** The due and overdue items, soonest first. Empty while loading. */
export function useDueCare(): ScheduledCare[] {
  const { today } = useRider();
  return (useScheduledCare().data ?? []).filter((care) => getCareStatus(care, today) !== 'upcoming');
}
