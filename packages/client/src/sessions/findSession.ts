import type { Session } from '@ride/core/sessions/session';
import { eq } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from './sessionSchema';

export async function findSession({ orm }: ClientDatabase, sessionId: string): Promise<Session | null> {
  const [session] = await orm.select().from(sessions).where(eq(sessions.id, sessionId));
  return session ?? null;
}
