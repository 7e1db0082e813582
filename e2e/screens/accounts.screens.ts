import { randomUUID } from 'node:crypto';
import { revokeTokenFamily } from '@ride/server/features/accounts/refreshTokens';
import { createRider, createSyncedSession } from '@ride/server/test/factories';
import { getDifferentCode, requestCode } from '@ride/server/test/signInRequests';
import { EXPIRED_TRIAL, openPremium } from '../support/accountSteps';
import { capturePage, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sign-in and onboarding', async ({ server, rider, openPhone }) => {
  const email = `maya.${randomUUID().slice(0, 4)}@example.com`;
  const phone = await openPhone();
  await phone.getControl('Continue with email').waitFor();
  await captureScreen(phone, 'sign-in', 'welcome');

  await phone.pressControl('Continue with email');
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
});

test('Premium after the trial', async ({ server, openPhone }) => {
  const rider = await createRider(server, EXPIRED_TRIAL);
  await createSyncedSession(rider, { startedAt: '2027-03-01T09:00:00.000Z', localStartDate: '2027-03-01' });
  await createSyncedSession(rider, { startedAt: '2027-03-02T09:00:00.000Z', localStartDate: '2027-03-02' });
  const phone = await openPhone(rider);
  await phone.panel.getByLabel('Store unavailable').check();
  await openPremium(phone);
  await phone.getText(/couldn’t load prices/).waitFor();
  await captureScreen(phone, 'premium', 'store-unavailable');

  await phone.panel.getByLabel('Store unavailable').uncheck();
  await phone.pressControl('Try again');
  await phone.getText(/2 older sessions are safe/).waitFor();
  await captureScreen(phone, 'premium', 'trial-ended');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'premium', 'offline');
  await phone.setAirplaneMode(false);

  await phone.pressControl('Restore purchases');
  await phone.getText(/no active subscription/).waitFor();
  await captureScreen(phone, 'premium', 'nothing-to-restore');

  for (const [outcome, text] of [
    ['cancelled', /haven’t been charged/],
    ['failed', /couldn’t complete/],
    ['pending', /waiting for approval/],
  ] as const) {
    await phone.panel.getByLabel('Next purchase').selectOption(outcome);
    await phone.pressControl('Subscribe');
    await phone.getText(text).waitFor();
    await captureScreen(phone, 'premium', outcome);
  }

  await phone.pressPanelButton('Approve pending purchase');
  await phone.getText('You have Premium').waitFor();
  await captureScreen(phone, 'premium', 'subscribed');

  await phone.pressControl('Done');
  await phone.pressControl('Delete account');
  await captureScreen(phone, 'delete-account', 'subscribed');
});

test('the last days of the trial', async ({ server, openPhone }) => {
  const rider = await createRider(server, { trialEndsAt: '2027-05-17T09:00:00.000Z' });
  await createSyncedSession(rider);
  const phone = await openPhone(rider);
  await phone.getText('Your trial ends in 3 days').waitFor();
  await captureScreen(phone, 'timeline', 'trial-ending');
  await phone.pressControl('Premium');
  await phone.getControl('Subscribe').waitFor();
  await captureScreen(phone, 'premium', 'trial-ending');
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

test('settings with a password and Apple linked', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.pressControl('Settings');
  await phone.pressControl('Private rides', 'switch');
  await phone.pressControl(/^Password/);
  await phone.fillField('New password', 'bridle path 42');
  await phone.pressControl('Save password');
  await phone.pressControl(/^Sign in with Apple/);
  await phone.getText(/^Linked$/).waitFor();
  await captureScreen(phone, 'settings', 'linked');
});

test('Premium after a subscription', async ({ server, openPhone }) => {
  const phone = await openPhone(await createRider(server, EXPIRED_TRIAL));
  await openPremium(phone);
  await phone.page.route('**/v1/subscriptions/transactions', (route) => route.abort());
  await phone.pressControl('Subscribe');
  await phone.getText(/couldn’t confirm it yet/).waitFor();
  await captureScreen(phone, 'premium', 'unconfirmed');

  await phone.page.unrouteAll();
  await phone.pressControl('Restore purchases');
  await phone.getText('You have Premium').waitFor();
  await phone.pressPanelButton('Expire subscription');
  await phone.getText('Your subscription has ended').first().waitFor();
  await captureScreen(phone, 'premium', 'subscription-ended');
});
