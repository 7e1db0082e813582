import cors from '@fastify/cors';
import { BILLING_PERIODS } from '@ride/core/entitlements/products';
import { idSchema, instantSchema } from '@ride/core/validation/commonSchemas';
import { z } from 'zod';
import type { App } from '../src/http/App';
import { createForbiddenError } from '../src/http/errors';
import { PAGE_ROUTE_OPTIONS } from '../src/pages/registerPageAssetRoutes';
import { createDevAccount } from './createDevAccount';
import type { DevServices } from './createDevDependencies';
import { signInDemoRider } from './demo/signInDemoRider';
import { SUBSCRIPTION_EVENTS } from './FakeAppStore';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const SMTP_OUTAGE_STATUS = 451;

function createOptions<Shape extends z.ZodRawShape>(bodyShape: Shape) {
  return { config: { isPublic: true }, schema: { hide: true, body: z.object(bodyShape) } };
}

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

  app.put('/dev/clock', createOptions({ instant: instantSchema }), ({ body }) => {
    clock.setInstant(body.instant);
    return {};
  });

  app.post('/dev/accounts', PAGE_ROUTE_OPTIONS, () => createDevAccount(services.dependencies));

  app.post(
    '/dev/demo-accounts',
    createOptions({ role: z.enum(['owner', 'coRider', 'trainer']) }),
    ({ body }) =>
      signInDemoRider({ baseUrl: app.listeningOrigin, dependencies: services.dependencies }, body.role),
  );

  app.get('/dev/mails', PAGE_ROUTE_OPTIONS, () => services.smtpSink.mails);

  app.put('/dev/smtp', createOptions({ isAvailable: z.boolean() }), ({ body }) => {
    services.smtpSink.failureStatus = body.isAvailable ? null : SMTP_OUTAGE_STATUS;
    return {};
  });

  app.post('/dev/apple-id/authorizations', createOptions({ email: z.string() }), ({ body }) =>
    services.appleIdServer.authorizeAccount(body.email),
  );

  app.post(
    '/dev/app-store/purchases',
    createOptions({ accountId: idSchema, period: z.enum(BILLING_PERIODS) }),
    async ({ body }) => ({
      signedTransaction: await services.appStore.purchaseSubscription(body.accountId, body.period),
    }),
  );

  app.post(
    '/dev/app-store/notifications',
    createOptions({ accountId: idSchema, event: z.enum(SUBSCRIPTION_EVENTS) }),
    async ({ body }) => ({
      signedPayload: await services.appStore.createNotification(body.accountId, body.event),
    }),
  );
}
