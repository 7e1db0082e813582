import { LOCATION_SHARE_LIFETIME_MS, type LocationShareUpdate } from '@ride/core/api/locationShareRoutes';
import { getNowInstant, toInstant } from '@ride/core/time/Clock';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import { createNotFoundError } from '../../http/errors';
import type { ServerDependencies } from '../../ServerDependencies';
import { users } from '../accounts/accountSchema';
import { locationShares } from './locationShareSchema';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

export async function putLocationShare(
  { database, clock }: Dependencies,
  { userId, shareId }: { userId: string; shareId: string },
  update: LocationShareUpdate,
): Promise<void> {
  const changes = {
    status: update.status,
    snapshot: update.status === 'live' ? update.snapshot : null,
    receivedAt: getNowInstant(clock),
  };
  const expiresAt = toInstant(clock.getNowMs() + LOCATION_SHARE_LIFETIME_MS);
  const isOwnShare = eq(locationShares.userId, userId);
  const writtenRows = await database
    .insert(locationShares)
    .values({ id: shareId, userId, expiresAt, ...changes })
    .onConflictDoUpdate({
      target: locationShares.id,
      set: changes,
      setWhere: and(isOwnShare, inArray(locationShares.status, ['live', 'resumable'])),
    })
    .returning({ id: locationShares.id });
  if (writtenRows.length > 0) return;
  const ownCount = await database.$count(locationShares, and(isOwnShare, eq(locationShares.id, shareId)));
  if (ownCount === 0) throw createNotFoundError('the location share');
}

/** Null for an unknown or expired share. */
export async function findLocationShare({ database, clock }: Dependencies, shareId: string) {
  const { status, snapshot, receivedAt } = locationShares;
  const [share] = await database
    .select({ status, snapshot, receivedAt, displayName: users.displayName })
    .from(locationShares)
    .innerJoin(users, eq(users.id, locationShares.userId))
    .where(and(eq(locationShares.id, shareId), gt(locationShares.expiresAt, getNowInstant(clock))));
  return share ?? null;
}

export async function deleteExpiredLocationShares({ database, clock }: Dependencies): Promise<void> {
  await database.delete(locationShares).where(lte(locationShares.expiresAt, getNowInstant(clock)));
}
