import { expect, test } from '../support/fixtures';
import { finishRecording, saveRecording, simulateStretches, startRide } from '../support/recording';

test('records gaits with a "no route" notice when location is denied', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.panel.getByLabel('Deny location').check();

  await startRide(phone);
  await simulateStretches(phone, ['trot', 60]);
  await expect(phone.getControl('No route', 'heading')).toBeVisible();
  await finishRecording(phone);
  await saveRecording(phone);

  await expect(phone.getText(/^No route/)).toBeVisible();
  await expect(phone.getControl('Gaits: Trot 1:00', 'img')).toBeVisible();
});
