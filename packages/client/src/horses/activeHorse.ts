import { desc } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from '../sessions/sessionSchema';
import { buildScopeCondition } from '../sessions/sessionScope';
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

async function getLastRideInstant({ orm, accountId }: ClientDatabase, horseId: string): Promise<string> {
  const [ride] = await orm
    .select({ startedAt: sessions.startedAt })
    .from(sessions)
    .where(buildScopeCondition({ type: 'horse', horseId }, accountId))
    .orderBy(desc(sessions.localStartDate), desc(sessions.startedAt))
    .limit(1);
  return ride?.startedAt ?? '';
}

/** The first of `horseIds` when none has been ridden. */
async function findLastRiddenHorseId(
  database: ClientDatabase,
  horseIds: string[],
): Promise<string | undefined> {
  let latest = { horseId: horseIds[0], startedAt: '' };
  for (const horseId of horseIds) {
    const startedAt = await getLastRideInstant(database, horseId);
    if (startedAt > latest.startedAt) latest = { horseId, startedAt };
  }
  return latest.horseId;
}

/** Every horse of listHorses. Without a valid choice, the last ridden one stays active. */
export async function listLockableHorses(
  database: ClientDatabase,
  { hasPremium, activeHorseId }: HorseLimit,
): Promise<LockableHorse[]> {
  const horses = await listHorses(database);
  const limitedIds = hasPremium ? [] : horses.filter(isCountedTowardLimit).map(({ id }) => id);
  const unlockedId =
    limitedIds.find((id) => id === activeHorseId) ?? (await findLastRiddenHorseId(database, limitedIds));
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
