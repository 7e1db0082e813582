import {
  acceptFriendshipRoute,
  blockRiderRoute,
  endFriendshipRoute,
  listRelationshipsRoute,
  reportRiderRoute,
  requestFriendshipRoute,
  searchRidersRoute,
  unblockRiderRoute,
} from '@ride/core/friends/friendRoutes';
import { getNowInstant } from '@ride/core/time/Clock';
import { MS_PER_DAY } from '@ride/core/time/durations';
import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';
import { consumeAttempt } from '../accounts/rateLimits';
import { listRelationships, searchRiders } from './friendQueries';
import {
  acceptFriendship,
  blockRider,
  endFriendship,
  requestFriendship,
  unblockRider,
} from './friendshipService';
import { createReport } from './reportService';

const REPORT_RATE_LIMIT = { name: 'reports', maxAttemptCount: 20, windowMs: MS_PER_DAY };

export function registerFriendRoutes(app: App, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;
  app.route({
    ...searchRidersRoute,
    handler: async ({ userId, query }) => ({
      riders: await searchRiders(database, userId, query.handlePrefix),
    }),
  });
  app.route({ ...listRelationshipsRoute, handler: ({ userId }) => listRelationships(database, userId) });
  app.route({
    ...requestFriendshipRoute,
    async handler({ userId, params }) {
      await requestFriendship(database, userId, params.riderId);
      return {};
    },
  });
  app.route({
    ...acceptFriendshipRoute,
    async handler({ userId, params }) {
      await acceptFriendship(database, userId, params.riderId);
      return {};
    },
  });
  app.route({
    ...endFriendshipRoute,
    async handler({ userId, params }) {
      await endFriendship(database, userId, params.riderId, getNowInstant(clock));
      return {};
    },
  });
  app.route({
    ...blockRiderRoute,
    async handler({ userId, params }) {
      await blockRider(database, userId, params.riderId, getNowInstant(clock));
      return {};
    },
  });
  app.route({
    ...unblockRiderRoute,
    async handler({ userId, params }) {
      await unblockRider(database, userId, params.riderId);
      return {};
    },
  });
  app.route({
    ...reportRiderRoute,
    async handler({ userId, body }) {
      await consumeAttempt(dependencies, REPORT_RATE_LIMIT, userId);
      await createReport(database, { ...body, reporterId: userId, createdAt: getNowInstant(clock) });
      return {};
    },
  });
}
