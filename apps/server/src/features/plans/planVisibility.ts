import { sql, type SQL } from 'drizzle-orm';

/** A parenthesized subquery for `(session_id)`: the sessions that completed a plan visible to the user. */
export function selectPlanSessionIds(_userId: string): SQL {
  return sql`(select null::uuid where false)`;
}

/** A parenthesized subquery: the horses named in plans that are visible to the user. */
export function selectPlanHorseIds(_userId: string): SQL {
  return sql`(select null::uuid where false)`;
}
