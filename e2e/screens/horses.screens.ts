import { copyFile } from 'node:fs/promises';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import { createRider, createSyncedHorse, grantAccess } from '@ride/server/test/factories';
import { createPlan } from '@ride/client/plans/planWrites';
import { captureScreen } from '../support/captureScreen';
import { choosePhoto } from '../support/choosePhoto';
import { downloadSharedFile } from '../support/downloadSharedFile';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { seedHorseHistory } from '../support/seedHorseHistory';

const LONG_NAME = 'Ballymore Midsummer Moonlight Serenade 2';

async function scrollToText(phone: Phone, text: string | RegExp) {
  await phone
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('a new rider adds, archives and deletes a horse', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.openTab('Horses');
  await phone.getText('Who do you ride?').waitFor();
  await captureScreen(phone, 'horses', 'empty');

  await phone.pressControl('Add your horse');
  await phone.pressControl('Save horse');
  await phone.getText('Enter your horse’s name.').waitFor();
  await captureScreen(phone, 'horse-form', 'invalid');

  await phone.fillField('Name', LONG_NAME);
  await choosePhoto(phone);
  await phone.pressControl('Save horse');
  await phone.pressControl(/^Ballymore/);
  await phone.getControl('Add care').waitFor();
  await captureScreen(phone, 'horse-detail', 'new-with-photo');

  await phone.pressControl('Edit horse');
  await phone.getControl('Remove photo').waitFor();
  await captureScreen(phone, 'horse-form', 'edit');
  await phone.goBack();

  await phone.pressControl('Bests and recaps');
  await phone.getText('Your progress will show here').waitFor();
  await captureScreen(phone, 'stats', 'empty');
  await phone.goBack();

  await phone.pressControl('More actions');
  await phone.pressDialogButton('Archive horse');
  await scrollToText(phone, 'Hidden from pickers');
  await captureScreen(phone, 'horse-detail', 'archived');

  await phone.pressControl('More actions');
  await phone.pressDialogButton('Delete horse');
  await captureScreen(phone, 'horse-detail', 'confirm-deletion');
  await phone.pressDialogButton('Delete');
  await phone.getText('Who do you ride?').waitFor();
});

test('horses and care with history', async ({ server, rider, openPhone }) => {
  await seedHorseHistory(rider);
  await createSyncedHorse(rider, { name: 'Biscuit', isArchived: true });
  const friend = await createRider(server);
  const horseId = await createSyncedHorse(friend, { name: LONG_NAME });
  await grantAccess(server, friend, rider, { horseId, role: 'trainer' });
  const phone = await openPhone(rider);
  await phone.openTab('Horses');
  await phone.getControl(/^Ballymore/).waitFor();
  await phone.getText('Last ride: Today').waitFor();
  await captureScreen(phone, 'horses', 'populated');
  await phone.setAirplaneMode(true);
  await scrollToText(phone, 'Biscuit');
  await captureScreen(phone, 'horses', 'offline');

  await phone.pressControl(/^Juniper/);
  await phone.getText('Last 7 days').waitFor();
  await captureScreen(phone, 'horse-detail', 'populated');
  await scrollToText(phone, 'Bests and recaps');
  await captureScreen(phone, 'horse-detail', 'scrolled');

  await phone.pressControl('Care history');
  await phone.getText(/Fronts reset/).waitFor();
  await captureScreen(phone, 'care-log', 'populated');
  await phone.pressControl(/^Farrier.*next/);
  await phone.fillField('Remind me', '61');
  await phone.getText('Enter a number of days from 0 to 60.').waitFor();
  await captureScreen(phone, 'care-form', 'invalid');
  await phone.fillField('Remind me', '3');
  await phone.getText(/You’ll be reminded/).waitFor();
  await captureScreen(phone, 'care-form', 'edit');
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
  await phone.openTab('Horses');
  await phone.pressControl(/^Juniper/);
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

test('horses and stats on the free tier', async ({ server, openPhone }) => {
  const rider = await createRider(server, { trialEndsAt: '2027-05-01T00:00:00.000Z' });
  await seedHorseHistory(rider);
  const phone = await openPhone(rider);
  await phone.getControl('Keep Juniper active').waitFor();
  await captureScreen(phone, 'active-horse', 'choice');
  await phone.goBack();
  await phone.openTab('Horses');
  await phone.getControl('Choose').waitFor();
  await captureScreen(phone, 'horses', 'locked');

  await phone.pressControl(/^Atlas/);
  await phone.getControl('Unlock').waitFor();
  await captureScreen(phone, 'horse-detail', 'read-only');

  await phone.pressControl('Bests and recaps');
  await phone.pressControl('All', 'radio');
  await phone.pressControl('Previous month');
  await phone.pressControl('Previous month');
  await phone.getText(/This month is safely stored/).waitFor();
  await captureScreen(phone, 'stats', 'locked');

  await phone.page.evaluate(() => window.device.notifications.tapNotification('care/deleted/farrier'));
  await phone.getText('Horse not found').waitFor();
  await captureScreen(phone, 'horse-detail', 'not-found');
});
