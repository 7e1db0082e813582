import type { Clock } from '@ride/core/time/Clock';
import type { Database } from './database/Database';

export interface ServerDependencies {
  database: Database;
  clock: Clock;
  /** The HMAC key of access tokens. */
  tokenSecret: Uint8Array;
  /** The origin in links to public pages, without a trailing slash. */
  publicUrl: string;
  /** Holds photos and uploaded files. Every instance mounts the same directory. */
  storageDirectory: string;
  /** Identifies the iPhone app to Apple's services. */
  apple: { teamId: string; bundleId: string };
  /** Who runs this server, as the terms and the privacy policy name them. */
  operator: { name: string; email: string };
  /** The addresses or CIDR ranges of reverse proxies whose X-Forwarded-For header names the client. */
  trustedProxies: string[];
  logLevel: 'info' | 'warn' | 'silent';
}
