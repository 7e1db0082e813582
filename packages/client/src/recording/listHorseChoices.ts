import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { listLockableHorses, type HorseLimit, type LockableHorse } from '../horses/activeHorse';
import { canRideHorse } from '../horses/horseQueries';
import { sessions } from '../sessions/sessionSchema';
import { buildScopeCondition } from '../sessions/sessionScope';

export interface HorseChoice extends LockableHorse {
  /** The date of the horse's latest ride, by any rider. */
  lastRideDate: string | null;
}

async function findLatestSession({ orm }: ClientDatabase, condition: SQL | undefined) {
  const [session] = await orm
    .select({ startedAt: sessions.startedAt, localStartDate: sessions.localStartDate })
    .from(sessions)
    .where(condition)
    .orderBy(desc(sessions.localStartDate), desc(sessions.startedAt))
    .limit(1);
  return session;
}

/** `lastUsedMs` is when this rider last rode the horse or added it, and 0 for a shared horse that they never rode. */
async function buildChoice(database: ClientDatabase, horse: LockableHorse) {
  const isOfHorse = buildScopeCondition({ type: 'horse', horseId: horse.id }, database.accountId);
  const lastRide = await findLatestSession(database, isOfHorse);
  const lastOwnRide = await findLatestSession(
    database,
    and(isOfHorse, eq(sessions.userId, database.accountId)),
  );
  const lastUsedAt = lastOwnRide?.startedAt ?? (horse.roles.includes('owner') ? horse.createdAt : null);
  return {
    ...horse,
    lastRideDate: lastRide?.localStartDate ?? null,
    lastUsedMs: lastUsedAt === null ? 0 : Date.parse(lastUsedAt),
  };
}

/** The rideable horses: `offeredHorseId` first, then those that the rider used last, and locked ones last. */
export async function listHorseChoices(
  database: ClientDatabase,
  limit: HorseLimit,
  offeredHorseId: string | null,
): Promise<HorseChoice[]> {
  const horses = await listLockableHorses(database, limit);
  const rideableHorses = horses.filter((horse) => canRideHorse(horse) && !horse.isArchived);
  const choices = await Promise.all(rideableHorses.map((horse) => buildChoice(database, horse)));
  return choices.sort(
    (first, second) =>
      Number(first.isLocked) - Number(second.isLocked) ||
      Number(second.id === offeredHorseId) - Number(first.id === offeredHorseId) ||
      second.lastUsedMs - first.lastUsedMs,
  );
}
