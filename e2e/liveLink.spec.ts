import { expect, test } from './support/fixtures';
import { finishRecording, simulateStretches, startRide } from './support/recording';

test('shows the position on the live link except while the ride is finished', async ({
  rider,
  openPhone,
  request,
}) => {
  const phone = await openPhone(rider);
  await startRide(phone);
  await simulateStretches(phone, ['trot', 60]);
  await phone.pressControl('Live link');
  await phone.pressControl('Share a live link');
  await phone.getText('Your link is live').waitFor();
  const url = await phone.page.evaluate(() => window.device.links.outgoingLinks[0]?.url ?? '');
  const getPageText = async () => (await request.get(url)).text();
  expect(await getPageText()).toContain('Last position');

  await phone.goBack();
  await finishRecording(phone);

  await expect.poll(getPageText).toContain('has finished');

  await phone.pressControl('Resume');

  await expect.poll(getPageText).toContain('Last position');
});
