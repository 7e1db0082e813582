import { calendarAccessSchema, horseAccessSchema, riderSchema } from '@ride/core/access/access';
import { inArray, sql } from 'drizzle-orm';
import { users } from '../accounts/accountSchema';
import { selectBlockedUserIds } from '../friends/selectBlockedUserIds';
import { sessions } from '../sessions/sessionSchema';
import type { SyncSource } from '../sync/SyncSource';
import { isActiveHorseGrant, selectAccessibleHorseIds, selectTrainedRiderIds } from './accessQueries';
import { calendarAccess, horseAccess } from './accessSchema';

const horseAccessSyncSource: SyncSource = {
  kind: 'horseAccess',
  selectVisibleRows: (userId) => sql`
    select id, version, 'full' from ${horseAccess}
    where ended_at is null and (owner_id = ${userId} or grantee_id = ${userId})`,
  async loadRows(transaction, ids) {
    return horseAccessSchema
      .array()
      .parse(await transaction.select().from(horseAccess).where(inArray(horseAccess.id, ids)));
  },
};

const calendarAccessSyncSource: SyncSource = {
  kind: 'calendarAccess',
  selectVisibleRows: (userId) => sql`
    select id, version, 'full' from ${calendarAccess} where owner_id = ${userId} or grantee_id = ${userId}`,
  async loadRows(transaction, ids) {
    return calendarAccessSchema
      .array()
      .parse(await transaction.select().from(calendarAccess).where(inArray(calendarAccess.id, ids)));
  },
};

/** The user, both sides of their grants and invitations, and everyone who rides or has ridden a visible horse. */
const riderSyncSource: SyncSource = {
  kind: 'rider',
  selectVisibleRows: (userId) => sql`
    select id, version, case when id in (
      select owner_id from ${horseAccess} where grantee_id = ${userId} and role = 'trainer' and ${isActiveHorseGrant}
      union ${selectTrainedRiderIds(userId)}) then 'with_entitlement' else 'profile' end
    from ${users}
    where handle is not null and id not in ${selectBlockedUserIds(userId)} and id in (
      select ${userId}::uuid
      union select unnest(array[owner_id, grantee_id]) from ${calendarAccess}
        where owner_id = ${userId} or grantee_id = ${userId}
      union select unnest(array[owner_id, grantee_id]) from ${horseAccess}
        where ended_at is null and (owner_id = ${userId} or grantee_id = ${userId})
      union select grantee_id from ${horseAccess} as grants
        where horse_id in ${selectAccessibleHorseIds(userId)} and granted_at is not null
          and (ended_at is null or exists (
            select from ${sessions}
            where user_id = grants.grantee_id and horse_id = grants.horse_id and is_in_horse_history)))`,
  async loadRows(transaction, ids, projection) {
    const rows = await transaction.select().from(users).where(inArray(users.id, ids));
    return rows.map(({ trialEndsAt, premiumUntil, ...user }) => {
      const premiumEndsAt = premiumUntil !== null && premiumUntil > trialEndsAt ? premiumUntil : trialEndsAt;
      return riderSchema.parse({
        ...user,
        premiumEndsAt: projection === 'with_entitlement' ? premiumEndsAt : null,
      });
    });
  },
};

export const accessSyncSources = [horseAccessSyncSource, calendarAccessSyncSource, riderSyncSource];
