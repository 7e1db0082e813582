import type { Database } from '../database/Database';
import { APPLE_ID_ORIGIN, AppleIdClient } from '../features/accounts/AppleIdClient';
import { AppStoreVerifier } from '../features/subscriptions/AppStoreVerifier';
import { createSmtpMailer } from '../mail/Mailer';
import type { ServerDependencies } from '../ServerDependencies';
import type { Configuration } from './parseConfiguration';

export function createProductionDependencies(
  configuration: Configuration,
  database: Database,
): ServerDependencies {
  const clock = { getNowMs: Date.now };
  const apple = {
    teamId: configuration.APPLE_TEAM_ID,
    bundleId: configuration.APPLE_BUNDLE_ID,
    appId: configuration.APPLE_APP_ID,
  };
  return {
    database,
    clock,
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    appleIdClient: new AppleIdClient({
      ...apple,
      baseUrl: APPLE_ID_ORIGIN,
      clock,
      keyId: configuration.APPLE_SIGN_IN_KEY_ID,
      privateKey: configuration.APPLE_SIGN_IN_KEY_FILE,
    }),
    appStoreVerifier: new AppStoreVerifier({
      rootCertificates: configuration.APPLE_ROOT_CERTIFICATE_FILES,
      bundleId: apple.bundleId,
      appAppleId: apple.appId,
      isRevocationCheckEnabled: true,
    }),
    tokenSecret: new TextEncoder().encode(configuration.TOKEN_SECRET),
    publicUrl: configuration.PUBLIC_URL,
    storageDirectory: configuration.STORAGE_DIRECTORY,
    apple,
    operator: { name: configuration.OPERATOR_NAME, email: configuration.OPERATOR_EMAIL },
    trustedProxies: configuration.TRUSTED_PROXIES,
    maxSignInRequestsPerClient: configuration.MAX_SIGN_IN_REQUESTS_PER_CLIENT,
    logLevel: 'info',
  };
}
