import { createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import { captureScreen } from '../support/captureScreen';
import { createSimulatedSession } from '../support/createSimulatedSession';
import { dragControl } from '../support/dragControl';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function openManualEntry(phone: Phone) {
  await phone.getControl('Record your first ride').waitFor();
  await phone.pressControl('Add a past session');
  await phone.pressDialogButton('Enter it by hand');
}

test('corrections of a hack', async ({ rider, openPhone }) => {
  await createSimulatedSession(rider, { hasWatch: true }, { horseId: await createSyncedHorse(rider) });
  const phone = await openPhone(rider);
  await phone.pressControl(/Morning hack/);
  await phone.pressControl('More');
  await phone.pressDialogButton('Trim start or end');
  await dragControl(phone, 'End', 'slider', -70);
  await phone.page.mouse.up();
  await phone.getText(/Removes the last/).waitFor();
  await captureScreen(phone, 'session-trim', 'changed');

  await phone.pressControl('Save trim');
  await captureScreen(phone, 'session-trim', 'confirmation');
  await phone.pressDialogButton('Trim');
  await phone.getText('Est. calories').waitFor();
  await captureScreen(phone, 'session', 'trimmed');

  await phone.pressControl('Correct gaits');
  await phone.getControl(/^Trot/).first().click();
  await phone.pressDialogButton('Canter');
  await phone.getControl('Undo').waitFor();
  await captureScreen(phone, 'session-gaits', 'changed');
});

test('editing a ride’s details', async ({ rider, openPhone }) => {
  const horseId = await createSyncedHorse(rider, { name: 'Ballyhooly Midnight Masquerade the Third' });
  await createSyncedSession(rider, {
    horseId,
    rideType: 'hack',
    notes: 'Spooked at the new gate, then settled.',
  });
  const phone = await openPhone(rider);
  await phone.pressControl(/Morning hack/);
  await phone.pressControl('Edit details');
  await phone.getControl('Save changes').waitFor();
  await captureScreen(phone, 'session-edit', 'populated');

  await phone.fillField('Title', 'Over Beacon Hill and back along the river. '.repeat(2));
  await phone.pressControl('Save changes');
  await phone.getText(/80 characters/).waitFor();
  await captureScreen(phone, 'session-edit', 'invalid');
});

test('detail of a rejected upload', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  // The server rejects a session with an unknown source.
  await phone.page.route('**/sync/push', (route) =>
    route.continue({ postData: route.request().postData()?.replace('"manual"', '"unknown"') }),
  );
  await openManualEntry(phone);
  await phone.fillField('Minutes', '45');
  await phone.pressControl('Save session');
  await phone.pressDialogButton('OK');
  await phone.getText('This session wasn’t uploaded').waitFor();
  await captureScreen(phone, 'session', 'rejected');
});

test('manual entry', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await openManualEntry(phone);
  await phone.getControl('Juniper', 'radio').waitFor();
  await captureScreen(phone, 'manual-session', 'empty');

  await phone.fillField('Hours', '5');
  await phone.pressControl('Save session');
  await phone.getText(/would end in the future/).waitFor();
  await captureScreen(phone, 'manual-session', 'invalid');

  await phone.setAirplaneMode(true);
  await phone.fillField('Hours', '');
  await phone.fillField('Minutes', '45');
  await phone.fillField('Distance', '6,5');
  await phone.pressControl('Save session');
  await phone.getControl('Delete ride').waitFor();
  await captureScreen(phone, 'session', 'manual');

  await phone.goBack();
  await phone.getControl(/Pending/).waitFor();
  await captureScreen(phone, 'timeline', 'pending');
});
