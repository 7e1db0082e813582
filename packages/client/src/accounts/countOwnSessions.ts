import { and, eq, lt } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from '../sessions/sessionSchema';

/** With `beforeDate`, only the sessions that started before that local date. */
export async function countOwnSessions(
  { orm, accountId }: ClientDatabase,
  beforeDate?: string,
): Promise<number> {
  const isInRange = beforeDate === undefined ? undefined : lt(sessions.localStartDate, beforeDate);
  return orm.$count(sessions, and(eq(sessions.userId, accountId), isInRange));
}
