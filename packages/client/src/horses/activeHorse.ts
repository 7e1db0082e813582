import { and, desc, eq, inArray } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from '../sessions/sessionSchema';
import { listHorses, type HorseWithRoles } from './horseQueries';

/** The rider's entitlement and choice, which decide the free tier's one active horse. */
export interface HorseLimit {
  hasPremium: boolean;
  activeHorseId: string | null;
}

export interface LockableHorse extends HorseWithRoles {
  /** An own horse that is read-only on the free tier. */
  isLocked: boolean;
}

/** Shared and archived horses do not count toward the free tier's limit. */
export function isCountedTowardLimit(horse: HorseWithRoles): boolean {
  return horse.roles.includes('owner') && !horse.isArchived;
}

/**
 * The horse that the rider last rode, else the first of `horseIds`.
 * A co-rider's rides do not count, or they would lock the horse that the owner rides.
 */
async function findDefaultActiveHorseId(
  { orm, accountId }: ClientDatabase,
  horseIds: string[],
): Promise<string | undefined> {
  if (horseIds.length <= 1) return horseIds[0];
  const [lastRide] = await orm
    .select({ horseId: sessions.horseId })
    .from(sessions)
    .where(and(eq(sessions.userId, accountId), inArray(sessions.horseId, horseIds)))
    .orderBy(desc(sessions.localStartDate), desc(sessions.startedAt))
    .limit(1);
  return lastRide?.horseId ?? horseIds[0];
}

/** Every horse of listHorses. Without a valid choice, the last ridden one stays active. */
export async function listLockableHorses(
  database: ClientDatabase,
  { hasPremium, activeHorseId }: HorseLimit,
): Promise<LockableHorse[]> {
  const horses = await listHorses(database);
  const limitedIds = hasPremium ? [] : horses.filter(isCountedTowardLimit).map(({ id }) => id);
  const unlockedId =
    limitedIds.find((id) => id === activeHorseId) ?? (await findDefaultActiveHorseId(database, limitedIds));
  return horses.map((horse) => ({
    ...horse,
    isLocked: limitedIds.includes(horse.id) && horse.id !== unlockedId,
  }));
}

/** False when adding or restoring a horse needs Premium. */
export function canActivateHorse(horses: HorseWithRoles[], hasPremium: boolean): boolean {
  return hasPremium || !horses.some(isCountedTowardLimit);
}

/** True while the active horse is a default that the rider has not confirmed. */
export function isActiveHorseChoicePending(horses: LockableHorse[], activeHorseId: string | null): boolean {
  const isChoiceValid = horses.some((horse) => horse.id === activeHorseId && isCountedTowardLimit(horse));
  return !isChoiceValid && horses.some((horse) => horse.isLocked);
}
