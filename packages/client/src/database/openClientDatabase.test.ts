import { buildHorseFields } from '@ride/core/test/factories';
import { expect, it, vi } from 'vitest';
import { createTestConnection, createTestDatabase } from '../../test/createTestDatabase';
import { listHorses } from '../horses/horseQueries';
import { createHorse } from '../horses/horseWrites';
import { countQueuedMutations } from '../sync/syncQueries';
import type { ClientDatabase } from './ClientDatabase';
import { MIGRATIONS } from './migrations.generated';
import { openClientDatabase } from './openClientDatabase';

const ACCOUNT_ID = '0b0e5f0c-51f5-4a0b-8a55-6f2f5d1c9a01';

async function createHorseAndFail(transaction: ClientDatabase) {
  await createHorse(transaction, buildHorseFields({ name: 'Rolled back' }));
  throw new Error('test failure');
}

it('keeps rows when the database is opened again', async () => {
  const connection = await createTestConnection();
  await createHorse(await openClientDatabase(connection, ACCOUNT_ID), buildHorseFields());

  const database = await openClientDatabase(connection, ACCOUNT_ID);

  expect(await listHorses(database)).toMatchObject([{ name: 'Juniper' }]);
});

it('keeps the rows of a database at the first schema version', async () => {
  const connection = await createTestConnection();
  for (const statement of MIGRATIONS.slice(0, 1).flat()) await connection.execute(statement, []);
  await connection.execute('pragma user_version = 1', []);
  await connection.execute(`insert into sync_queue (id, mutation) values ('queued', '{}')`, []);

  const database = await openClientDatabase(connection, ACCOUNT_ID);

  expect(await countQueuedMutations(database)).toBe(1);
});

it('rolls back a failed transaction without the write that overlapped it', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([database.write(createHorseAndFail), createHorse(database, buildHorseFields())]);

  expect(await listHorses(database)).toMatchObject([{ name: 'Juniper' }]);
});

it.each([
  ['write', 1],
  ['writeSilently', 0],
] as const)('after %s, calls a change listener %i times', async (method, expectedCallCount) => {
  const database = await createTestDatabase();
  const listener = vi.fn();
  database.subscribeToChanges(listener);

  await database[method]((transaction) => createHorse(transaction, buildHorseFields()));

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('refuses a database that a newer release has migrated', async () => {
  const connection = await createTestConnection();
  await connection.execute('pragma user_version = 999', []);

  await expect(openClientDatabase(connection, ACCOUNT_ID)).rejects.toThrow('user_version 999');
});
