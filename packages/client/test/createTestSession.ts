import type { SessionFields } from '@ride/core/sessions/session';
import { buildSessionFields } from '@ride/core/test/factories';
import { v4 as createUuid } from 'uuid';
import type { ClientDatabase } from '../src/database/ClientDatabase';
import { createSession } from '../src/sessions/sessionWrites';

/** Saves a session without a track, and returns it. */
export async function createTestSession(database: ClientDatabase, overrides: Partial<SessionFields> = {}) {
  const session = { ...buildSessionFields(overrides), id: createUuid() };
  await createSession(database, session, []);
  return session;
}
