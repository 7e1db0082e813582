import type { Clock } from '@ride/core/time/Clock';
import type { Database } from './database/Database';
import type { AppleIdClient } from './features/accounts/AppleIdClient';
import type { AppStoreVerifier } from './features/subscriptions/AppStoreVerifier';
import type { Mailer } from './mail/Mailer';

export interface ServerDependencies {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  appleIdClient: AppleIdClient;
  appStoreVerifier: AppStoreVerifier;
  /** The HMAC key of access tokens, sign-in codes and rate limit keys. */
  tokenSecret: Uint8Array;
  /** The origin in links to public pages, without a trailing slash. */
  publicUrl: string;
  /** Holds photos and uploaded files. Every instance mounts the same directory. */
  storageDirectory: string;
  /** Identifies the iPhone app to Apple's services. */
  apple: { teamId: string; bundleId: string; appId: number };
  /** Who runs this server, as the terms and the privacy policy name them. */
  operator: { name: string; email: string };
  /** The addresses or CIDR ranges of reverse proxies whose X-Forwarded-For header names the client. */
  trustedProxies: string[];
  /** How many sign-in requests one network address may make in an hour. */
  maxSignInRequestsPerClient: number;
  logLevel: 'info' | 'warn' | 'silent';
}
