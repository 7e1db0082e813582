import { findHorse } from '@ride/client/horses/horseQueries';
import { findPlan, listPlanSessions, listPlanTemplates } from '@ride/client/plans/planQueries';
import {
  createPlan,
  createPlanTemplate,
  deletePlan,
  deletePlanTemplate,
  updatePlan,
} from '@ride/client/plans/planWrites';
import { listRejectedMutations } from '@ride/client/sync/syncQueries';
import { enqueueMutation } from '@ride/client/sync/writeMutation';
import type { PlanFields } from '@ride/core/plans/plan';
import { computePlanCompliance } from '@ride/core/plans/planCompliance';
import { createPlanGuide, listPlanStepRanges } from '@ride/core/plans/planGuide';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createHeadlessPhone, type HeadlessPhone } from '../../../dev/createHeadlessPhone';
import { createRider, createSyncedHorse, createSyncedSession, grantAccess } from '../../../test/factories';
import { createSyncedPlan } from '../../../test/planFactories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { users } from '../accounts/accountSchema';
import { blocks } from '../friends/friendSchema';
import { horseAccess } from '../sharing/accessSchema';

const server = await setUpTestServer();

async function createRiderWithCalendarTrainer() {
  const rider = await createRider(server);
  const trainer = await createRider(server);
  await grantAccess(server, rider, trainer);
  return { rider, trainer };
}

/** A co-rider's own plan for a shared horse, which the horse's owner rode before revoking the grant. */
async function createPlanOfFormerCoRider() {
  const { rider: coRider, trainer } = await createRiderWithCalendarTrainer();
  const owner = await createRider(server);
  const horseId = await createSyncedHorse(owner);
  const grantId = await grantAccess(server, owner, coRider, { horseId, role: 'co_rider' });
  const planId = await createSyncedPlan(coRider, { horseId });
  await createSyncedSession(owner, { horseId, planId });
  await server.database.update(horseAccess).set({ endedAt: TEST_INSTANT }).where(eq(horseAccess.id, grantId));
  await Promise.all([owner.sync(), coRider.sync(), trainer.sync()]);
  return { owner, coRider, trainer, horseId, planId };
}

async function listRejectionCodes(phone: HeadlessPhone) {
  await phone.sync();
  return (await listRejectedMutations(phone.database)).map(({ code }) => code);
}

it('rejects a plan for a horse that the rider has no access to', async () => {
  const horseId = await createSyncedHorse(await createRider(server));
  const rider = await createRider(server);

  await createPlan(rider.database, { ...buildPlanDetails({ horseId }), ownerId: rider.userId });

  expect(await listRejectionCodes(rider)).toEqual(['forbidden']);
});

it('rejects a calendar trainer’s plan for a horse that no visible plan names', async () => {
  const { rider, trainer } = await createRiderWithCalendarTrainer();
  const horseId = await createSyncedHorse(rider);
  const planId = await createSyncedPlan(trainer, { ownerId: rider.userId });

  await updatePlan(trainer.database, planId, { horseId });

  expect(await listRejectionCodes(trainer)).toEqual(['forbidden']);
});

it('rejects a trainer’s own horse in a rider’s plan', async () => {
  const { rider, trainer } = await createRiderWithCalendarTrainer();
  const horseId = await createSyncedHorse(trainer);

  await createPlan(trainer.database, { ...buildPlanDetails({ horseId }), ownerId: rider.userId });

  expect(await listRejectionCodes(trainer)).toEqual(['forbidden']);
});

it.each<Partial<PlanFields>>([{ horseId: null }, { activityType: 'run' }])(
  'rejects a horse trainer’s change %o, which detaches the plan from the horse',
  async (changes) => {
    const [owner, trainer] = [await createRider(server), await createRider(server)];
    const horseId = await createSyncedHorse(owner);
    await grantAccess(server, owner, trainer, { horseId, role: 'trainer' });
    const planId = await createSyncedPlan(owner, { horseId });

    await updatePlan(trainer.database, planId, changes);

    expect(await listRejectionCodes(trainer)).toEqual(['forbidden']);
  },
);

it('rejects a plan that reuses the id of a deleted plan with another rider’s session', async () => {
  const { rider, trainer } = await createRiderWithCalendarTrainer();
  const planId = await createSyncedPlan(rider);
  await deletePlan(rider.database, planId);
  await createSyncedSession(rider, { planId });
  const fields = { ...buildPlanDetails(), ownerId: rider.userId };

  await enqueueMutation(trainer.database, { type: 'plan.create', rowId: planId, fields });

  expect(await listRejectionCodes(trainer)).toEqual(['forbidden']);
});

