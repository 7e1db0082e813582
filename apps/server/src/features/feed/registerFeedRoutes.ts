import { getFeedRoute, setReactionRoute } from '@ride/core/feed/feedRoutes';
import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';
import { getFeedPage } from './feedQueries';
import { setReaction } from './reactions';

export function registerFeedRoutes(app: App, { database }: Pick<ServerDependencies, 'database'>): void {
  app.route({ ...getFeedRoute, handler: ({ userId, query }) => getFeedPage(database, userId, query) });
  app.route({
    ...setReactionRoute,
    async handler({ userId, params, body }) {
      await setReaction(database, { userId, ...params, ...body });
      return {};
    },
  });
}
