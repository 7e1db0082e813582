import { createHash, randomUUID, type KeyObject } from 'node:crypto';
import type { AppleCredential } from '@ride/core/accounts/accountFields';
import type { Clock } from '@ride/core/time/Clock';
import { MS_PER_MINUTE } from '@ride/core/time/durations';
import Fastify, { type FastifyRequest } from 'fastify';
import {
  exportJWK,
  generateKeyPair,
  jwtVerify,
  SignJWT,
  type GenerateKeyPairResult,
  type JWTPayload,
} from 'jose';
import { z } from 'zod';
import { APPLE_ID_ORIGIN } from '../src/features/accounts/AppleIdClient';

const KEY_ID = 'development';
const IDENTITY_TOKEN_LIFETIME_MS = 10 * MS_PER_MINUTE;

const formSchema = z.object({
  client_secret: z.string(),
  code: z.string().default(''),
  token: z.string().default(''),
});

interface FakeAppleIdOptions {
  clock: Clock;
  teamId: string;
  bundleId: string;
  /** Verifies the client secret. */
  clientPublicKey: KeyObject;
}

const hashText = (text: string) => createHash('sha256').update(text).digest('hex');

/** The key, token and revocation endpoints of the Sign in with Apple REST API, on a loopback port. */
export class FakeAppleIdServer {
  isAvailable = true;
  /** The refresh tokens that were issued and not revoked. */
  readonly activeRefreshTokens = new Set<string>();

  private readonly identityTokensByCode = new Map<string, string>();
  private readonly app = Fastify({ forceCloseConnections: true });
  private keyPair: Promise<GenerateKeyPairResult> | undefined;

  constructor(private readonly options: FakeAppleIdOptions) {
    this.app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body.toString()))),
    );
    this.app.addHook('onRequest', (_request, _reply, done) =>
      done(this.isAvailable ? undefined : new Error('outage')),
    );

    this.app.get('/auth/keys', async () => ({
      keys: [
        { ...(await exportJWK((await this.getKeyPair()).publicKey)), kid: KEY_ID, alg: 'RS256', use: 'sig' },
      ],
    }));

    this.app.post('/auth/token', async (request, reply) => {
      const { code } = await this.readAuthenticatedForm(request);
      const identityToken = this.identityTokensByCode.get(code);
      if (!this.identityTokensByCode.delete(code)) return reply.status(400).send({ error: 'invalid_grant' });
      const refreshToken = randomUUID();
      this.activeRefreshTokens.add(refreshToken);
      return { refresh_token: refreshToken, id_token: identityToken };
    });

    this.app.post('/auth/revoke', async (request, reply) => {
      this.activeRefreshTokens.delete((await this.readAuthenticatedForm(request)).token);
      return reply.send();
    });
  }

  /** Returns the server's origin. */
  listen(): Promise<string> {
    return this.app.listen({ port: 0, host: '127.0.0.1' });
  }

  close(): Promise<void> {
    return this.app.close();
  }

  /** What the sign-in sheet returns for the Apple account of `email`. */
  async authorizeAccount(email: string, claimOverrides: JWTPayload = {}): Promise<AppleCredential> {
    const nonce = randomUUID();
    const identityToken = await new SignJWT({
      iss: APPLE_ID_ORIGIN,
      aud: this.options.bundleId,
      sub: hashText(email),
      nonce: hashText(nonce),
      email,
      email_verified: 'true',
      ...claimOverrides,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .setExpirationTime(new Date(this.options.clock.getNowMs() + IDENTITY_TOKEN_LIFETIME_MS))
      .sign((await this.getKeyPair()).privateKey);
    const authorizationCode = randomUUID();
    this.identityTokensByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode, nonce, fullName: 'Alex Morgan' };
  }

  /** Generating an RSA key is slow, and most test servers never need one. */
  private getKeyPair(): Promise<GenerateKeyPairResult> {
    return (this.keyPair ??= generateKeyPair('RS256'));
  }

  private async readAuthenticatedForm(request: FastifyRequest) {
    const { clock, teamId, bundleId, clientPublicKey } = this.options;
    const form = formSchema.parse(request.body);
    await jwtVerify(form.client_secret, clientPublicKey, {
      issuer: teamId,
      subject: bundleId,
      audience: APPLE_ID_ORIGIN,
      currentDate: new Date(clock.getNowMs()),
    });
    return form;
  }
}
