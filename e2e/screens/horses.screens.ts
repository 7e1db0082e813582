import { createSyncedHorse } from '@ride/server/test/factories';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('horse list and form of a new rider', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.openTab('Horses');
  await phone.getText('Who do you ride?').waitFor();
  await captureScreen(phone, 'horses', 'empty');

  await phone.pressControl('Add your horse');
  await phone.pressControl('Save horse');
  await phone.getText('Enter your horse’s name.').waitFor();
  await captureScreen(phone, 'horse-form', 'invalid');
});

test('horse list with horses', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider, { breed: 'Irish Sport Horse' });
  const phone = await openPhone(rider);
  await phone.openTab('Horses');
  await phone.getControl(/Juniper/).waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'horses', 'offline');
});
