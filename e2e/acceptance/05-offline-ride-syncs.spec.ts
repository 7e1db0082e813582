import { sessions } from '@ride/client/sessions/sessionSchema';
import { expect, test } from '../support/fixtures';
import { recordRide } from '../support/recording';

test('syncs a ride that was saved in airplane mode within a minute of reconnecting', async ({
  rider,
  openPhone,
}) => {
  const phone = await openPhone(rider);
  await phone.setAirplaneMode(true);
  await recordRide(phone, ['trot', 600]);
  await expect(phone.getText(/^Pending$/)).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(phone.getText(/^Synced$/)).toBeVisible({ timeout: 60_000 });
  await rider.sync();
  const rowsOnSecondPhone = await rider.database.orm.select().from(sessions);
  expect(rowsOnSecondPhone).toMatchObject([{ elapsedSec: 600, isTrackStored: true }]);
});
