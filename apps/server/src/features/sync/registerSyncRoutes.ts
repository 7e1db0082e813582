import { pullRoute, pushRoute } from '@ride/core/api/syncRoutes';
import { getNowInstant } from '@ride/core/time/Clock';
import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';
import { assertNoMutationLost } from './mutationResults';
import { pullBuckets } from './pullBuckets';
import { pushMutation } from './pushMutation';

export function registerSyncRoutes(
  app: App,
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
): void {
  app.route({
    ...pushRoute,
    async handler({ userId, body }) {
      await assertNoMutationLost(database, userId, body.lastAppliedMutationId);
      const results = [];
      for (const entry of body.mutations) {
        results.push({
          id: entry.id,
          result: await pushMutation(database, { userId, now: getNowInstant(clock) }, entry),
        });
      }
      return { results };
    },
  });

  app.route({
    ...pullRoute,
    async handler({ userId, body }) {
      await assertNoMutationLost(database, userId, body.lastAppliedMutationId);
      return pullBuckets(database, userId, body.bucketHashes);
    },
  });
}
