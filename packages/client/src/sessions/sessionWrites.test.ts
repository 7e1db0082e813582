import { buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import { v4 as createUuid } from 'uuid';
import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createTestSession } from '../../test/createTestSession';
import { findPlan } from '../plans/planQueries';
import { createPlan, markPlanDone } from '../plans/planWrites';
import { trackChunks } from './sessionSchema';
import { createSession, deleteSession } from './sessionWrites';

it('reopens the plan of a deleted session', async () => {
  const database = await createTestDatabase();
  const planId = await createPlan(database, { ...buildPlanDetails(), ownerId: database.accountId });
  const { id } = await createTestSession(database, { planId });
  await markPlanDone(database, planId);

  await deleteSession(database, id);

  expect(await findPlan(database, planId)).toMatchObject({ status: 'planned' });
});

it('removes the track of a deleted session', async () => {
  const database = await createTestDatabase();
  const id = createUuid();
  await createSession(database, { ...buildSessionFields(), id }, buildTrackPoints(10));

  await deleteSession(database, id);

  expect(await database.orm.$count(trackChunks)).toBe(0);
});
