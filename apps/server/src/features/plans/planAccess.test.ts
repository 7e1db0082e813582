import { findHorse } from '@ride/client/horses/horseQueries';
import { findPlan, listPlanSessions } from '@ride/client/plans/planQueries';
import { createPlan, deletePlan, setPlanStatus, updatePlan } from '@ride/client/plans/planWrites';
import type { AccessRole } from '@ride/core/access/access';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createRider, createSyncedHorse, createSyncedSession, grantAccess } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { calendarAccess, horseAccess } from '../sharing/accessSchema';
import { plans } from './planSchema';

const server = await setUpTestServer();

type Role = AccessRole | 'calendar_trainer' | 'none';
type GrantState = 'invited' | 'granted' | 'revoked';

async function setGrantState(grantId: string, state: GrantState) {
  const isHorseGrant = eq(horseAccess.id, grantId);
  const isCalendarGrant = eq(calendarAccess.id, grantId);
  if (state === 'invited') {
    await server.database.update(horseAccess).set({ grantedAt: null }).where(isHorseGrant);
    await server.database.update(calendarAccess).set({ grantedAt: null }).where(isCalendarGrant);
  }
  if (state === 'revoked') {
    await server.database.update(horseAccess).set({ endedAt: TEST_INSTANT }).where(isHorseGrant);
    await server.database.delete(calendarAccess).where(isCalendarGrant);
  }
}

/** An owner with a ridden horse plan and a completed fitness plan, and an actor with `role`. */
async function createScenario(role: Role | 'owner', state: GrantState) {
  const owner = await createRider(server);
  const actor = role === 'owner' ? owner : await createRider(server);
  const horseId = await createSyncedHorse(owner);
  const horseFields = { ...buildPlanDetails({ horseId }), ownerId: owner.userId };
  const fitnessFields = { ...buildPlanDetails({ activityType: 'run' }), ownerId: owner.userId };
  const horsePlan = { id: await createPlan(owner.database, horseFields), fields: horseFields };
  const fitnessPlan = { id: await createPlan(owner.database, fitnessFields), fields: fitnessFields };
  await createSyncedSession(owner, { planId: horsePlan.id, horseId });
  await createSyncedSession(owner, { planId: fitnessPlan.id, kind: 'run' });
  if (role !== 'owner' && role !== 'none') {
    const horseGrant = role === 'calendar_trainer' ? undefined : { horseId, role };
    const grantId = await grantAccess(server, owner, actor, horseGrant);
    if (state === 'revoked') await actor.sync();
    await setGrantState(grantId, state);
  }
  return { actor, horseId, horsePlan, fitnessPlan };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function findStoredPlan(planId: string) {
  const [plan] = await server.database.select().from(plans).where(eq(plans.id, planId));
  return plan;
}

/** Attempts every operation through the actor's phone, and names those that took effect on the server. */
async function listPermittedOperations({ actor }: Scenario, { id, fields }: Scenario['horsePlan']) {
  await actor.sync();
  const isVisible = (await findPlan(actor.database, id)) !== null;
  const hasResult = (await listPlanSessions(actor.database, id)).length > 0;

  const createdId = await createPlan(actor.database, fields);
  await updatePlan(actor.database, id, { title: 'Edited' });
  await setPlanStatus(actor.database, id, 'done');
  await actor.sync();
  const editedPlan = await findStoredPlan(id);
  const createdPlan = await findStoredPlan(createdId);

  await deletePlan(actor.database, createdId);
  await deletePlan(actor.database, id);
  await actor.sync();
  const outcomes = {
    see: isVisible,
    seeResult: hasResult,
    complete: editedPlan?.status === 'done',
    create: createdPlan !== undefined,
    edit: editedPlan?.title === 'Edited',
    deleteAuthored: createdPlan !== undefined && (await findStoredPlan(createdId)) === undefined,
    deleteOwners: (await findStoredPlan(id)) === undefined,
  };
  return Object.entries(outcomes).flatMap(([operation, isPermitted]) => (isPermitted ? [operation] : []));
}

const OWNER_OPERATIONS = ['see', 'seeResult', 'complete', 'create', 'edit', 'deleteAuthored', 'deleteOwners'];
const TRAINER_OPERATIONS = ['see', 'seeResult', 'create', 'edit', 'deleteAuthored'];

describe.each([
  ['owner', 'granted', OWNER_OPERATIONS, OWNER_OPERATIONS],
  ['co_rider', 'granted', ['see', 'seeResult', 'complete'], []],
  ['trainer', 'granted', TRAINER_OPERATIONS, []],
  ['calendar_trainer', 'granted', TRAINER_OPERATIONS, TRAINER_OPERATIONS],
  ['none', 'granted', [], []],
  ['co_rider', 'invited', [], []],
  ['trainer', 'invited', [], []],
  ['calendar_trainer', 'invited', [], []],
  ['co_rider', 'revoked', [], []],
  ['trainer', 'revoked', [], []],
  ['calendar_trainer', 'revoked', [], []],
] as const)('role %s, %s', (role, state, expectedForHorse, expectedForFitness) => {
  it(`permits [${expectedForHorse.join(', ')}] on the horse's plan`, async () => {
    const scenario = await createScenario(role, state);

    expect(await listPermittedOperations(scenario, scenario.horsePlan)).toEqual(expectedForHorse);
  });

  it(`permits [${expectedForFitness.join(', ')}] on the owner's fitness plan`, async () => {
    const scenario = await createScenario(role, state);

    expect(await listPermittedOperations(scenario, scenario.fitnessPlan)).toEqual(expectedForFitness);
  });
});

it.each([
  ['invited', undefined],
  ['granted', 'name_only'],
  ['revoked', undefined],
] as const)(
  'gives a calendar trainer who is %s the horse projection %s',
  async (state, expectedProjection) => {
    const { actor, horseId } = await createScenario('calendar_trainer', state);

    await actor.sync();

    expect((await findHorse(actor.database, horseId))?.projection).toBe(expectedProjection);
  },
);

it('gives a calendar trainer the plan_result projection of a session', async () => {
  const { actor, horsePlan } = await createScenario('calendar_trainer', 'granted');

  await actor.sync();

  expect(await listPlanSessions(actor.database, horsePlan.id)).toMatchObject([
    { projection: 'plan_result', distanceM: 0, elapsedSec: 1800 },
  ]);
});
