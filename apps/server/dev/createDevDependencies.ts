import { generateKeyPairSync } from 'node:crypto';
import type { Clock } from '@ride/core/time/Clock';
import type { Database } from '../src/database/Database';
import { AppleIdClient } from '../src/features/accounts/AppleIdClient';
import { AppStoreVerifier } from '../src/features/subscriptions/AppStoreVerifier';
import { createSmtpMailer } from '../src/mail/Mailer';
import type { ServerDependencies } from '../src/ServerDependencies';
import { createDevelopmentCa } from './createDevelopmentCa';
import { FakeAppleIdServer } from './FakeAppleIdServer';
import { FakeAppStore } from './FakeAppStore';
import { SmtpSink } from './SmtpSink';

const APPLE = { teamId: 'DEVTEAM123', bundleId: 'com.example.horseridingtracker', appId: 1 };

interface DevOptions {
  database: Database;
  clock: Clock;
  publicUrl: string;
  storageDirectory: string;
}

/** The production clients, connected to local fakes of SMTP and of Apple's services. `close` stops the fakes. */
export async function createDevDependencies(options: DevOptions) {
  const { clock } = options;
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const ca = await createDevelopmentCa();
  const smtpSink = new SmtpSink();
  const appleIdServer = new FakeAppleIdServer({ ...APPLE, clock, clientPublicKey: publicKey });

  const dependencies: ServerDependencies = {
    ...options,
    mailer: createSmtpMailer(await smtpSink.listen(), 'Horse Riding Tracker <no-reply@example.com>'),
    appleIdClient: new AppleIdClient({
      ...APPLE,
      baseUrl: await appleIdServer.listen(),
      clock,
      keyId: 'DEVKEY1234',
      privateKey,
    }),
    appStoreVerifier: new AppStoreVerifier({
      rootCertificates: [ca.rootCertificate],
      bundleId: APPLE.bundleId,
      appAppleId: APPLE.appId,
      isRevocationCheckEnabled: false,
    }),
    tokenSecret: new TextEncoder().encode('development secret for signing access tokens'),
    apple: APPLE,
    operator: { name: 'Example Riding Ltd', email: 'support@example.com' },
    trustedProxies: [],
    // Every simulated phone has the loopback address.
    maxSignInRequestsPerClient: 100_000,
    logLevel: 'warn',
  };
  return {
    dependencies,
    smtpSink,
    appleIdServer,
    appStore: new FakeAppStore(ca, clock, APPLE.bundleId),
    async close() {
      await Promise.all([smtpSink.close(), appleIdServer.close()]);
    },
  };
}

export type DevServices = Awaited<ReturnType<typeof createDevDependencies>>;
