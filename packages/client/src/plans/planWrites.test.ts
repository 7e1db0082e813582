import type { PlanStatus } from '@ride/core/plans/plan';
import { buildSessionFields } from '@ride/core/test/factories';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import { v4 as createUuid } from 'uuid';
import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import type { ClientDatabase } from '../database/ClientDatabase';
import { createSession } from '../sessions/sessionWrites';
import { syncQueue } from '../sync/syncSchema';
import { findPlan } from './planQueries';
import { createPlan, markPlanDone, reopenPlan, setPlanStatus } from './planWrites';

async function addPlan(database: ClientDatabase, status: PlanStatus, ownerId = database.accountId) {
  const planId = await createPlan(database, { ...buildPlanDetails(), ownerId });
  await setPlanStatus(database, planId, status);
  return planId;
}

it('marks a plan done inside a transaction', async () => {
  const database = await createTestDatabase();
  const planId = await addPlan(database, 'planned');

  await database.write((transaction) => markPlanDone(transaction, planId));

  expect(await findPlan(database, planId)).toMatchObject({ status: 'done' });
});

it.each([
  ['done', 'planned'],
  ['skipped', 'skipped'],
] as const)('reopens a %s plan without sessions as %s', async (status, expectedStatus) => {
  const database = await createTestDatabase();
  const planId = await addPlan(database, status);

  await reopenPlan(database, planId);

  expect(await findPlan(database, planId)).toMatchObject({ status: expectedStatus });
});

it('does not reopen a plan that has another session', async () => {
  const database = await createTestDatabase();
  const planId = await addPlan(database, 'done');
  await createSession(database, { ...buildSessionFields({ planId }), id: createUuid() }, []);

  await reopenPlan(database, planId);

  expect(await findPlan(database, planId)).toMatchObject({ status: 'done' });
});

it.each([
  ['markPlanDone', markPlanDone, 'planned'],
  ['reopenPlan', reopenPlan, 'done'],
] as const)('%s skips a plan that the rider may not complete', async (_name, changeStatus, status) => {
  const database = await createTestDatabase();
  const planId = await addPlan(database, status, createUuid());

  await changeStatus(database, planId);

  expect(await findPlan(database, planId)).toMatchObject({ status });
});

it.each([
  ['markPlanDone', markPlanDone],
  ['reopenPlan', reopenPlan],
])('%s queues no mutation for a deleted plan', async (_name, changeStatus) => {
  const database = await createTestDatabase();

  await changeStatus(database, createUuid());

  expect(await database.orm.$count(syncQueue)).toBe(0);
});
