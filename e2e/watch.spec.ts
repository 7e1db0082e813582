import { expect, test } from './support/fixtures';
import { saveRecording, simulateStretches, startRide } from './support/recording';

test('ends a ride of the phone from the watch, and adds the watch’s heart rate to it', async ({
  rider,
  openPhone,
}) => {
  const phone = await openPhone(rider);
  await phone.panel.getByLabel('Watch paired').check();
  await startRide(phone);
  await simulateStretches(phone, ['trot', 120]);

  await phone.pressPanelButton('End on watch');
  await saveRecording(phone);

  await expect(phone.getControl(/^Heart rate chart/, 'img')).toBeVisible();
});
