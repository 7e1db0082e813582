import { addDays } from '@ride/core/time/localDates';
import {
  createLocalSession,
  createRider,
  createSyncedHorse,
  createSyncedSession,
  grantAccess,
} from '@ride/server/test/factories';
import { captureScreen } from '../support/captureScreen';
import { createSimulatedSession } from '../support/createSimulatedSession';
import { expect, test } from '../support/fixtures';

test('timeline of a new rider', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.getControl('Record your first ride').waitFor();
  await captureScreen(phone, 'timeline', 'empty');

  await phone.page.route('**/sync/pull', () => undefined);
  await phone.page.evaluate((accountId) => window.device.databaseStorage.delete(accountId), rider.userId);
  await phone.restartApp();
  await phone.getText('Getting your timeline').waitFor();
  await captureScreen(phone, 'timeline', 'first-sync');
});

test('timeline with a week of sessions', async ({ server, rider, openPhone }) => {
  const horseId = await createSyncedHorse(rider);
  const secondHorseId = await createSyncedHorse(rider, { name: 'Atlas' });
  const coRider = await createRider(server, { displayName: 'Tom Ashby' });
  await grantAccess(server, rider, coRider, { horseId: secondHorseId, role: 'co_rider' });
  await createSimulatedSession(rider, { hasWatch: true }, { horseId });
  await createSimulatedSession(rider, {
    script: 'run',
    durationSec: 1720,
    hasWatch: true,
    startedAt: '2027-05-13T17:30:00.000Z',
  });
  await createSimulatedSession(
    rider,
    { script: 'arena', durationSec: 2400, startedAt: '2027-05-12T16:05:00.000Z' },
    { horseId },
  );
  await createSimulatedSession(
    rider,
    { seed: 3, durationSec: 4600, startedAt: '2027-05-10T09:40:00.000Z' },
    { horseId },
  );
  const phone = await openPhone(rider);
  await phone.getControl(/Evening run/).waitFor();
  await captureScreen(phone, 'timeline', 'populated');

  await phone.pressControl('Atlas', 'radio');
  await phone.getText('No rides on this horse yet').waitFor();
  await captureScreen(phone, 'timeline', 'empty-filter');

  await createSimulatedSession(
    coRider,
    { seed: 12, durationSec: 2000 },
    { horseId: secondHorseId, startedAt: '2027-05-14T09:00:00.000Z' },
  );
  await phone.returnToForeground();
  await phone.getControl(/Tom Ashby/).waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'timeline', 'co-rider-offline');
});

test('timeline on the free tier', async ({ server, openPhone }) => {
  const rider = await createRider(server, { trialEndsAt: '2027-01-01T00:00:00.000Z' });
  const horseId = await createSyncedHorse(rider, { name: 'Ballyhooly Midnight Masquerade the Third' });
  await createSyncedSession(rider, { horseId });
  for (const date of ['2027-03-01', '2027-03-08'])
    await createSyncedSession(rider, { horseId, startedAt: `${date}T09:00:00.000Z`, localStartDate: date });
  const phone = await openPhone(rider);
  await phone.getControl('See Premium').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'timeline', 'locked');

  await phone.page.evaluate(() => window.device.databaseStorage.setReadMode('failing'));
  await phone.pressControl(/^Ballyhooly/, 'radio');
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone, 'timeline', 'error');
});

test('timeline with 1,000 sessions, in imperial units', async ({ rider, openPhone }) => {
  const horseId = await createSyncedHorse(rider);
  for (let index = 0; index < 1000; index += 1) {
    const date = addDays('2027-05-14', -5 * index);
    await createLocalSession(rider, {
      horseId,
      startedAt: `${date}T07:00:00.000Z`,
      localStartDate: date,
      distanceM: 3000 + (index % 7) * 450,
    });
  }
  await rider.sync();
  const phone = await openPhone({ ...rider, locale: 'en-US' });
  await phone.getText('Today').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.getText(/2026/).first()).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureScreen(phone, 'timeline', 'long-history');
});
