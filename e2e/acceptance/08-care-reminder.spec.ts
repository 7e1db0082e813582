import { createSyncedHorse } from '@ride/server/test/factories';
import { expect, test } from '../support/fixtures';
import { openHorse } from '../support/horseSteps';

test('a farrier visit due in 7 days with a 3-day lead time notifies in 4 days at 09:00', async ({
  rider,
  openPhone,
}) => {
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await openHorse(phone, 'Juniper');
  await phone.pressControl('Add care');
  await phone.fillField('Next due', '2027-05-21');
  await phone.fillField('Remind me', '3');
  await phone.pressControl('Save entry');
  await expect(phone.panel.getByLabel('Scheduled notifications')).toHaveText(
    '2027-05-18 09:00 Farrier due in 3 days',
  );
  await phone.goBack();

  await phone.setDate('2027-05-18T09:00');
  await phone.pressPanelButton('Farrier due in 3 days');

  await expect(phone.getText('Due Fri 21 May')).toBeVisible();
});
