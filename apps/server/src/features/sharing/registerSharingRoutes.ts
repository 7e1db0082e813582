import { acceptInvitationRoute, inviteRiderRoute } from '@ride/core/access/sharingRoutes';
import { getNowInstant } from '@ride/core/time/Clock';
import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';
import { acceptInvitation, inviteRider } from './invitations';

export function registerSharingRoutes(
  app: App,
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
): void {
  app.route({
    ...inviteRiderRoute,
    handler: async ({ userId, body }) => ({ shareId: await inviteRider(database, userId, body) }),
  });

  app.route({
    ...acceptInvitationRoute,
    async handler({ userId, params }) {
      await acceptInvitation(database, userId, params.shareId, getNowInstant(clock));
      return {};
    },
  });
}
