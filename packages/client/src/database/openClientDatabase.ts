import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { ClientDatabase, OpenClientDatabase } from './ClientDatabase';
import { MIGRATIONS } from './migrations.generated';
import type { SqlConnection, SqlValue } from './SqlConnection';

/** Read single rows with `const [row] = await ...`: the proxy driver's `get` has no form for a missing row. */
function createOrm(execute: SqlConnection['execute']) {
  return drizzle(async (sql, parameters: SqlValue[]) => ({ rows: await execute(sql, parameters) }));
}

async function runTransaction<Result>(
  connection: SqlConnection,
  run: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate', []);
  try {
    const result = await run();
    await connection.execute('commit', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back by itself; then this rollback fails and `error` is the cause.
    await Promise.allSettled([connection.execute('rollback', [])]);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.execute('pragma user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(`database user_version ${appliedCount} exceeds migration count ${MIGRATIONS.length}`);
  }
  if (appliedCount === MIGRATIONS.length) return;
  await runTransaction(connection, async () => {
    for (const statement of MIGRATIONS.slice(appliedCount).flat()) {
      await connection.execute(statement, []);
    }
    await connection.execute(`pragma user_version = ${MIGRATIONS.length}`, []);
  });
}

export async function openClientDatabase(
  connection: SqlConnection,
  accountId: string,
): Promise<OpenClientDatabase> {
  await applyMigrations(connection);

  // Without the mutex, an unrelated statement would run inside an open transaction and roll back with it.
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  const transaction: ClientDatabase = {
    accountId,
    orm: createOrm((sql, parameters) => connection.execute(sql, parameters)),
    write: (run) => run(transaction),
    writeSilently: (run) => run(transaction),
  };
  const writeSilently: ClientDatabase['write'] = (run) =>
    mutex.runExclusive(() => runTransaction(connection, () => run(transaction)));

  return {
    accountId,
    orm: createOrm((sql, parameters) => mutex.runExclusive(() => connection.execute(sql, parameters))),
    writeSilently,
    async write(run) {
      const result = await writeSilently(run);
      listeners.forEach((listener) => listener());
      return result;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
