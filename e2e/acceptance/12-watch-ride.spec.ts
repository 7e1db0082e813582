import { createSyncedHorse } from '@ride/server/test/factories';
import { expect, test } from '../support/fixtures';

test('shows a ride started and ended on the watch as a saved session with a heart-rate chart', async ({
  rider,
  openPhone,
}) => {
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await phone.panel.getByLabel('Watch paired').check();
  await phone.pressPanelButton('Start on Juniper');
  await phone.pressPanelButton('Ride 20 minutes');

  await phone.pressPanelButton('End on watch');

  await phone.pressControl(/Morning ride.*Juniper/);
  await expect(phone.getControl(/^Heart rate chart: average \d+/, 'img')).toBeVisible();
  await expect(phone.getControl(/^Calories: 12\d kcal$/, 'group')).toBeVisible();
  await expect(phone.getControl(/^Gaits: .*Walk.*Trot/, 'img').first()).toBeVisible();
});
