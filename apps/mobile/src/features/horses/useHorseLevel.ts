import { getHorseLevel } from '@ride/client/stats/statsQueries';
import { useDatabaseQuery } from '../../state/queries';

export function useHorseLevel(horseId: string) {
  return useDatabaseQuery(['horseLevel', horseId], (database) => getHorseLevel(database, horseId));
}
