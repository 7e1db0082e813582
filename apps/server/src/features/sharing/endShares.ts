import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { calendarAccess, horseAccess } from './accessSchema';

type GrantTable = typeof horseAccess | typeof calendarAccess;

/** Ends the invitations and grants that `buildCondition` selects. */
export async function endShares(
  transaction: Database,
  buildCondition: (table: GrantTable) => SQL | undefined,
  now: string,
): Promise<void> {
  await transaction
    .delete(horseAccess)
    .where(and(buildCondition(horseAccess), isNull(horseAccess.grantedAt)));
  await transaction
    .update(horseAccess)
    .set({ endedAt: now })
    .where(and(buildCondition(horseAccess), isNull(horseAccess.endedAt)));
  await transaction.delete(calendarAccess).where(buildCondition(calendarAccess));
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
