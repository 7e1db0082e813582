import { listLockableHorses, type LockableHorse } from '@ride/client/horses/activeHorse';
import { canRideHorse } from '@ride/client/horses/horseQueries';
import { findLastRide } from '@ride/client/recording/findLastRide';
import { useDatabaseQuery } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';

export interface HorseChoice extends LockableHorse {
  lastRideDate: string | null;
}

/** The rideable horses: `offeredHorseId` first, then the most recently ridden or added, and locked ones last. */
export function useHorseChoices(offeredHorseId: string | null) {
  const { hasPremium, preferences } = useRider();
  const limit = { hasPremium, activeHorseId: preferences.activeHorseId };
  return useDatabaseQuery(
    ['horseChoices', limit, offeredHorseId],
    async (database): Promise<HorseChoice[]> => {
      const horses = (await listLockableHorses(database, limit)).filter(
        (horse) => canRideHorse(horse) && !horse.isArchived,
      );
      const choices = await Promise.all(
        horses.map(async (horse) => {
          const lastRide = await findLastRide(database, horse.id);
          const lastUsedMs = Date.parse(lastRide?.startedAt ?? horse.createdAt);
          return { ...horse, lastRideDate: lastRide?.localStartDate ?? null, lastUsedMs };
        }),
      );
      return choices.sort(
        (first, second) =>
          Number(first.isLocked) - Number(second.isLocked) ||
          Number(second.id === offeredHorseId) - Number(first.id === offeredHorseId) ||
          second.lastUsedMs - first.lastUsedMs,
      );
    },
  );
}
