import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const ENVIRONMENT_FILE = fileURLToPath(new URL('../../../.env', import.meta.url));
const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/horse_riding_tracker_dev';

if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);

/** DATABASE_URL or its development default; with `databaseName`, that database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export async function runAdminQuery(text: string, values: unknown[] = []) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    const cause = error instanceof AggregateError ? String(error.errors[0]) : String(error);
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user ?? ''} (${cause}). ` +
        'Start PostgreSQL, or set DATABASE_URL in .env as .env.example shows.',
      { cause: error },
    );
  }
  try {
    return await client.query<{ name: string }>(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template1',
): Promise<void> {
  const { rows } = await runAdminQuery('select from pg_database where datname = $1', [databaseName]);
  if (rows.length === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
