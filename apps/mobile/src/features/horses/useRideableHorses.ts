import { listRideableHorses } from '@ride/client/horses/horseQueries';
import { useDatabaseQuery } from '../../state/queries';

/** The horses for pickers and filter chips. `isLocked` marks an own horse that is read-only on the free tier. */
export function useRideableHorses() {
  return useDatabaseQuery(['rideableHorses'], async (database) =>
    (await listRideableHorses(database)).map((horse) => ({ ...horse, isLocked: false })),
  );
}
