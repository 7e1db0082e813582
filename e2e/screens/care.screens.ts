import { createCareEvent, deleteCareEvent } from '@ride/client/care/careWrites';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import { createSyncedHorse } from '@ride/server/test/factories';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { LONG_HORSE_NAME, openHorse } from '../support/horseSteps';

test('the care log and its form', async ({ rider, openPhone }) => {
  const horseId = await createSyncedHorse(rider);
  const careEntries = [
    buildCareFields(horseId, { note: 'Fronts reset. Small crack on the left fore to watch.' }),
    buildCareFields(horseId, { doneOn: '2027-02-26', nextDueDate: '2027-04-09' }),
    buildCareFields(horseId, { type: 'vet', doneOn: '2027-03-02', nextDueDate: null }),
    buildCareFields(horseId, { type: 'coggins', doneOn: '2027-02-11', nextDueDate: '2028-02-11' }),
  ];
  for (const fields of careEntries) await createCareEvent(rider.database, fields);
  await rider.sync();
  const phone = await openPhone(rider);
  await openHorse(phone, 'Juniper');
  await phone.getText('Coggins').waitFor();
  await captureLoadingAndError(phone, 'care-log', () => phone.pressControl('Care history'));
  await phone.getText(/Fronts reset/).waitFor();
  await captureScreen(phone, 'care-log', 'populated');

  await phone.pressControl('Add care');
  await phone.getText('Friday 18 June at 09:00').waitFor();
  await captureScreen(phone, 'care-form', 'new');
  await phone.goBack();

  await phone.pressControl(/^Farrier.*next 21 May/);
  await phone.fillField('Remind me', '61');
  await phone.getText('Enter a number of days from 0 to 60.').waitFor();
  await captureScreen(phone, 'care-form', 'invalid');

  await phone.fillField('Remind me', '1');
  await phone.panel.getByLabel('Deny notifications').check();
  await phone.getText('Care reminders are off.').last().waitFor();
  await captureScreen(phone, 'care-form', 'notifications-denied');
});

test('the last care entry is deleted on another phone', async ({ rider, openPhone }) => {
  const horseId = await createSyncedHorse(rider, { name: LONG_HORSE_NAME });
  const careEventId = await createCareEvent(rider.database, buildCareFields(horseId));
  await rider.sync();
  const phone = await openPhone(rider);
  await openHorse(phone, 'Ballymore');
  await phone.pressControl('Care history');
  await phone.pressControl(/^Farrier.*next/);
  await phone.getText('Tuesday 18 May at 09:00').waitFor();
  await captureScreen(phone, 'care-form', 'edit');

  await deleteCareEvent(rider.database, careEventId);
  await rider.sync();
  await phone.returnToForeground();
  await phone.getText('Entry not found').waitFor();
  await captureScreen(phone, 'care-form', 'not-found');

  await phone.pressControl('Go back');
  await phone.getText('Nothing logged yet').waitFor();
  await captureScreen(phone, 'care-log', 'empty');
});
