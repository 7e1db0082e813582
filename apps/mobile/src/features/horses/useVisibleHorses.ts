import { canViewHorse } from '@ride/client/horses/horseQueries';
import { useFilteredHorses } from './useFilteredHorses';

/** Every horse whose profile the rider may open, archived and trained ones included. */
export function useVisibleHorses() {
  return useFilteredHorses('visibleHorses', canViewHorse);
}
