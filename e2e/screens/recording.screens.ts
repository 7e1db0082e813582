import { createRider, createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import { EXPIRED_TRIAL } from '../support/accountSteps';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  dragSlider,
  finishRecording,
  pressStart,
  saveRecording,
  simulateStretches,
  startRide,
} from '../support/recording';

async function simulateHack(phone: Phone, durationSec: number) {
  await phone.pressPanelButton('Scripted hack');
  await phone.panel.getByLabel('Seconds to ride').fill(String(durationSec));
  await phone.pressPanelButton('Ride seconds');
}

test('a ride from setup to Save', async ({ rider, openPhone }) => {
  await createSyncedSession(rider, { horseId: await createSyncedHorse(rider), localStartDate: '2027-05-13' });
  await createSyncedHorse(rider, { name: 'Atlas', createdAt: '2027-01-01T00:00:00.000Z' });
  const phone = await openPhone(rider);
  await phone.getControl(/Morning ride/).waitFor();
  await captureLoadingAndError(phone, 'record-setup', () => phone.openTab('Record'));
  await phone.getControl(/^Atlas/, 'radio').waitFor();
  await captureScreen(phone, 'record-setup', 'ride');

  await phone.panel.getByLabel('Simulated pulse').check();
  await pressStart(phone);
  await captureScreen(phone, 'live', 'searching');
  await simulateHack(phone, 2058);
  await captureScreen(phone, 'live', 'recording');

  await phone.pressControl('Lock the screen');
  await captureScreen(phone, 'live', 'locked');
  await dragSlider(phone, 'Slide to unlock');
  await phone.pressControl('Minimize');
  await captureScreen(phone, 'live', 'minimized');
  await phone.pressControl(/^Recording/);

  await phone.panel.getByLabel('No GPS signal').check();
  await phone.panel.getByLabel('Storage full').check();
  await simulateStretches(phone, ['trot', 60]);
  await phone.pressControl('Finish');
  await captureScreen(phone, 'live', 'problems');
  await phone.panel.getByLabel('Storage full').uncheck();
  await dragSlider(phone, 'Slide to finish');
  await phone.getText(/personal best/).waitFor();
  await captureScreen(phone, 'save', 'ride');
  await phone.getControl('Discard ride').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'save', 'details');
});

test('a recovered ride and a forgotten Finish', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider, { name: 'Ballyneety Silver Shadow of the Glen III' });
  const phone = await openPhone(rider);
  await phone.openTab('Record');
  await phone.getControl(/^Ballyneety/, 'radio').waitFor();
  await pressStart(phone);
  await simulateStretches(phone, ['arena', 3700]);
  await phone.pressControl('Live link');
  await captureScreen(phone, 'live-link', 'off');
  await phone.setAirplaneMode(true);
  await phone.pressControl('Share a live link');
  await phone.getText('not active yet').waitFor();
  await captureScreen(phone, 'live-link', 'offline');
  await phone.setAirplaneMode(false);
  await phone.getText('Your link is live').waitFor();
  await captureScreen(phone, 'live-link', 'on');

  await phone.restartApp();
  await phone.getText('Your ride is safe').waitFor();
  await captureScreen(phone, 'live', 'recovered');
  await phone.pressControl('Resume');
  await phone.getControl('Pause').waitFor();
  await simulateStretches(phone, ['halt', 30], ['driving', 240]);
  await captureScreen(phone, 'live', 'still-riding');
  await finishRecording(phone);
  await captureScreen(phone, 'save', 'trim');
});

test('denied permissions and late data', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.panel.getByLabel('Deny location').check();
  await phone.openTab('Record');
  await phone.getText('Location is off').waitFor();
  await captureScreen(phone, 'record-setup', 'denied');
  await pressStart(phone);
  await simulateStretches(phone, ['arena', 600]);
  await captureScreen(phone, 'live', 'no-route');
  await phone.panel.getByLabel('App suspended').check();
  await simulateStretches(phone, ['trot', 300]);
  await phone.panel.getByLabel('App suspended').uncheck();
  await simulateStretches(phone, ['walk', 10]);
  await finishRecording(phone);
  await captureScreen(phone, 'save', 'no-route');
  await saveRecording(phone);
  await phone.getText('Still processing').waitFor();
  await captureScreen(phone, 'session', 'processing');
});

test('an indoor ride and a workout', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.panel.getByLabel('No GPS signal').check();
  await startRide(phone);
  await simulateStretches(phone, ['arena', 900]);
  await phone.pressControl('Pause');
  await captureScreen(phone, 'live', 'indoors-paused');
  await phone.restartApp();
  await phone.getText('Your ride is safe').waitFor();
  await captureScreen(phone, 'live', 'recovered-indoors');
  await finishRecording(phone);
  await phone.pressControl('Discard ride');
  await phone.pressDialogButton('Discard');

  await phone.openTab('Record');
  await phone.pressControl('Fitness', 'radio');
  await phone.pressControl(/^Strength/, 'radio');
  await captureScreen(phone, 'record-setup', 'fitness');
  await pressStart(phone);
  await simulateStretches(phone, ['onFoot', 300]);
  await captureScreen(phone, 'live', 'strength');
  await finishRecording(phone);
  await phone.panel.getByLabel('Storage full').check();
  await phone.fillField('Title', 'Core and balance work, '.repeat(6));
  await phone.getText('Your phone can’t store this recording').waitFor();
  await captureScreen(phone, 'save', 'problems');
});

test('a free rider with imperial units', async ({ server, openPhone }) => {
  const rider = await createRider(server, EXPIRED_TRIAL);
  await createSyncedSession(rider, { horseId: await createSyncedHorse(rider), localStartDate: '2027-05-02' });
  await createSyncedHorse(rider, { name: 'Atlas' });
  const phone = await openPhone({ ...rider, locale: 'en-US' });
  await phone.pressControl('Keep Juniper active');
  await phone.getControl('Keep Juniper active').waitFor({ state: 'detached' });
  await phone.openTab('Record');
  await phone.getControl('Atlas, Needs Premium', 'radio').waitFor();
  await captureScreen(phone, 'record-setup', 'locked');

  await pressStart(phone);
  await simulateStretches(phone, ['hack', 1500]);
  await phone.panel.getByLabel('Deny location').check();
  await phone.panel.getByLabel('Deny motion').check();
  await phone.getText('No gaits').waitFor();
  await captureScreen(phone, 'live', 'permissions-removed');

  await phone.pressControl('Lock the screen');
  await phone.page.evaluate(() => {
    const { clock, permissions, appLifecycle } = window.device;
    clock.advanceMs(48 * 3_600_000);
    permissions.setStatus('location', 'granted');
    appLifecycle.setInForeground(true);
  });
  await phone.getText('Location is off').waitFor({ state: 'detached' });
  await simulateStretches(phone, ['halt', 1]);
  await captureScreen(phone, 'live', 'finished-locked');
  await dragSlider(phone, 'Slide to unlock');
  await phone.getText('Finished at the 48-hour limit').waitFor();
  await captureScreen(phone, 'save', 'time-limit');
});
