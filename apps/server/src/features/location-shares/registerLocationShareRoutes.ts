import {
  LOCATION_SHARE_PAGE_PATH,
  locationShareParamsSchema,
  putLocationShareRoute,
} from '@ride/core/api/locationShareRoutes';
import type { App } from '../../http/App';
import { PAGE_ROUTE_OPTIONS } from '../../pages/registerPageAssetRoutes';
import type { ServerDependencies } from '../../ServerDependencies';
import { findLocationShare, putLocationShare } from './locationShareService';
import { sendLocationSharePage } from './sendLocationSharePage';

export function registerLocationShareRoutes(
  app: App,
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
): void {
  app.route({
    ...putLocationShareRoute,
    async handler({ userId, params, body }) {
      await putLocationShare(dependencies, { userId, ...params }, body);
      return {};
    },
  });

  app.get(`${LOCATION_SHARE_PAGE_PATH}/:shareId`, PAGE_ROUTE_OPTIONS, async (request, reply) => {
    const params = locationShareParamsSchema.safeParse(request.params);
    const share = params.success ? await findLocationShare(dependencies, params.data.shareId) : null;
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
    return sendLocationSharePage(reply, share, dependencies.clock.getNowMs());
  });
}
