import type { Clock } from '@ride/core/time/Clock';
import type { Database } from '../src/database/Database';
import type { ServerDependencies } from '../src/ServerDependencies';

interface DevOptions {
  database: Database;
  clock: Clock;
  publicUrl: string;
  storageDirectory: string;
}

/** The server's dependencies for development and tests. `close` stops whatever they started. */
export function createDevDependencies(options: DevOptions) {
  const dependencies: ServerDependencies = {
    ...options,
    tokenSecret: new TextEncoder().encode('development secret for signing access tokens'),
    apple: { teamId: 'DEVTEAM123', bundleId: 'com.example.horseridingtracker' },
    operator: { name: 'Example Riding Ltd', email: 'support@example.com' },
    trustedProxies: [],
    logLevel: 'warn',
  };
  return Promise.resolve({ dependencies, close: () => Promise.resolve() });
}

export type DevServices = Awaited<ReturnType<typeof createDevDependencies>>;
