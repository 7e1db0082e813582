import { ACCESS_ROLES, type AccessRole } from '@ride/core/access/access';
import { and, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { horses } from '../horses/horseSchema';
import { calendarAccess, horseAccess } from './accessSchema';

export const isActiveHorseGrant = and(isNotNull(horseAccess.grantedAt), isNull(horseAccess.endedAt));

/** A parenthesized subquery: the horses shared with the user in one of `roles`. */
export function selectSharedHorseIds(userId: string, roles: readonly AccessRole[] = ACCESS_ROLES): SQL {
  return sql`(select ${horseAccess.horseId} from ${horseAccess}
    where ${and(eq(horseAccess.granteeId, userId), inArray(horseAccess.role, roles), isActiveHorseGrant)})`;
}

/** A parenthesized subquery: the user's own horses and those shared with them in one of `roles`. */
export function selectAccessibleHorseIds(userId: string, roles: readonly AccessRole[] = ACCESS_ROLES): SQL {
  return sql`(select ${horses.id} from ${horses} where ${horses.ownerId} = ${userId}
    union ${selectSharedHorseIds(userId, roles)})`;
}

/** A parenthesized subquery: the riders whose calendar the user trains. */
export function selectTrainedRiderIds(userId: string): SQL {
  return sql`(select ${calendarAccess.ownerId} from ${calendarAccess}
    where ${calendarAccess.granteeId} = ${userId} and ${calendarAccess.grantedAt} is not null)`;
}

/** True for the horse's owner, and for a user who holds one of `roles`. */
export async function hasHorseAccess(
  database: Database,
  userId: string,
  horseId: string,
  roles: readonly AccessRole[] = ACCESS_ROLES,
): Promise<boolean> {
  const { rows } = await database.execute(
    sql`select 1 where ${horseId}::uuid in ${selectAccessibleHorseIds(userId, roles)}`,
  );
  return rows.length > 0;
}
