import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createTestSession } from '../../test/createTestSession';
import { trimSession } from './correctSession';
import { findSession } from './findSession';

it('restores the gaits that an earlier trim removed', async () => {
  const database = await createTestDatabase();
  const { id } = await createTestSession(database);
  await trimSession(database, id, { startOffsetSec: 300, endOffsetSec: 900 });

  await trimSession(database, id, { startOffsetSec: 0, endOffsetSec: 1800 });

  expect(await findSession(database, id)).toMatchObject({ walkSec: 1200, trotSec: 600, transitionCount: 1 });
});
