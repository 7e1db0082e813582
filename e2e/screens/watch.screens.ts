import { createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('a watch ride without the phone', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await phone.panel.getByLabel('Watch paired').check();
  await phone.panel.getByLabel('Phone out of range').check();
  for (const label of ['Start on Juniper', 'Ride 20 minutes', 'End on watch'])
    await phone.pressPanelButton(label);
  await phone.panel.getByLabel('Phone out of range').uncheck();
  await phone.pressControl(/Morning ride/);
  await phone.getControl(/^Heart rate chart/, 'img').waitFor();
  await captureScreen(phone, 'session', 'watch-processing');
});

test('the watch in Record setup', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await phone.openTab('Record');
  await phone.page.evaluate(() => window.device.watchSession.setStatus('not_installed'));
  await phone.getText('Not installed').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'record-setup', 'watch-not-installed');
});

test('Apple Health in Settings', async ({ rider, openPhone }) => {
  await createSyncedSession(rider);
  const phone = await openPhone(rider);
  await phone.panel.getByLabel('Fail Health writes').check();
  await phone.pressControl('Settings');
  await phone.pressControl('Apple Health', 'switch');
  await phone
    .getText('1 session still to save')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'settings', 'health-pending');

  await phone.panel.getByLabel('Deny Apple Health').check();
  await phone.pressControl(/^Apple Health/);
  await phone.getText('Allow access in Health').waitFor();
  await captureScreen(phone, 'settings', 'health-denied');
});
