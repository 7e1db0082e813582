import { SESSION_PROJECTIONS } from '@ride/core/sessions/session';
import { inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { selectPlanSessionIds } from '../plans/planVisibility';
import { selectAccessibleHorseIds } from '../sharing/accessQueries';
import type { SyncSource } from '../sync/SyncSource';
import { projectSession } from './projectSession';
import { sessions } from './sessionSchema';

export const sessionSyncSource: SyncSource = {
  kind: 'session',
  selectVisibleRows(userId) {
    const isInVisibleHistory = sql`(is_in_horse_history and horse_id = any(array${selectAccessibleHorseIds(userId)}))`;
    // Unlike <>, two ranges let the horse index skip the user's own sessions.
    const isOtherRider = sql`(user_id < ${userId} or user_id > ${userId})`;
    return sql`
      select id, version, 'full' from ${sessions} where user_id = ${userId}
      union all
      select id, version, case when is_private then 'totals_only' else 'shared' end from ${sessions}
      where ${isOtherRider} and ${isInVisibleHistory}
      union all
      select id, version, 'plan_result' from ${sessions}
      where id in ${selectPlanSessionIds(userId)} and ${isOtherRider} and not ${isInVisibleHistory}`;
  },
  async loadRows(transaction, ids, projection) {
    const rows = await transaction.select().from(sessions).where(inArray(sessions.id, ids));
    const sessionProjection = z.enum(SESSION_PROJECTIONS).parse(projection);
    return rows.map((row) => projectSession(row, sessionProjection));
  },
};
