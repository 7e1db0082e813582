import { createRider, grantAccess } from '@ride/server/test/factories';
import { expect, test } from '../support/fixtures';

test('shows a trainer’s plan for tomorrow on the rider’s calendar', async ({ server, rider, openPhone }) => {
  const trainer = await createRider(server, { displayName: 'Ingrid Holm' });
  await grantAccess(server, rider, trainer);
  const riderPhone = await openPhone(rider);
  const trainerPhone = await openPhone(trainer);

  await trainerPhone.openTab('Plans');
  await trainerPhone.pressControl(/^Your riders/);
  await trainerPhone.pressControl(/^Maya Reed/);
  await trainerPhone.pressControl('Nothing planned. Plan Saturday 15 May');
  await trainerPhone.pressControl(/^Trot intervals/);
  await trainerPhone.pressControl('Save plan');
  await riderPhone.openTab('Plans');
  await riderPhone.pressControl(/^Saturday 15 May/, 'radio');

  await expect(async () => {
    await riderPhone.returnToForeground();
    await expect(riderPhone.getControl(/^Trot intervals.*from Ingrid Holm/)).toBeVisible({ timeout: 2000 });
  }).toPass();
});
