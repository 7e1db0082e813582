import { downloadTrackRoute, uploadTrackRoute } from '@ride/core/api/trackRoutes';
import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';
import { listTrackChunks, storeTrackChunks } from './trackService';

export function registerTrackRoutes(app: App, { database }: Pick<ServerDependencies, 'database'>): void {
  app.route({
    ...uploadTrackRoute,
    handler: async ({ userId, params, body: { chunks, ...body } }) => ({
      missingChunkIndex: await storeTrackChunks(database, { userId, ...params, ...body }, chunks),
    }),
  });

  app.route({
    ...downloadTrackRoute,
    handler: async ({ userId, params, query }) => ({
      chunks: await listTrackChunks(database, { userId, ...params, ...query }),
    }),
  });
}
