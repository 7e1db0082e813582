import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createApp } from './app';
import { createProductionDependencies } from './configuration/createProductionDependencies';
import { parseConfiguration } from './configuration/parseConfiguration';
import { createDatabase, createPool } from './database/Database';
import { migrateDatabase } from './database/migrateDatabase';
import { getLoggableError } from './http/errors';
import { startJobRunner } from './jobs/jobRunner';

// The same path from src/main.ts and from build/main.js.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function runServer() {
  const configuration = parseConfiguration(process.env);
  const pool = createPool(configuration.DATABASE_URL, (error) =>
    app.log.warn({ error: getLoggableError(error) }, 'PostgreSQL connection failed'),
  );
  const dependencies = createProductionDependencies(configuration, createDatabase(pool));
  const app = await createApp(dependencies);

  await migrateDatabase(pool, MIGRATIONS_DIRECTORY);
  const jobRunner = startJobRunner(pool, dependencies, app.log);
  await app.listen({ host: configuration.HOST, port: configuration.PORT });

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  app.log.info('waiting for requests and jobs to finish');
  setTimeout(() => {
    app.log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // A keep-alive connection that is busy when the server closes would stay open after its response.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  await Promise.all([app.close(), jobRunner.stop()]);
  await pool.end();
}

runServer().catch((error: unknown) => {
  // A refused connection to a host name is an AggregateError without a message.
  console.error(getLoggableError(error instanceof AggregateError ? error.errors[0] : error).message);
  process.exit(1);
});
