import { eq } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from '../sessions/sessionSchema';

export async function countOwnSessions({ orm, accountId }: ClientDatabase): Promise<number> {
  return orm.$count(sessions, eq(sessions.userId, accountId));
}
