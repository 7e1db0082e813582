import type { AccessRole, Rider } from '@ride/core/access/access';
import type { Horse } from '@ride/core/horses/horse';
import { eq } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { horses } from '../horses/horseSchema';
import { writeMutation } from '../sync/writeMutation';
import { calendarAccess, horseAccess, riders } from './accessSchema';

/** A grant or an invitation, seen from the signed-in rider's side. */
export interface Share {
  id: string;
  /** `outgoing` when the signed-in rider owns what is shared. */
  direction: 'incoming' | 'outgoing';
  isAccepted: boolean;
  role: AccessRole;
  /** Null for the calendar. */
  horse: Horse | null;
  otherRider: Rider;
}

export async function listShares({ orm, accountId }: ClientDatabase): Promise<Share[]> {
  const ridersById = new Map((await orm.select().from(riders)).map((rider) => [rider.id, rider]));
  const horsesById = new Map((await orm.select().from(horses)).map((horse) => [horse.id, horse]));
  const grants = [
    ...(await orm.select().from(horseAccess)).map((grant) => ({
      ...grant,
      horse: horsesById.get(grant.horseId),
    })),
    ...(await orm.select().from(calendarAccess)).map((grant) => ({
      ...grant,
      horse: null,
      role: 'trainer' as const,
    })),
  ];
  return grants
    .flatMap(({ id, ownerId, granteeId, grantedAt, role, horse }): Share[] => {
      const direction = ownerId === accountId ? 'outgoing' : 'incoming';
      const otherRider = ridersById.get(direction === 'outgoing' ? granteeId : ownerId);
      // The rider or the horse can be in a bucket that a pull has not reached yet.
      return otherRider && horse !== undefined
        ? [{ id, direction, isAccepted: grantedAt !== null, role, horse, otherRider }]
        : [];
    })
    .sort((first, second) => first.otherRider.displayName.localeCompare(second.otherRider.displayName));
}

export function isIncomingInvitation({ direction, isAccepted }: Share): boolean {
  return direction === 'incoming' && !isAccepted;
}

export function endShare(database: ClientDatabase, shareId: string): Promise<void> {
  return writeMutation(database, { type: 'share.end', rowId: shareId }, async ({ orm }) => {
    await orm.delete(horseAccess).where(eq(horseAccess.id, shareId));
    await orm.delete(calendarAccess).where(eq(calendarAccess.id, shareId));
  });
}
