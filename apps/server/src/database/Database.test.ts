import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';

const { pool, database } = await setUpTestServer();

it('releases a connection that drops before its transaction begins', async () => {
  pool.once('acquire', (client: { end(): Promise<void> } | object) => {
    if ('end' in client) void client.end();
  });

  await expect(database.transaction(() => Promise.resolve())).rejects.toThrow('begin');

  expect(pool.totalCount - pool.idleCount).toBe(0);
});
