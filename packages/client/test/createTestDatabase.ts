import initSqlJs from 'sql.js';
import { v4 as createUuid } from 'uuid';
import { SqlJsConnection } from '../dev/SqlJsConnection';
import { openClientDatabase } from '../src/database/openClientDatabase';

/** An in-memory database. Its contents outlive close(), so a test can open it again as after a restart. */
export async function createTestConnection() {
  const sqlJs = await initSqlJs();
  return new SqlJsConnection(new sqlJs.Database());
}

export async function createTestDatabase(accountId: string = createUuid()) {
  return openClientDatabase(await createTestConnection(), accountId);
}
