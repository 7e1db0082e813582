import { normalizeIP } from '@fastify/rate-limit';
import {
  refreshTokensRoute,
  requestCodeRoute,
  signInWithAppleRoute,
  signInWithCodeRoute,
  signInWithPasswordRoute,
  signOutRoute,
} from '@ride/core/accounts/authRoutes';
import { MS_PER_HOUR } from '@ride/core/time/durations';
import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';
import { signInWithApple } from './appleSignIn';
import { sendSignInCode, signInWithCode } from './codeSignIn';
import { signInWithPassword } from './passwordSignIn';
import { consumeAttempt } from './rateLimits';
import { revokeTokenFamily, rotateRefreshToken } from './refreshTokens';

export function registerAuthRoutes(app: App, dependencies: ServerDependencies): void {
  const requestsPerClient = {
    name: 'sign-in requests per client',
    maxAttemptCount: dependencies.maxSignInRequestsPerClient,
    windowMs: MS_PER_HOUR,
  };
  // normalizeIP maps an IPv6 address to its /64 network, which one client controls as a whole.
  const limitClient = ({ ip }: { ip: string }) =>
    consumeAttempt(dependencies, requestsPerClient, normalizeIP(ip));

  app.route({
    ...requestCodeRoute,
    preHandler: limitClient,
    async handler({ body }) {
      await sendSignInCode(dependencies, body.email);
      return {};
    },
  });

  app.route({
    ...signInWithCodeRoute,
    preHandler: limitClient,
    handler: ({ body }) => signInWithCode(dependencies, body),
  });

  app.route({
    ...signInWithPasswordRoute,
    preHandler: limitClient,
    handler: ({ body }) => signInWithPassword(dependencies, body),
  });

  app.route({
    ...signInWithAppleRoute,
    preHandler: limitClient,
    handler: ({ body }) => signInWithApple(dependencies, body),
  });

  app.route({
    ...refreshTokensRoute,
    handler: ({ body }) => rotateRefreshToken(dependencies, body.refreshToken),
  });

  app.route({
    ...signOutRoute,
    async handler({ body }) {
      await revokeTokenFamily(dependencies.database, body.refreshToken);
      return {};
    },
  });
}
