import cors from '@fastify/cors';
import { instantSchema } from '@ride/core/validation/commonSchemas';
import { z } from 'zod';
import type { App } from '../src/http/App';
import { createForbiddenError } from '../src/http/errors';
import { createDevAccount } from './createDevAccount';
import type { DevServices } from './createDevDependencies';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const config = { isPublic: true };

/** Lets the preview call the server from its own origin, and adds the device panel's routes under /dev. */
export async function registerDevRoutes(
  app: App,
  services: DevServices,
  clock: { setInstant(instant: string): void },
) {
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });

  app.addHook('onRequest', (request, _reply, done) => {
    const isRefused =
      request.routeOptions.url?.startsWith('/dev/') && !LOOPBACK_ADDRESSES.includes(request.ip);
    done(isRefused ? createForbiddenError('/dev routes accept loopback clients only') : undefined);
  });

  app.put(
    '/dev/clock',
    { config, schema: { hide: true, body: z.object({ instant: instantSchema }) } },
    ({ body }) => {
      clock.setInstant(body.instant);
      return {};
    },
  );

  app.post('/dev/accounts', { config, schema: { hide: true } }, () =>
    createDevAccount(services.dependencies),
  );
}
