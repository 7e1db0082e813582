import { updateHorse } from '@ride/client/horses/horseWrites';
import { listTrainedRiders, listTrainedRidersWithPlans } from '@ride/client/plans/trainerQueries';
import { expect, it } from 'vitest';
import { createRider, createSyncedHorse, grantAccess } from '../../../test/factories';
import { createSyncedPlan } from '../../../test/planFactories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

async function createHorseWithTrainer() {
  const [rider, trainer] = [await createRider(server), await createRider(server)];
  const horseId = await createSyncedHorse(rider);
  await grantAccess(server, rider, trainer, { horseId, role: 'trainer' });
  return { rider, trainer, horseId };
}

it('lists the owner of a trained horse, without their calendar', async () => {
  const { rider, trainer, horseId } = await createHorseWithTrainer();

  await trainer.sync();

  expect(await listTrainedRiders(trainer.database)).toMatchObject([
    { id: rider.userId, isCalendarShared: false, trainedHorses: [{ id: horseId }] },
  ]);
});

it('omits a rider whose only trained horse is archived', async () => {
  const { rider, trainer, horseId } = await createHorseWithTrainer();
  await updateHorse(rider.database, horseId, { isArchived: true });
  await rider.sync();

  await trainer.sync();

  expect(await listTrainedRiders(trainer.database)).toEqual([]);
});

it('lets a calendar trainer assign only the horses that the rider’s plans name', async () => {
  const [rider, trainer] = [await createRider(server), await createRider(server)];
  await grantAccess(server, rider, trainer);
  await createSyncedHorse(rider, { name: 'Atlas' });
  await createSyncedPlan(rider, { horseId: await createSyncedHorse(rider, { name: 'Juniper' }) });

  await trainer.sync();

  expect(await listTrainedRiders(trainer.database)).toMatchObject([
    { assignableHorses: [{ name: 'Juniper' }] },
  ]);
});

it('shows a co-rider’s plan for a trained horse on the owner’s calendar', async () => {
  const { rider, trainer, horseId } = await createHorseWithTrainer();
  const coRider = await createRider(server);
  await grantAccess(server, rider, coRider, { horseId, role: 'co_rider' });
  const planId = await createSyncedPlan(coRider, { horseId });

  await trainer.sync();

  expect(
    await listTrainedRidersWithPlans(trainer.database, { startDate: '2027-05-14', endDate: '2027-05-14' }),
  ).toMatchObject([{ id: rider.userId, plans: [{ id: planId }] }]);
});
