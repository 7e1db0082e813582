import { createHash, type KeyObject } from 'node:crypto';
import type { AppleCredential } from '@ride/core/accounts/accountFields';
import { ApiError } from '@ride/core/api/ApiError';
import type { Clock } from '@ride/core/time/Clock';
import { MS_PER_MINUTE } from '@ride/core/time/durations';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

export const APPLE_ID_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 8000;
const CLIENT_SECRET_LIFETIME_MS = 5 * MS_PER_MINUTE;

const identityClaimsSchema = z.object({
  sub: z.string(),
  nonce: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  // Apple sends this claim as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});
const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export interface AppleIdentity {
  subject: string;
  verifiedEmail: string | null;
  refreshToken: string;
}

interface AppleIdClientOptions {
  /** The origin of the REST API. */
  baseUrl: string;
  clock: Clock;
  teamId: string;
  bundleId: string;
  /** The Sign in with Apple key of the developer account. */
  keyId: string;
  privateKey: KeyObject;
}

const createRejection = (message: string) => new ApiError(422, 'invalid_apple_credential', message);
const createOutageError = (message: string) => new ApiError(503, 'apple_unavailable', message);

/** The Sign in with Apple REST API. */
export class AppleIdClient {
  private readonly getPublicKey: JWTVerifyGetKey;

  constructor(private readonly options: AppleIdClientOptions) {
    const keySet = createRemoteJWKSet(new URL('/auth/keys', options.baseUrl));
    this.getPublicKey = (header, token) =>
      keySet(header, token).catch((error: unknown) => {
        if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
          throw error;
        throw createOutageError(`GET /auth/keys failed: ${String(error)}`);
      });
  }

  /** Also redeems the single-use authorization code, so a credential cannot be replayed. */
  async verifyCredential({
    identityToken,
    authorizationCode,
    nonce,
  }: AppleCredential): Promise<AppleIdentity> {
    const claims = await this.verifyIdentityToken(identityToken);
    if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
      throw createRejection('the nonce claim of identityToken is not the SHA-256 of nonce');
    }
    const responseText = await this.postForm('/auth/token', {
      grant_type: 'authorization_code',
      code: authorizationCode,
    });
    const tokens = tokenResponseSchema.parse(JSON.parse(responseText));
    if (decodeJwt(tokens.id_token).sub !== claims.sub) {
      throw createRejection('authorizationCode and identityToken have different subjects');
    }
    const verifiedEmail = claims.email_verified ? (claims.email ?? null) : null;
    return { subject: claims.sub, verifiedEmail, refreshToken: tokens.refresh_token };
  }

  async revokeToken(refreshToken: string): Promise<void> {
    await this.postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
  }

  private async verifyIdentityToken(identityToken: string) {
    try {
      const { payload } = await jwtVerify(identityToken, this.getPublicKey, {
        algorithms: ['RS256'],
        issuer: APPLE_ID_ORIGIN,
        audience: this.options.bundleId,
        requiredClaims: ['exp', 'sub'],
        currentDate: new Date(this.options.clock.getNowMs()),
      });
      return identityClaimsSchema.parse(payload);
    } catch (error) {
      throw error instanceof errors.JOSEError
        ? createRejection(`identityToken is invalid: ${error.code}`)
        : error;
    }
  }

  private signClientSecret(): Promise<string> {
    const { clock, teamId, bundleId, keyId, privateKey } = this.options;
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(APPLE_ID_ORIGIN)
      .setIssuedAt(new Date(clock.getNowMs()))
      .setExpirationTime(new Date(clock.getNowMs() + CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);
  }

  /** Returns the response body. */
  private async postForm(path: string, fields: Record<string, string>): Promise<string> {
    const { baseUrl, bundleId } = this.options;
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: bundleId,
        client_secret: await this.signClientSecret(),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((error: unknown) => {
      throw createOutageError(`POST ${path} failed: ${String(error)}`);
    });
    const responseText = await response.text();
    if (response.ok) return responseText;
    const message = `POST ${path} returned ${response.status}: ${responseText}`;
    throw responseText.includes('invalid_grant') ? createRejection(message) : createOutageError(message);
  }
}
