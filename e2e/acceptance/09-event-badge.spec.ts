import { createTestEvent } from '@ride/server/test/challengeFactories';
import { createSyncedHorse } from '@ride/server/test/factories';
import { openChallenges } from '../support/community';
import { expect, test } from '../support/fixtures';
import { recordRide } from '../support/recording';

test('shows the badge once, offline, after a 10.2 km ride, and lists the event under Past after its end', async ({
  server,
  rider,
  openPhone,
}) => {
  await createSyncedHorse(rider);
  await createTestEvent(server, { title: 'Bluebell Weekend', targetValue: 10, endsOn: '2027-05-16' });
  const phone = await openPhone(rider);
  await openChallenges(phone, 'Events');
  await phone.pressControl('Join Bluebell Weekend');
  await phone.getText('10.0 km to go').waitFor();
  await phone.goBack();
  await phone.setAirplaneMode(true);

  await recordRide(phone, ['canter', 1898]);

  await expect(phone.getText('Challenge complete')).toBeVisible();
  await expect(phone.getText('You and Juniper rode 10.2 km.')).toBeVisible();

  await phone.pressControl('Done');
  await phone.setAirplaneMode(false);
  await phone.setDate('2027-05-17T09:00');
  await phone.restartApp();
  await openChallenges(phone, 'Past');

  await expect(phone.getControl(/Bluebell Weekend.*10\.2 of 10 km.*Completed/)).toBeVisible();
  await expect(phone.getText('Challenge complete')).toHaveCount(0);
  await phone.pressControl('Active', 'radio');
  await expect(phone.getText('Bluebell Weekend')).toHaveCount(0);
});
