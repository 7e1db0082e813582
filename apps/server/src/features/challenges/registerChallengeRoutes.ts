import { countParticipantsRoute, listStandingsRoute } from '@ride/core/challenges/challengeRoutes';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import type { App } from '../../http/App';
import { createNotFoundError } from '../../http/errors';
import type { ServerDependencies } from '../../ServerDependencies';
import { challengeEntries, challenges } from './challengeSchema';
import { listStandings } from './listStandings';
import { registerEventPageRoutes } from './registerEventPageRoutes';

async function countOtherRiders(database: Database, userId: string, challengeId: string): Promise<number> {
  if (!(await database.$count(challenges, and(eq(challenges.id, challengeId), isNull(challenges.creatorId)))))
    throw createNotFoundError(`challenge ${challengeId}`);
  return database.$count(
    challengeEntries,
    and(eq(challengeEntries.challengeId, challengeId), ne(challengeEntries.userId, userId)),
  );
}

export function registerChallengeRoutes(app: App, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerEventPageRoutes(app, dependencies);
  app.route({
    ...listStandingsRoute,
    handler: async ({ userId }) => ({ standings: await listStandings(database, userId) }),
  });
  app.route({
    ...countParticipantsRoute,
    handler: async ({ userId, params }) => ({
      otherRiderCount: await countOtherRiders(database, userId, params.challengeId),
    }),
  });
}
