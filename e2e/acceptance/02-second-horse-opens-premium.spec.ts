import { createRider, createSyncedHorse } from '@ride/server/test/factories';
import { EXPIRED_TRIAL } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';

test('opens Premium when a free rider with one horse adds a second', async ({ server, openPhone }) => {
  const rider = await createRider(server, EXPIRED_TRIAL);
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await phone.openTab('Horses');
  await phone.getControl(/Juniper/).waitFor();

  await phone.pressControl('Add horse');

  await expect(phone.getControl('Room for every horse', 'heading')).toBeVisible();
  await expect(phone.getControl('Subscribe')).toBeVisible();
});
