import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** The connection pool or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(databaseUrl: string, onConnectionError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation of the pull's union costs more than the query itself.
    options: '-c TimeZone=UTC -c jit=off',
  });
  // A dropped connection emits 'error' on the pool when idle and on the client when checked out.
  // Either would end the process without a listener.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const database: Database = drizzle(pool, DRIZZLE_CONFIG);
  // drizzle never releases a pooled connection whose BEGIN fails, so each outage would shrink the pool.
  database.transaction = async (run, config) => {
    const client = await pool.connect();
    try {
      const connection: Database = drizzle(client, DRIZZLE_CONFIG);
      return await connection.transaction(run, config);
    } finally {
      client.release();
    }
  };
  return database;
}
