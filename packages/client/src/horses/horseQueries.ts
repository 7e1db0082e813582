import type { AccessRole } from '@ride/core/access/access';
import type { Horse } from '@ride/core/horses/horse';
import { and, eq, isNotNull } from 'drizzle-orm';
import { horseAccess } from '../access/accessSchema';
import type { ClientDatabase } from '../database/ClientDatabase';
import { horses } from './horseSchema';

export type HorseRole = 'owner' | AccessRole;

export interface HorseWithRoles extends Horse {
  /** The signed-in rider's roles. Empty for a horse that they know only by name. */
  roles: HorseRole[];
}

/** Every horse that the rider knows of, oldest first: archived, trained and name-only horses too. */
export async function listHorses({ orm, accountId }: ClientDatabase): Promise<HorseWithRoles[]> {
  const rows = await orm.select().from(horses).orderBy(horses.createdAt, horses.name);
  const grants = await orm
    .select()
    .from(horseAccess)
    .where(and(eq(horseAccess.granteeId, accountId), isNotNull(horseAccess.grantedAt)));
  return rows.map((horse) => ({
    ...horse,
    roles:
      horse.ownerId === accountId
        ? ['owner']
        : grants.filter((grant) => grant.horseId === horse.id).map((grant) => grant.role),
  }));
}

export async function findHorse(database: ClientDatabase, horseId: string): Promise<HorseWithRoles | null> {
  return (await listHorses(database)).find((horse) => horse.id === horseId) ?? null;
}

export function canRideHorse({ roles }: HorseWithRoles): boolean {
  return roles.includes('owner') || roles.includes('co_rider');
}

/** True for the horses in pickers and filter chips. */
export function isRideableNow(horse: HorseWithRoles): boolean {
  return canRideHorse(horse) && !horse.isArchived;
}

export async function listRideableHorses(database: ClientDatabase): Promise<HorseWithRoles[]> {
  return (await listHorses(database)).filter(isRideableNow);
}

/** False for a horse that the rider knows only by name. */
export function canViewHorse({ roles }: HorseWithRoles): boolean {
  return roles.length > 0;
}
