import { horseSchema } from '@ride/core/horses/horse';
import { inArray, sql } from 'drizzle-orm';
import { selectPlanHorseIds } from '../plans/planVisibility';
import { sessions } from '../sessions/sessionSchema';
import { selectAccessibleHorseIds } from '../sharing/accessQueries';
import { horseAccess } from '../sharing/accessSchema';
import type { SyncSource } from '../sync/SyncSource';
import { horses } from './horseSchema';

const NAME_ONLY_FIELDS = {
  breed: null,
  birthYear: null,
  photoId: null,
  isPhotoStored: false,
  isArchived: false,
};

/** The name alone reaches an invited rider, a former co-rider with rides on the horse, and a calendar's trainer. */
export const horseSyncSource: SyncSource = {
  kind: 'horse',
  selectVisibleRows: (userId) => sql`
    select id, version, case when id in ${selectAccessibleHorseIds(userId)} then 'full' else 'name_only' end
    from ${horses}
    where id in (
      select id from ${horses} where owner_id = ${userId}
      union select horse_id from ${horseAccess} as grants
        where grantee_id = ${userId} and (ended_at is null or exists (
          select from ${sessions} where user_id = ${userId} and horse_id = grants.horse_id and is_in_horse_history))
      union ${selectPlanHorseIds(userId)})`,
  async loadRows(transaction, ids, projection) {
    const rows = await transaction.select().from(horses).where(inArray(horses.id, ids));
    return rows.map((row) =>
      horseSchema.parse({ ...row, ...(projection === 'name_only' && NAME_ONLY_FIELDS), projection }),
    );
  },
};
