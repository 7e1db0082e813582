import { listLockableHorses, type LockableHorse } from '@ride/client/horses/activeHorse';
import { keepPreviousData } from '@tanstack/react-query';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';

/** The horses that match `predicate`, with their free-tier locks. `key` identifies the predicate in the query cache. */
export function useFilteredHorses(key: string, predicate: (horse: LockableHorse) => boolean) {
  const { hasPremium, preferences } = useRider();
  const limit = { hasPremium, activeHorseId: preferences.activeHorseId };
  return useDatabaseQuery(
    [key, limit],
    async (database) => (await listLockableHorses(database, limit)).filter(predicate),
    { placeholderData: keepPreviousData },
  );
}
