import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAuthentication } from './features/accounts/accessTokens';
import { registerAccountRoutes } from './features/accounts/registerAccountRoutes';
import { registerChallengeRoutes } from './features/challenges/registerChallengeRoutes';
import { registerExportRoutes } from './features/exports/registerExportRoutes';
import { registerFeedRoutes } from './features/feed/registerFeedRoutes';
import { registerFriendRoutes } from './features/friends/registerFriendRoutes';
import { registerImportRoutes } from './features/imports/registerImportRoutes';
import { registerLocationShareRoutes } from './features/location-shares/registerLocationShareRoutes';
import { registerPhotoRoutes } from './features/photos/registerPhotoRoutes';
import { registerTrackRoutes } from './features/sessions/registerTrackRoutes';
import { registerSharingRoutes } from './features/sharing/registerSharingRoutes';
import { registerSubscriptionRoutes } from './features/subscriptions/registerSubscriptionRoutes';
import { registerSyncRoutes } from './features/sync/registerSyncRoutes';
import type { App } from './http/App';
import { createNotFoundError, sendError } from './http/errors';
import { registerSystemRoutes } from './http/registerSystemRoutes';
import { registerPageAssetRoutes } from './pages/registerPageAssetRoutes';
import type { ServerDependencies } from './ServerDependencies';

/** Logs the route's pattern rather than the URL, which can hold a live link's token. */
const serializeRequest = (request: FastifyRequest) => ({
  method: request.method,
  url: request.routeOptions.url,
});

/** Builds the app without listening. */
export async function createApp(dependencies: ServerDependencies): Promise<App> {
  const app = Fastify({
    logger: { level: dependencies.logLevel, serializers: { req: serializeRequest } },
    frameworkErrors: sendError,
    trustProxy: dependencies.trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('the route');
  });

  await app.register(helmet);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Horse Riding Tracker', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: { ...input.schema, security: input.route.config?.isPublic ? [] : [{ accessToken: [] }] },
      }),
  });
  registerAuthentication(app, dependencies);

  registerSystemRoutes(app, dependencies);
  registerPageAssetRoutes(app);
  registerAccountRoutes(app, dependencies);
  registerSubscriptionRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies);
  registerTrackRoutes(app, dependencies);
  registerPhotoRoutes(app, dependencies);
  registerSharingRoutes(app, dependencies);
  registerChallengeRoutes(app, dependencies);
  registerFriendRoutes(app, dependencies);
  registerFeedRoutes(app, dependencies);
  registerImportRoutes(app, dependencies);
  registerExportRoutes(app, dependencies);
  registerLocationShareRoutes(app, dependencies);
  return app;
}
