import { ApiError } from '@ride/core/api/ApiError';
import { MS_PER_MINUTE } from '@ride/core/time/durations';
import { eq } from 'drizzle-orm';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { App } from '../../http/App';
import type { ServerDependencies } from '../../ServerDependencies';
import { users } from './accountSchema';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;
const ALGORITHM = 'HS256';

type SigningDependencies = Pick<ServerDependencies, 'clock' | 'tokenSecret'>;

export function signAccessToken(
  { clock, tokenSecret }: SigningDependencies,
  userId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setExpirationTime(new Date(clock.getNowMs() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(tokenSecret);
}

async function findTokenSubject({ clock, tokenSecret }: SigningDependencies, token: string) {
  try {
    const options = { algorithms: [ALGORITHM], currentDate: new Date(clock.getNowMs()) };
    return (await jwtVerify(token, tokenSecret, options)).payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/** Requires the bearer token of an existing user on every route that is not public. */
export function registerAuthentication(
  app: App,
  dependencies: SigningDependencies & Pick<ServerDependencies, 'database'>,
): void {
  app.decorateRequest('userId', '');
  app.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const userId = await findTokenSubject(
      dependencies,
      request.headers.authorization?.replace(/^Bearer /, '') ?? '',
    );
    if (userId === undefined || (await dependencies.database.$count(users, eq(users.id, userId))) === 0) {
      throw new ApiError(401, 'unauthorized', 'the authorization header has no valid bearer token');
    }
    request.userId = userId;
  });
}
