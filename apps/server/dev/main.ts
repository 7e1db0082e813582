import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createApp } from '../src/app';
import { createDatabase, createPool } from '../src/database/Database';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { startJobRunner } from '../src/jobs/jobRunner';
import { AdjustableClock } from './AdjustableClock';
import { createDevDependencies } from './createDevDependencies';
import { createDatabaseIfMissing, getDatabaseUrl, MIGRATIONS_DIRECTORY } from './databases';
import { registerDevRoutes } from './registerDevRoutes';

const STORAGE_DIRECTORY = fileURLToPath(new URL('../../../.data', import.meta.url));

async function main() {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  const pool = createPool(databaseUrl, (error) =>
    console.error(`PostgreSQL connection failed: ${error.message}`),
  );
  await migrateDatabase(pool, MIGRATIONS_DIRECTORY);
  await mkdir(STORAGE_DIRECTORY, { recursive: true });

  const port = Number(process.env.PORT ?? 3000);
  const clock = new AdjustableClock();
  const services = await createDevDependencies({
    database: createDatabase(pool),
    clock,
    publicUrl: `http://localhost:${port}`,
    storageDirectory: STORAGE_DIRECTORY,
  });
  const app = await createApp(services.dependencies);
  await registerDevRoutes(app, services, clock);
  startJobRunner(pool, services.dependencies, app.log);
  console.log(`Server: ${await app.listen({ port, host: process.env.HOST ?? '127.0.0.1' })}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
