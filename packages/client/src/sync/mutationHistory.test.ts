import { v4 as createUuid } from 'uuid';
import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { recordAppliedMutations, requeueAppliedMutations } from './mutationHistory';
import { syncQueue } from './syncSchema';

it('requeues only the newest 1,000 applied mutations', async () => {
  const database = await createTestDatabase();
  const entries = Array.from({ length: 1002 }, (_, index) => ({
    sequenceNumber: index + 1,
    id: createUuid(),
    mutation: { type: 'horse.delete' as const, rowId: createUuid() },
  }));
  await recordAppliedMutations(database, entries);

  await requeueAppliedMutations(database);

  expect(await database.orm.select().from(syncQueue)).toEqual(entries.slice(2));
});
