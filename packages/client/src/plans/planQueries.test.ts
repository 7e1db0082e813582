import type { PlanDetails } from '@ride/core/plans/plan';
import { buildHorseFields } from '@ride/core/test/factories';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import { v4 as createUuid } from 'uuid';
import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import type { ClientDatabase } from '../database/ClientDatabase';
import { createHorse } from '../horses/horseWrites';
import { syncQueue } from '../sync/syncSchema';
import { findPlan, getTimelinePlans, listCalendarPlans, listUpcomingPlanSteps } from './planQueries';
import { createPlan, markPlanDone, setPlanStatus } from './planWrites';

const TODAY = '2027-05-14';
const MAY = { startDate: '2027-05-01', endDate: '2027-05-31' };

function addPlan(database: ClientDatabase, overrides: Partial<PlanDetails>, ownerId = database.accountId) {
  return createPlan(database, { ...buildPlanDetails(overrides), ownerId });
}

it('lists open plans through tomorrow and counts the later ones', async () => {
  const database = await createTestDatabase();
  for (const date of ['2027-05-13', TODAY, '2027-05-15', '2027-05-20', '2027-06-01'])
    await addPlan(database, { date });
  await setPlanStatus(database, await addPlan(database, { date: TODAY }), 'done');

  expect(await getTimelinePlans(database, { type: 'all' }, TODAY)).toMatchObject({
    plans: [{ date: TODAY }, { date: '2027-05-15' }],
    later: { planCount: 2, firstDate: '2027-05-20' },
  });
});

it.each([
  ['all', ['Ride', 'Run']],
  ['fitness', ['Run']],
  ['horse', ['Ride']],
] as const)('lists the plans of scope %s as %j', async (type, expectedTitles) => {
  const database = await createTestDatabase();
  const horseId = await createHorse(database, buildHorseFields());
  await addPlan(database, { title: 'Ride', horseId });
  await addPlan(database, { title: 'Run', activityType: 'run' });

  const { plans } = await getTimelinePlans(database, { type, horseId }, TODAY);

  expect(plans.map(({ title }) => title)).toEqual(expectedTitles);
});

it('keeps a trained rider’s plans off the trainer’s own calendar', async () => {
  const database = await createTestDatabase();
  await addPlan(database, {}, createUuid());

  expect(await listCalendarPlans(database, database.accountId, MAY)).toEqual([]);
});

it('shows a co-rider’s plan on the calendar of the horse’s owner', async () => {
  const database = await createTestDatabase();
  await addPlan(database, { horseId: await createHorse(database, buildHorseFields()) }, createUuid());

  expect(await listCalendarPlans(database, database.accountId, MAY)).toMatchObject([
    { horse: { name: 'Juniper' } },
  ]);
});

it('does not count a co-rider’s plan toward the rider’s planned load', async () => {
  const database = await createTestDatabase();
  await addPlan(database, { horseId: await createHorse(database, buildHorseFields()) }, createUuid());

  expect(await listUpcomingPlanSteps(database, { type: 'all' }, MAY)).toEqual([]);
});

it('marks a plan done inside a transaction', async () => {
  const database = await createTestDatabase();
  const planId = await addPlan(database, {});

  await database.write((transaction) => markPlanDone(transaction, planId));

  expect(await findPlan(database, planId)).toMatchObject({ status: 'done' });
});

it('queues no mutation when the plan to mark done no longer exists', async () => {
  const database = await createTestDatabase();

  await markPlanDone(database, createUuid());

  expect(await database.orm.$count(syncQueue)).toBe(0);
});
