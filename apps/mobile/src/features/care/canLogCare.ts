import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { isRideableNow } from '@ride/client/horses/horseQueries';

export function canLogCare(horse: LockableHorse): boolean {
  return isRideableNow(horse) && !horse.isLocked;
}
