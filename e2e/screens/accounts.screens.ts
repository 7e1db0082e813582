import { randomUUID } from 'node:crypto';
import { revokeTokenFamily } from '@ride/server/features/accounts/refreshTokens';
import { getDifferentCode, requestCode } from '@ride/server/test/signInRequests';
import { capturePage, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sign-in and onboarding', async ({ server, rider, openPhone }) => {
  const email = `maya.${randomUUID().slice(0, 4)}@example.com`;
  const phone = await openPhone();
  await phone.getControl('Continue with email').waitFor();
  await captureScreen(phone, 'sign-in', 'welcome');

  await phone.pressControl('Continue with email');
  await phone.pressControl('Send code');
  await phone.getText(/Enter an email address/).waitFor();
  await captureScreen(phone, 'sign-in', 'invalid-email');

  await phone.fillField('Email', email);
  await captureScreen(phone, 'sign-in', 'email');

  server.smtpSink.failureStatus = 451;
  await phone.pressControl('Send code');
  await phone.getText(/can’t send email/).waitFor();
  server.smtpSink.failureStatus = null;
  await captureScreen(phone, 'sign-in', 'mail-outage');

  await phone.pressControl('Use my password');
  await phone.fillField('Password', 'wrong password');
  await phone.pressControl('Sign in');
  await phone.getText(/don’t match/).waitFor();
  await captureScreen(phone, 'sign-in', 'wrong-password');

  await phone.goBack();
  await phone.pressControl('Send code');
  await phone.fillField('Code', '482');
  await captureScreen(phone, 'sign-in', 'code');

  const code = server.smtpSink.getLatestCode(email);
  await phone.fillField('Code', getDifferentCode(code));
  await phone.getText(/code isn’t right/).waitFor();
  await captureScreen(phone, 'sign-in', 'wrong-code');

  await phone.fillField('Code', code);
  await phone.fillField('Your name', 'Maya Reed');
  await captureScreen(phone, 'onboarding', 'profile');

  await phone.fillField('Handle', rider.handle);
  await phone.pressControl('Continue');
  await phone.getText(/Another rider has that handle/).waitFor();
  await captureScreen(phone, 'onboarding', 'handle-taken');

  await phone.fillField('Handle', `maya_${code}`);
  await phone.pressControl('Continue');
  await phone.getControl('Skip').waitFor();
  await captureScreen(phone, 'onboarding', 'first-horse');
});

test('sign-in after a refused refresh', async ({ server, rider, openPhone }) => {
  await revokeTokenFamily(server.database, rider.credentials.refreshToken);
  const phone = await openPhone({ credentials: { ...rider.credentials, accessToken: 'expired' } });
  await phone.getText(/Please sign in again/).waitFor();
  await captureScreen(phone, 'sign-in', 'expired');
});

test('a forgotten password', async ({ server, rider, openPhone }) => {
  const { email } = rider.credentials.account;
  const phone = await openPhone();
  await phone.setAirplaneMode(true);
  await phone.pressControl('Continue with Apple');
  await phone.getText(/couldn’t reach/).waitFor();
  await captureScreen(phone, 'sign-in', 'offline');
  await phone.setAirplaneMode(false);

  await phone.pressControl('Continue with email');
  await phone.pressControl('Use my password');
  await phone.fillField('Email', email);
  await phone.pressControl('Forgot your password?');
  await phone.pressControl('Send a new code');
  await phone.getText(/A new code is on its way/).waitFor();
  await captureScreen(phone, 'sign-in', 'code-resent');

  await phone.fillField('Code', server.smtpSink.getLatestCode(email));
  await phone.fillField('New password', 'bridle');
  await phone.pressControl('Show password');
  await phone.pressControl('Save password');
  await phone.getText('Use at least 8 characters.').waitFor();
  await captureScreen(phone, 'reset-password', 'invalid');

  await phone.fillField('New password', 'bridle path 42');
  await phone.pressControl('Save password');
  await phone.pressDialogButton('OK');
  await phone.getControl('Record your first ride').waitFor();
});

test('failures of the phone’s storage', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.panel.getByLabel('Keychain locked').check();
  await phone.restartApp();
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone, 'launch', 'keychain-unreadable');
  await phone.panel.getByLabel('Keychain locked').uncheck();
  await phone.pressControl('Try again');

  await phone.page.evaluate(() => {
    window.device.databaseStorage.delete = () => Promise.reject(new Error('disk I/O error'));
  });
  await phone.pressControl('Settings');
  await phone.pressControl('Delete account');
  await phone.pressControl('Delete my account');
  await phone.pressDialogButton('Delete');
  await phone.getText('One step left').waitFor();
  await captureScreen(phone, 'delete-account', 'erasure-failed');

  await phone.restartApp();
  await phone.getText('Your account has been deleted.').waitFor();
  await captureScreen(phone, 'sign-in', 'account-deleted');
});

test('the code email and the legal pages', async ({ server, page }) => {
  await page.setViewportSize({ width: 390, height: 700 });
  await requestCode(server, 'maya@example.com');
  await page.setContent(server.smtpSink.mails.at(-1)?.html ?? '');
  await capturePage(page, 'email', 'code');
  for (const name of ['terms', 'privacy']) {
    await page.goto(`${server.baseUrl}/${name}`);
    await capturePage(page, 'page', name);
  }
});
