import { expect, test } from '../support/fixtures';
import { finishRecording, pressStart, saveRecording, simulateStretches } from '../support/recording';

test('writes a completed run to the health store with its distance and unpaused duration', async ({
  rider,
  openPhone,
}) => {
  const phone = await openPhone(rider);
  await phone.openTab('Record');
  await phone.pressControl('Fitness', 'radio');
  await phone.pressControl(/^Run/, 'radio');
  await pressStart(phone);
  await simulateStretches(phone, ['running', 180]);
  await phone.pressControl('Pause');
  await phone.getControl('Resume').waitFor();
  await simulateStretches(phone, ['halt', 60]);
  await phone.pressControl('Resume');
  await phone.getControl('Pause').waitFor();
  await simulateStretches(phone, ['running', 120]);
  await finishRecording(phone);

  await saveRecording(phone);

  const distanceLabel = await phone
    .getControl(/^Distance: [\d.]+ km$/, 'group')
    .last()
    .getAttribute('aria-label');
  const distance = distanceLabel?.replace('Distance: ', '');
  const workouts = phone.panel.getByRole('list', { name: 'Health workouts' }).getByRole('listitem');
  await expect(workouts).toHaveText([new RegExp(`^run, ${String(distance)}, 5:00, \\d{3} route points$`)]);
});
