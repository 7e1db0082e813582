import { createSyncedHorse } from '@ride/server/test/factories';
import { expect, test } from '../support/fixtures';
import { recordRide } from '../support/recording';

test('shows both gaits and 1 transition after a minute of walk and a minute of trot', async ({
  rider,
  openPhone,
}) => {
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);

  await recordRide(phone, ['walk', 60], ['trot', 60]);

  const aboutOneMinute = '(0:59|1:00|1:01)';
  const gaitBarName = new RegExp(`^Gaits: Walk ${aboutOneMinute}, Trot ${aboutOneMinute}$`);
  await expect(phone.getControl(gaitBarName, 'img')).toBeVisible();
  await expect(phone.getText(/^1 transition$/)).toBeVisible();
});
