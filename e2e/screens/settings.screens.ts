import { createRider, createSyncedSession } from '@ride/server/test/factories';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('settings', async ({ server, openPhone }) => {
  const rider = await createRider(server, { handle: 'maya_rides' });
  await createSyncedSession(rider);
  const phone = await openPhone(rider);
  await phone.pressControl('Settings');
  await phone.getText('Appearance').waitFor();
  await captureScreen(phone, 'settings', 'top');
  await phone.getText('About').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings', 'bottom');

  await phone.pressControl('Sign out');
  await phone.getText('Sign out?').waitFor();
  await captureScreen(phone, 'settings', 'sign-out');
  await phone.pressDialogButton('Cancel');

  await phone.pressControl(/@maya_rides/);
  await captureScreen(phone, 'profile', 'editing');
  await phone.goBack();

  await phone.pressControl(/^Password/);
  await captureScreen(phone, 'password', 'empty');
  await phone.goBack();

  await phone.pressControl('Licences');
  await captureScreen(phone, 'licences', 'list');
  await phone.pressControl(/^Phosphor/);
  await captureScreen(phone, 'licences', 'text');
  await phone.goBack();
  await phone.goBack();

  await phone.pressControl('Delete account');
  await phone.getText('Sessions and routes').waitFor();
  await captureScreen(phone, 'delete-account', 'populated');

  await phone.setAirplaneMode(true);
  await phone.getText(/Connect to delete/).waitFor();
  await captureScreen(phone, 'delete-account', 'offline');
});

test('settings with long names, imperial units, a password and Apple', async ({ server, openPhone }) => {
  const rider = await createRider(server, {
    displayName: 'Alexandra Josephine Montgomery-Fitzwilly',
    handle: 'alexandra_montgomery_ftz',
  });
  const phone = await openPhone({ ...rider, locale: 'en-US' });
  await phone.pressControl('Settings');
  await phone.pressControl('Private rides', 'switch');
  await captureScreen(phone, 'settings', 'long-name');

  await phone.pressControl(/@alexandra/);
  await phone.fillField('Handle', 'alex rides');
  await phone.pressControl('Save profile');
  await phone.getText(/Use only the letters/).waitFor();
  await captureScreen(phone, 'profile', 'invalid');
  await phone.goBack();
  await phone.pressDialogButton('Discard');

  await phone.pressControl(/^Password/);
  await phone.fillField('New password', 'bridle path 42');
  await phone.pressControl('Save password');
  await phone.pressDialogButton('OK');
  await phone.pressControl(/^Sign in with Apple/);
  await phone.getText(/^Linked$/).waitFor();
  await captureScreen(phone, 'settings', 'linked');
});
