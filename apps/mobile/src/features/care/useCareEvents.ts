import { listCareEvents } from '@ride/client/care/careQueries';
import { useDatabaseQuery } from '../../state/queries';

/** The horse's whole care log, newest first. */
export function useCareEvents(horseId: string) {
  return useDatabaseQuery(['careEvents', horseId], (database) => listCareEvents(database, horseId));
}