it('does not attach an unrelated rider’s session to a plan', async () => {
  const rider = await createRider(server);
  const planId = await createSyncedPlan(rider);
  await createSyncedSession(await createRider(server), { planId });

  await rider.sync();

  expect(await listPlanSessions(rider.database, planId)).toEqual([]);
});

it('does not attach a session that names the plan’s horse without access to it', async () => {
  const rider = await createRider(server);
  const horseId = await createSyncedHorse(rider);
  const planId = await createSyncedPlan(rider, { horseId });
  await createSyncedSession(await createRider(server), { planId, horseId });

  await rider.sync();

  expect(await listPlanSessions(rider.database, planId)).toEqual([]);
});

it('keeps a former co-rider’s own plan without the horse', async () => {
  const { coRider, planId } = await createPlanOfFormerCoRider();

  expect(await findPlan(coRider.database, planId)).toMatchObject({ horse: null });
});

it('removes the owner’s session from a former co-rider’s plan', async () => {
  const { coRider, planId } = await createPlanOfFormerCoRider();

  expect(await listPlanSessions(coRider.database, planId)).toEqual([]);
});

it('removes a former co-rider’s plan from the horse’s owner', async () => {
  const { owner, planId } = await createPlanOfFormerCoRider();

  expect(await findPlan(owner.database, planId)).toBeNull();
});

it('removes the horse’s name from a former co-rider’s trainer', async () => {
  const { trainer, horseId } = await createPlanOfFormerCoRider();

  expect(await findHorse(trainer.database, horseId)).toBeNull();
});

it('hides the plan of a blocked rider who co-rides the same horse', async () => {
  const [owner, rider, blockedRider] = [
    await createRider(server),
    await createRider(server),
    await createRider(server),
  ];
  const horseId = await createSyncedHorse(owner);
  await grantAccess(server, owner, rider, { horseId, role: 'co_rider' });
  await grantAccess(server, owner, blockedRider, { horseId, role: 'co_rider' });
  const planId = await createSyncedPlan(blockedRider, { horseId });
  await server.database.insert(blocks).values({ blockerId: rider.userId, blockedId: blockedRider.userId });

  await rider.sync();

  expect(await findPlan(rider.database, planId)).toBeNull();
});

it('keeps a plan whose author deleted their account', async () => {
  const { rider, trainer } = await createRiderWithCalendarTrainer();
  const planId = await createSyncedPlan(trainer, { ownerId: rider.userId });
  await server.database.delete(users).where(eq(users.id, trainer.userId));

  await rider.sync();

  expect(await findPlan(rider.database, planId)).toMatchObject({ ownerId: rider.userId, authorName: null });
});

it('keeps each result with its step when the trainer reorders the steps during the ride', async () => {
  const { rider, trainer } = await createRiderWithCalendarTrainer();
  const details = buildPlanDetails();
  const planId = await createSyncedPlan(rider, details);
  const guide = createPlanGuide({ ...details, id: planId });
  await updatePlan(trainer.database, planId, { steps: [...details.steps].reverse() });
  await trainer.sync();

  const planStepRanges = listPlanStepRanges(guide, { offsetSec: 1800, pauses: [] });
  await createSyncedSession(rider, { planId, planStepRanges });
  await trainer.sync();

  expect((await listPlanSessions(trainer.database, planId)).map(computePlanCompliance)).toMatchObject([
    {
      stepResults: [
        { step: { gait: 'walk' }, achievedSec: 900 },
        { step: { gait: 'trot' }, achievedSec: 300 },
        { step: { gait: 'canter' }, achievedSec: 0 },
      ],
    },
  ]);
});

it('brings a template to the rider’s second phone', async () => {
  const rider = await createRider(server);
  const secondPhone = await createHeadlessPhone(server, rider.userId);
  await createPlanTemplate(rider.database, buildPlanDetails());

  await rider.sync();
  await secondPhone.sync();

  expect(await listPlanTemplates(secondPhone.database)).toMatchObject([{ title: 'Transitions on a circle' }]);
});

it('does not give a rider’s template to their trainer', async () => {
  const { rider, trainer } = await createRiderWithCalendarTrainer();
  await createPlanTemplate(rider.database, buildPlanDetails());

  await rider.sync();
  await trainer.sync();

  expect(await listPlanTemplates(trainer.database)).toEqual([]);
});

it('does not let another user delete a template', async () => {
  const { rider, trainer } = await createRiderWithCalendarTrainer();
  await createPlanTemplate(rider.database, buildPlanDetails());
  await rider.sync();

  for (const { id } of await listPlanTemplates(rider.database))
    await deletePlanTemplate(trainer.database, id);
  await trainer.sync();
  await rider.sync();

  expect(await listPlanTemplates(rider.database)).toHaveLength(1);
});
