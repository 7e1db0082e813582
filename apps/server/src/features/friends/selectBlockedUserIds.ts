import { sql, type SQL } from 'drizzle-orm';
import { blocks } from './friendSchema';

/** A parenthesized subquery: the users whom this user has blocked, and those who have blocked this user. */
export function selectBlockedUserIds(userId: string): SQL {
  return sql`(select blocked_id from ${blocks} where blocker_id = ${userId}
    union all select blocker_id from ${blocks} where blocked_id = ${userId})`;
}
