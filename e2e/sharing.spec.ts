import { createRider, createSyncedHorse } from '@ride/server/test/factories';
import { expect, test } from './support/fixtures';
import { openHorse } from './support/horseSteps';

test('an invited co-rider accepts and gets the horse', async ({ server, rider, openPhone }) => {
  await createSyncedHorse(rider);
  const coRider = await createRider(server, { displayName: 'Sam Okafor' });
  const ownerPhone = await openPhone(rider);
  await openHorse(ownerPhone, 'Juniper');
  await ownerPhone.pressControl('Invite someone to Juniper');
  await ownerPhone.fillField('Their handle', coRider.handle);
  await ownerPhone.pressControl('Send invitation');
  await ownerPhone.getText('Invited as co-rider').waitFor();

  const coRiderPhone = await openPhone(coRider);
  await coRiderPhone.pressControl('Accept');
  await coRiderPhone.openTab('Horses');

  await expect(coRiderPhone.getControl(/^Juniper/)).toBeVisible();
});
