import { isRideableNow } from '@ride/client/horses/horseQueries';
import { useFilteredHorses } from './useFilteredHorses';

/** The horses for pickers and filter chips. `isLocked` marks an own horse that is read-only on the free tier. */
export function useRideableHorses() {
  return useFilteredHorses('rideableHorses', isRideableNow);
}
