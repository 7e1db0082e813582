import { copyFile } from 'node:fs/promises';
import { createPlan } from '@ride/client/plans/planWrites';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import {
  createRider,
  createSyncedHorse,
  createSyncedSession,
  grantAccess,
} from '@ride/server/test/factories';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { downloadSharedFile } from '../support/downloadSharedFile';
import { test } from '../support/fixtures';
import { LONG_HORSE_NAME, openHorse, scrollToText } from '../support/horseSteps';
import { seedHorseHistory } from '../support/seedHorseHistory';

test('stats without a session', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider, { name: LONG_HORSE_NAME });
  const phone = await openPhone(rider);
  await openHorse(phone, 'Ballymore');
  await phone.getText('No rides yet').last().waitFor();
  await phone.getControl('Add care').waitFor();
  await captureLoadingAndError(phone, 'stats', () => phone.pressControl('Bests and recaps'));
  await phone.getText('Progress starts here').waitFor();
  await captureScreen(phone, 'stats', 'empty');
});

test('stats of a trained horse with one ride, in imperial units', async ({ server, rider, openPhone }) => {
  const owner = await createRider(server);
  const horseId = await createSyncedHorse(owner, { name: LONG_HORSE_NAME });
  await createSyncedSession(owner, { horseId });
  await grantAccess(server, owner, rider, { horseId, role: 'trainer' });
  const phone = await openPhone({ ...rider, locale: 'en-US' });
  await openHorse(phone, 'Ballymore');
  await phone.pressControl('Bests and recaps');
  await phone.getText('Personal bests').waitFor();
  await captureScreen(phone, 'stats', 'first-ride-imperial');
});

test('stats with history and plans', async ({ rider, openPhone }) => {
  const { juniperId } = await seedHorseHistory(rider);
  for (const date of ['2027-05-15', '2027-05-18', '2027-05-20', '2027-05-22', '2027-05-25']) {
    await createPlan(rider.database, {
      ...buildPlanDetails({ date, horseId: juniperId }),
      ownerId: rider.userId,
    });
  }
  await rider.sync();
  const phone = await openPhone(rider);
  await openHorse(phone, 'Juniper');
  await phone.pressControl('Bests and recaps');
  await phone.pressControl('Previous month');
  await phone.getText('April recap').waitFor();
  await captureScreen(phone, 'stats', 'horse');
  await phone.pressControl('Share recap');
  await copyFile(
    await downloadSharedFile(phone, 'Monthly recap.png'),
    `${process.env.SCREENS_DIRECTORY ?? 'build/screens'}/recap-image--april--light.png`,
  );

  await phone.pressControl('All', 'radio');
  await phone.pressControl('Next month');
  await phone.getControl(/^Training load by week/, 'slider').click();
  await phone.getText(/^Week \d+/).waitFor();
  await captureScreen(phone, 'stats', 'all-inspected');
  await scrollToText(phone, 'More on the left rein');
  await captureScreen(phone, 'stats', 'bests-and-balance');

  await phone.pressControl('Me', 'radio');
  await phone.getText('Moving').last().waitFor();
  await captureScreen(phone, 'stats', 'fitness');
});

test('stats on the free tier', async ({ server, openPhone }) => {
  const rider = await createRider(server, { trialEndsAt: '2027-05-01T00:00:00.000Z' });
  await seedHorseHistory(rider);
  const phone = await openPhone(rider);
  await phone.pressControl('Keep Juniper active');
  await openHorse(phone, 'Juniper');
  await phone.pressControl('Bests and recaps');
  await phone.pressControl('Previous month');
  await phone.pressControl('Previous month');
  await phone.getText(/This month is safely stored/).waitFor();
  await captureScreen(phone, 'stats', 'locked');
});
