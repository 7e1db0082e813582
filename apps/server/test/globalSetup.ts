import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  MIGRATIONS_DIRECTORY,
} from '../dev/databases';
import { createPool } from '../src/database/Database';
import { migrateDatabase } from '../src/database/migrateDatabase';

/** Migrates the template that every test server's database is cloned from. Returns the teardown function. */
export default async function createTemplateDatabase() {
  const templateName = `ride_test_template_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(templateName);
  const pool = createPool(getDatabaseUrl(templateName), console.error);
  await migrateDatabase(pool, MIGRATIONS_DIRECTORY);
  await pool.end();
  process.env.TEST_TEMPLATE_DATABASE = templateName;
  return () => dropDatabase(templateName);
}
