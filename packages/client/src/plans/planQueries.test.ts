import type { PlanDetails } from '@ride/core/plans/plan';
import { buildHorseFields } from '@ride/core/test/factories';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import { v4 as createUuid } from 'uuid';
import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import type { ClientDatabase } from '../database/ClientDatabase';
import { createHorse } from '../horses/horseWrites';
import { getTimelinePlans, listCalendarPlans, listUpcomingPlanSteps } from './planQueries';
import { createPlan, setPlanStatus } from './planWrites';

const TODAY = '2027-05-14';
const MAY = { startDate: '2027-05-01', endDate: '2027-05-31' };

function addPlan(database: ClientDatabase, overrides: Partial<PlanDetails>, ownerId = database.accountId) {
  return createPlan(database, { ...buildPlanDetails(overrides), ownerId });
}

it('lists the plans of today and tomorrow on the Timeline', async () => {
  const database = await createTestDatabase();
  for (const date of ['2027-05-13', TODAY, '2027-05-15', '2027-05-16']) await addPlan(database, { date });

  const { plans } = await getTimelinePlans(database, { type: 'all' }, TODAY);

  expect(plans).toMatchObject([{ date: TODAY }, { date: '2027-05-15' }]);
});

it('summarizes the plans after tomorrow on the Timeline', async () => {
  const database = await createTestDatabase();
  for (const date of ['2027-05-15', '2027-05-16', '2027-06-01']) await addPlan(database, { date });

  const { later } = await getTimelinePlans(database, { type: 'all' }, TODAY);

  expect(later).toEqual({ planCount: 2, firstDate: '2027-05-16' });
});

it.each(['done', 'skipped'] as const)('omits a %s plan from the Timeline', async (status) => {
  const database = await createTestDatabase();
  await setPlanStatus(database, await addPlan(database, { date: TODAY }), status);

  expect(await getTimelinePlans(database, { type: 'all' }, TODAY)).toEqual({ plans: [], later: null });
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
