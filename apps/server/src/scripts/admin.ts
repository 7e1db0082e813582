import { createDatabase, createPool } from '../database/Database';
import { getLoggableError } from '../http/errors';
import { runAdminCommand } from '../features/admin/runAdminCommand';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  console.error('DATABASE_URL is not set');
  process.exit(1);
}

const pool = createPool(databaseUrl, console.error);
try {
  for (const line of await runAdminCommand(createDatabase(pool), process.argv.slice(2))) console.log(line);
} catch (error) {
  console.error(getLoggableError(error).message);
  process.exitCode = 1;
} finally {
  await pool.end();
}
