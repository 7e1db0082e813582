import { sql, type SQL } from 'drizzle-orm';
import { selectBlockedUserIds } from '../friends/selectBlockedUserIds';
import { horses } from '../horses/horseSchema';
import { sessions } from '../sessions/sessionSchema';
import {
  isActiveHorseGrant,
  selectAccessibleHorseIds,
  selectTrainedRiderIds,
} from '../sharing/accessQueries';
import { horseAccess } from '../sharing/accessSchema';
import { plans } from './planSchema';

/**
 * A plan is one of its horse's plans only while the plan's owner owns or co-rides that horse. Otherwise
 * its horseId gives nobody access: neither to the plan, nor through it to the horse or a session.
 */
const OWNER_RIDES_HORSE = sql`(
  exists (select from ${horses} where ${horses.id} = ${plans.horseId} and ${horses.ownerId} = ${plans.ownerId})
  or exists (select from ${horseAccess}
    where ${horseAccess.horseId} = ${plans.horseId} and ${horseAccess.granteeId} = ${plans.ownerId}
      and ${horseAccess.role} = 'co_rider' and ${isActiveHorseGrant}))`;

/** A condition on `plans`. The array forms let PostgreSQL combine the owner and horse indexes. */
export function buildPlanVisibilityCondition(userId: string): SQL {
  return sql`(${plans.ownerId} = ${userId}
    or ${plans.ownerId} = any(array${selectTrainedRiderIds(userId)})
    or (${plans.horseId} = any(array${selectAccessibleHorseIds(userId)}) and ${OWNER_RIDES_HORSE}
      and ${plans.ownerId} not in ${selectBlockedUserIds(userId)}))`;
}

/**
 * A parenthesized subquery for `(session_id)`: the sessions that completed a plan visible to the user.
 * A session counts when the plan's owner recorded it, or when it is in the history of the plan's horse.
 */
export function selectPlanSessionIds(userId: string): SQL {
  return sql`(select ${sessions.id} from ${plans} join ${sessions} on ${sessions.planId} = ${plans.id}
    where ${buildPlanVisibilityCondition(userId)} and (${sessions.userId} = ${plans.ownerId}
      or (${sessions.horseId} = ${plans.horseId} and ${sessions.isInHorseHistory} and ${OWNER_RIDES_HORSE})))`;
}

/** A parenthesized subquery: the horses named in the plans of the calendars that the user trains. */
export function selectPlanHorseIds(userId: string): SQL {
  return sql`(select ${plans.horseId} from ${plans}
    where ${plans.ownerId} = any(array${selectTrainedRiderIds(userId)}) and ${OWNER_RIDES_HORSE})`;
}
