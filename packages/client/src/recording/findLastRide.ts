import { desc } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from '../sessions/sessionSchema';
import { buildScopeCondition } from '../sessions/sessionScope';

/** The latest ride on the horse, by any rider. */
export async function findLastRide({ orm, accountId }: ClientDatabase, horseId: string) {
  const [ride] = await orm
    .select({ startedAt: sessions.startedAt, localStartDate: sessions.localStartDate })
    .from(sessions)
    .where(buildScopeCondition({ type: 'horse', horseId }, accountId))
    .orderBy(desc(sessions.localStartDate), desc(sessions.startedAt))
    .limit(1);
  return ride ?? null;
}
