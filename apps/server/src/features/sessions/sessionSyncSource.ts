import { SESSION_PROJECTIONS } from '@ride/core/sessions/session';
import { inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { selectBlockedUserIds } from '../friends/selectBlockedUserIds';
import { selectPlanSessionIds } from '../plans/planVisibility';
import { selectAccessibleHorseIds } from '../sharing/accessQueries';
import type { SyncSource } from '../sync/SyncSource';
import { projectSession } from './projectSession';
import { sessions } from './sessionSchema';

/** Follows the projection's name when the viewer may also see the session's plan. */
const PLAN_SUFFIX = '+plan';

export const sessionSyncSource: SyncSource = {
  kind: 'session',
  selectVisibleRows(userId) {
    const isInVisibleHistory = sql`(is_in_horse_history and horse_id = any(array${selectAccessibleHorseIds(userId)}))`;
    // Unlike <>, two ranges let the horse index skip the user's own sessions.
    const isOtherRider = sql`(user_id < ${userId} or user_id > ${userId})`;
    // A blocked rider's totals still count toward the level and load of a horse that both ride.
    const isBlocked = sql`user_id in ${selectBlockedUserIds(userId)}`;
    const canSeePlan = sql`(id in ${selectPlanSessionIds(userId)} and not ${isBlocked})`;
    return sql`
      select id, version, 'full' from ${sessions} where user_id = ${userId}
      union all
      select id, version, case when is_private or ${isBlocked} then 'totals_only' else 'shared' end
        || case when ${canSeePlan} then ${PLAN_SUFFIX} else '' end
      from ${sessions} where ${isOtherRider} and ${isInVisibleHistory}
      union all
      select id, version, 'plan_result' || ${PLAN_SUFFIX} from ${sessions}
      where ${canSeePlan} and ${isOtherRider} and not ${isInVisibleHistory}`;
  },
  async loadRows(transaction, ids, projection) {
    const rows = await transaction.select().from(sessions).where(inArray(sessions.id, ids));
    const sessionProjection = z.enum(SESSION_PROJECTIONS).parse(projection.replace(PLAN_SUFFIX, ''));
    return rows.map((row) => projectSession(row, sessionProjection, projection.endsWith(PLAN_SUFFIX)));
  },
};
