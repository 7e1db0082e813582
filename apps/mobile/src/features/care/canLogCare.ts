import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { canRideHorse } from '@ride/client/horses/horseQueries';

export function canLogCare(horse: LockableHorse): boolean {
  return canRideHorse(horse) && !horse.isLocked && !horse.isArchived;
}
