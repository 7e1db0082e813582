import { createCareEvent } from '@ride/client/care/careWrites';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import {
  createRider,
  createSyncedHorse,
  createSyncedSession,
  grantAccess,
} from '@ride/server/test/factories';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { choosePhoto } from '../support/choosePhoto';
import { test } from '../support/fixtures';
import { LONG_HORSE_NAME, openHorse, scrollToText } from '../support/horseSteps';
import { seedHorseHistory } from '../support/seedHorseHistory';

test('a new rider adds, archives and deletes a horse', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.openTab('Horses');
  await phone.getText('Who do you ride?').waitFor();
  await captureScreen(phone, 'horses', 'empty');

  await phone.pressControl('Add your horse');
  await phone.fillField('Year of birth', '9999');
  await phone.pressControl('Save horse');
  await phone.getText('Enter your horse’s name.').waitFor();
  await captureScreen(phone, 'horse-form', 'invalid');

  await phone.fillField('Name', LONG_HORSE_NAME);
  await phone.fillField('Year of birth', '2018');
  await choosePhoto(phone);
  await phone.pressControl('Save horse');
  await phone.pressControl(/^Ballymore/);
  await phone.getControl('Add care').waitFor();
  await captureScreen(phone, 'horse-detail', 'new-with-photo');

  await phone.pressControl('Edit horse');
  await phone.getControl('Remove photo').waitFor();
  await captureScreen(phone, 'horse-form', 'edit');
  await phone.goBack();

  await phone.pressControl('More actions');
  await phone.pressDialogButton('Archive horse');
  await phone.getControl('Restore').waitFor();
  await captureScreen(phone, 'horse-detail', 'archived');

  await phone.pressControl('More actions');
  await phone.pressDialogButton('Delete horse');
  await captureScreen(phone, 'horse-detail', 'confirm-deletion');
  await phone.pressDialogButton('Delete');
  await phone.getText('Who do you ride?').waitFor();

  await phone.page.evaluate(() => window.device.notifications.tapNotification('care/deleted/farrier'));
  await phone.getText('Horse not found').waitFor();
  await captureScreen(phone, 'horse-detail', 'not-found');
});

test('horses with history', async ({ server, rider, openPhone }) => {
  await seedHorseHistory(rider);
  await createSyncedHorse(rider, { name: 'Biscuit', isArchived: true });
  const friend = await createRider(server);
  const horseId = await createSyncedHorse(friend, { name: LONG_HORSE_NAME });
  await grantAccess(server, friend, rider, { horseId, role: 'trainer' });
  const phone = await openPhone(rider);
  await phone.openTab('Horses');
  await phone.getControl(/^Ballymore/).waitFor();
  await phone.getText('Last ride: Today').waitFor();
  await captureScreen(phone, 'horses', 'populated');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'horses', 'offline');

  await captureLoadingAndError(phone, 'horse-detail', () => phone.pressControl(/^Juniper/));
  await phone.getText('Last 7 days').waitFor();
  await captureScreen(phone, 'horse-detail', 'populated');
  await scrollToText(phone, 'Load 206');
  await captureScreen(phone, 'horse-detail', 'scrolled');
});

test('a horse that is shared with the rider', async ({ server, rider, openPhone }) => {
  const owner = await createRider(server, { displayName: 'Sam Okafor' });
  const horseId = await createSyncedHorse(owner, { name: 'Pepper', breed: 'Welsh Cob', birthYear: 2015 });
  await createCareEvent(owner.database, buildCareFields(horseId));
  await createSyncedSession(owner, { horseId });
  await grantAccess(server, owner, rider, { horseId, role: 'trainer' });
  const phone = await openPhone({ ...rider, locale: 'en-US' });
  await openHorse(phone, 'Pepper');
  await phone.getText('Last 7 days').waitFor();
  await captureScreen(phone, 'horse-detail', 'trainer');
});

test('horses on the free tier', async ({ server, openPhone }) => {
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
  await phone.getControl('Care history').waitFor();
  await captureScreen(phone, 'horse-detail', 'read-only');
});
