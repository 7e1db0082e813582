import { createRider, createSyncedSession } from '@ride/server/test/factories';
import { EXPIRED_TRIAL, openPremium } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Premium after the trial', async ({ server, openPhone }) => {
  const rider = await createRider(server, EXPIRED_TRIAL);
  await createSyncedSession(rider, { startedAt: '2027-03-01T09:00:00.000Z', localStartDate: '2027-03-01' });
  await createSyncedSession(rider, { startedAt: '2027-03-02T09:00:00.000Z', localStartDate: '2027-03-02' });
  const phone = await openPhone(rider);
  await phone.panel.getByLabel('Store unavailable').check();
  await openPremium(phone);
  await phone.getText(/couldn’t load prices/).waitFor();
  await captureScreen(phone, 'premium', 'store-unavailable');
  await phone.pressControl('Restore purchases');
  await phone.getText(/couldn’t reach the App Store/).waitFor();
  await captureScreen(phone, 'premium', 'restore-failed');
  await phone.pressControl('Close');

  await phone.panel.getByLabel('Store unavailable').uncheck();
  await phone.pressControl(/^Premium\./);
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

  await phone.pressControl('Close');
  await phone.setDate('2027-05-18T09:00');
  await phone.getText('Your trial has ended').waitFor();
  await captureScreen(phone, 'timeline', 'trial-ended');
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

test('Premium while prices load, and purchases that cannot be claimed', async ({
  server,
  rider,
  openPhone,
}) => {
  const phone = await openPhone(await createRider(server));
  await phone.getControl('Settings').waitFor();
  const resumeOffers = await phone.page.evaluateHandle(() => {
    const { entitlements } = window.device;
    const offers = entitlements.listOffers();
    let resume: () => void;
    const resumed = new Promise<void>((resolve) => (resume = resolve));
    entitlements.listOffers = () => resumed.then(() => offers);
    return () => resume();
  });
  await openPremium(phone);
  await phone.getControl('Loading', 'progressbar').waitFor();
  await captureScreen(phone, 'premium', 'loading');
  await resumeOffers.evaluate((resume) => resume());

  for (const [stateName, signedTransaction, text] of [
    ['rejected', 'not a JWS', /couldn’t verify/],
    [
      'owned-by-other-account',
      await server.appStore.purchaseSubscription(rider.userId, 'yearly'),
      /belongs to another/,
    ],
  ] as const) {
    await phone.page.evaluate((value) => localStorage.setItem('signedTransaction', value), signedTransaction);
    await phone.pressControl('Restore purchases');
    await phone.getText(text).waitFor();
    await captureScreen(phone, 'premium', stateName);
  }
});
