import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FakeClock } from '@ride/core/test/FakeClock';
import { Logger, runOnce } from 'graphile-worker';
import { createDevDependencies } from '../dev/createDevDependencies';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../dev/databases';
import { registerDevRoutes } from '../dev/registerDevRoutes';
import { createApp } from '../src/app';
import { createDatabase, createPool } from '../src/database/Database';
import { createTaskList } from '../src/jobs/jobRunner';

/** The real app on a loopback port, with its own database, storage directory and clock. */
export async function startTestServer() {
  const databaseName = `ride_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, process.env.TEST_TEMPLATE_DATABASE);
  const databaseUrl = getDatabaseUrl(databaseName);
  const connectionErrors: Error[] = [];
  const pool = createPool(databaseUrl, (error) => connectionErrors.push(error));
  const database = createDatabase(pool);
  const clock = new FakeClock();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'ride-test-'));
  const services = await createDevDependencies({
    database,
    clock,
    publicUrl: 'https://rides.example',
    storageDirectory,
  });
  const app = await createApp(services.dependencies);
  await registerDevRoutes(app, services, clock);
  const baseUrl = await app.listen({ port: 0, host: '127.0.0.1' });

  return {
    ...services,
    app,
    baseUrl,
    clock,
    pool,
    database,
    databaseUrl,
    /** Runs the queued jobs until none is due. */
    runJobs: () =>
      runOnce(
        { pgPool: pool, noHandleSignals: true, logger: new Logger(() => () => undefined) },
        createTaskList(services.dependencies),
      ),
    async close() {
      const appClosed = app.close();
      app.server.closeAllConnections();
      await appClosed;
      await services.close();
      await pool.end();
      await dropDatabase(databaseName);
      await rm(storageDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
