import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { calendarAccess, horseAccess } from './accessSchema';

type GrantTable = typeof horseAccess | typeof calendarAccess;

/** Ends the invitations and grants that `buildCondition` selects, and returns their count. */
export async function endShares(
  transaction: Database,
  buildCondition: (table: GrantTable) => SQL | undefined,
  now: string,
): Promise<number> {
  const invitations = await transaction
    .delete(horseAccess)
    .where(and(buildCondition(horseAccess), isNull(horseAccess.grantedAt)))
    .returning();
  const horseGrants = await transaction
    .update(horseAccess)
    .set({ endedAt: now })
    .where(and(buildCondition(horseAccess), isNull(horseAccess.endedAt)))
    .returning();
  const calendarGrants = await transaction
    .delete(calendarAccess)
    .where(buildCondition(calendarAccess))
    .returning();
  return invitations.length + horseGrants.length + calendarGrants.length;
}

/** Ends every share between two riders, in both directions. */
export async function endSharesBetween(
  transaction: Database,
  firstUserId: string,
  secondUserId: string,
  now: string,
): Promise<void> {
  await endShares(
    transaction,
    ({ ownerId, granteeId }) =>
      or(
        and(eq(ownerId, firstUserId), eq(granteeId, secondUserId)),
        and(eq(ownerId, secondUserId), eq(granteeId, firstUserId)),
      ),
    now,
  );
}
