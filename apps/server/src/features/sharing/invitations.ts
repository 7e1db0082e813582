import type { AccessRole } from '@ride/core/access/access';
import { ApiError } from '@ride/core/api/ApiError';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { createNotFoundError } from '../../http/errors';
import { users } from '../accounts/accountSchema';
import { hasBlockBetween } from '../friends/friendQueries';
import { lockUserPair } from '../friends/userPairs';
import { horses } from '../horses/horseSchema';
import { calendarAccess, horseAccess } from './accessSchema';

interface Invitation {
  handle: string;
  horse: { horseId: string; role: AccessRole } | null;
}

/** Locks the pair, so that no block commits before the invitation. A blocked rider's handle reads as unknown. */
async function resolveGranteeId(transaction: Database, ownerId: string, handle: string): Promise<string> {
  const [grantee] = await transaction.select({ id: users.id }).from(users).where(eq(users.handle, handle));
  const notFoundError = new ApiError(404, 'rider_not_found', `no rider has handle "${handle}"`);
  if (!grantee) throw notFoundError;
  if (grantee.id === ownerId)
    throw new ApiError(400, 'own_handle', `handle "${handle}" is the inviting user's own`);
  await lockUserPair(transaction, [ownerId, grantee.id]);
  if (await hasBlockBetween(transaction, ownerId, grantee.id)) throw notFoundError;
  return grantee.id;
}

/** Returns the id of the new, unanswered share. */
export function inviteRider(
  database: Database,
  ownerId: string,
  { handle, horse }: Invitation,
): Promise<string> {
  return database.transaction(async (transaction) => {
    if (horse) {
      const ownHorses = await transaction
        .select({ id: horses.id })
        .from(horses)
        .where(and(eq(horses.id, horse.horseId), eq(horses.ownerId, ownerId)))
        .for('key share');
      if (ownHorses.length === 0) throw createNotFoundError(`horse ${horse.horseId}`);
    }
    const grant = { ownerId, granteeId: await resolveGranteeId(transaction, ownerId, handle) };
    const [share] = horse
      ? await transaction
          .insert(horseAccess)
          .values({ ...grant, ...horse })
          .onConflictDoNothing()
          .returning()
      : await transaction.insert(calendarAccess).values(grant).onConflictDoNothing().returning();
    if (!share)
      throw new ApiError(
        409,
        'already_shared',
        `handle "${handle}" already has this share or its invitation`,
      );
    return share.id;
  });
}

/** Accepting again changes nothing, so a retry after a lost response succeeds. */
export async function acceptInvitation(
  database: Database,
  granteeId: string,
  shareId: string,
  now: string,
): Promise<void> {
  const changes = { grantedAt: sql`coalesce(granted_at, ${now})` };
  const horseGrants = await database
    .update(horseAccess)
    .set(changes)
    .where(
      and(eq(horseAccess.id, shareId), eq(horseAccess.granteeId, granteeId), isNull(horseAccess.endedAt)),
    )
    .returning();
  const calendarGrants = await database
    .update(calendarAccess)
    .set(changes)
    .where(and(eq(calendarAccess.id, shareId), eq(calendarAccess.granteeId, granteeId)))
    .returning();
  if (horseGrants.length + calendarGrants.length === 0) throw createNotFoundError(`share ${shareId}`);
}
