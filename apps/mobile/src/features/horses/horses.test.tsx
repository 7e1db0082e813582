import { horseAccess, riders } from '@ride/client/access/accessSchema';
import { createCareEvent } from '@ride/client/care/careWrites';
import { createHorse } from '@ride/client/horses/horseWrites';
import { updatePreferences } from '@ride/client/preferences/preferences';
import { createTestSession } from '@ride/client/test/createTestSession';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import { buildHorseFields } from '@ride/core/test/factories';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { screen, waitFor } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openEmptyForm() {
  const signedIn = await createSignedInDevice();
  renderApp(signedIn.device);
  await pressControl('Horses', 'tab');
  await pressControl('Add your horse');
  return signedIn;
}

async function createDeviceWithCare(careOverrides = {}) {
  const signedIn = await createSignedInDevice();
  const horseId = await createHorse(signedIn.database, buildHorseFields());
  await createCareEvent(signedIn.database, buildCareFields(horseId, careOverrides));
  return { ...signedIn, horseId };
}

/** The rider's archived horse, with one ride and a co-rider. */
async function createDeviceWithArchivedHorse() {
  const { device, database } = await createSignedInDevice();
  const horseId = await createHorse(database, buildHorseFields({ isArchived: true }));
  await createTestSession(database, { horseId });
  await database.orm.insert(riders).values({ id: 'sam', handle: 'sam', displayName: 'Sam Okafor' });
  await database.orm.insert(horseAccess).values({
    id: 'grant',
    horseId,
    ownerId: database.accountId,
    granteeId: 'sam',
    role: 'co_rider',
    grantedAt: TEST_INSTANT,
  });
  return device;
}

it('lists a horse after it is saved', async () => {
  await openEmptyForm();
  await fillField('Name', 'Juniper');

  await pressControl('Save horse');

  expect(await screen.findByRole('button', { name: /Juniper/ })).toBeOnTheScreen();
});

it('shows an error beside an empty name', async () => {
  await openEmptyForm();

  await pressControl('Save horse');

  expect(await screen.findByText('Enter your horse’s name.')).toBeOnTheScreen();
});

it.each([
  ['18', 'Enter a four-digit year.'],
  ['1949', 'Enter a year from 1950 on.'],
  ['2028', 'That year hasn’t come yet.'],
  ['9999', 'That year hasn’t come yet.'],
])('shows an error beside the birth year %s', async (birthYear, expectedMessage) => {
  await openEmptyForm();
  await fillField('Year of birth', birthYear);

  await pressControl('Save horse');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('reports a full disk when the save fails', async () => {
  const { connection } = await openEmptyForm();
  await fillField('Name', 'Juniper');
  connection.isDiskFull = true;

  await pressControl('Save horse');

  expect(await screen.findByText(/Your phone is out of storage/)).toBeOnTheScreen();
});

it('names the limit for a photo over 15 MB', async () => {
  const { device } = await createSignedInDevice();
  renderApp({
    ...device,
    pickPhoto: () => Promise.resolve({ uri: 'data:,', byteCount: 15 * 1024 * 1024 + 1 }),
  });
  await pressControl('Horses', 'tab');
  await pressControl('Add your horse');

  await pressControl('Add photo');

  expect(await screen.findByText('That photo is over 15 MB. Choose a smaller one.')).toBeOnTheScreen();
});

it('opens Premium when a free rider restores a second horse', async () => {
  const { device, database } = await createSignedInDevice({ trialEndsAt: '2027-05-01T00:00:00.000Z' });
  await createHorse(database, buildHorseFields({ name: 'Juniper' }));
  await createHorse(database, buildHorseFields({ name: 'Atlas', isArchived: true }));
  renderApp(device);
  await pressControl('Horses', 'tab');
  await pressControl('Atlas');

  await pressControl('Restore');

  expect(await screen.findByRole('button', { name: /Restore purchase/ })).toBeOnTheScreen();
});

it('offers no care entry for a read-only horse', async () => {
  const { device, database } = await createSignedInDevice({ trialEndsAt: '2027-05-01T00:00:00.000Z' });
  await updatePreferences(database, { activeHorseId: await createHorse(database, buildHorseFields()) });
  await createHorse(database, buildHorseFields({ name: 'Atlas' }));
  renderApp(device);
  await pressControl('Horses', 'tab');

  await pressControl(/^Atlas/);

  await screen.findByText('No care has been logged yet.');
  expect(screen.queryByRole('button', { name: 'Add care' })).toBeNull();
});

it('recaps the fitness sessions of a month without a ride', async () => {
  const { device, database } = await createSignedInDevice();
  await createTestSession(database, { kind: 'run', distanceM: 5000 });
  renderApp(device);

  await pressControl('Stats');

  expect(await screen.findByLabelText('Session: 1')).toBeOnTheScreen();
});

it('lists the co-rider of an archived horse under Sharing', async () => {
  renderApp(await createDeviceWithArchivedHorse());
  await pressControl('Settings');

  await pressControl(/^Sharing/);

  expect(await screen.findByRole('button', { name: /^Remove: Sam Okafor/ })).toBeOnTheScreen();
});

it('names a horse without a chip in its stats', async () => {
  renderApp(await createDeviceWithArchivedHorse());
  await pressControl('Horses', 'tab');
  await pressControl('Juniper');

  await pressControl('Bests and recaps');

  await screen.findByText('May so far');
  expect(screen.getByRole('heading', { name: 'Juniper' })).toBeOnTheScreen();
});

it.each([
  ['a usual interval of 4 weeks', '2027-04-16', '2027-06-08T09:00:00+01:00'],
  ['an interval of 30 days', '2027-04-14', '2027-06-10T09:00:00+01:00'],
])('repeats %s when due care is logged as done', async (_, doneOn, expectedReminderInstant) => {
  const { device } = await createDeviceWithCare({ doneOn, nextDueDate: '2027-05-14' });
  renderApp(device);
  await pressControl(/Farrier due today/);
  await pressControl(/Due Fri,? 14 May/);
  await pressControl('Log it as done');

  await pressControl('Save entry');

  await waitFor(() =>
    expect(device.notifications.listScheduled()).toMatchObject([
      { fireAtMs: Date.parse(expectedReminderInstant) },
    ]),
  );
});

it('announces no reminder for an entry that a later one supersedes', async () => {
  const { device } = await createDeviceWithCare({ doneOn: '2027-05-10', nextDueDate: '2027-05-14' });
  renderApp(device);
  await pressControl(/Farrier due today/);
  await pressControl('Add care');

  await fillField('Done on', '2027-05-01');

  expect(await screen.findByText(/A later entry sets the due date/)).toBeOnTheScreen();
});

it('opens the horse of the reminder that launched the app', async () => {
  const { device, horseId } = await createDeviceWithCare();
  device.notifications.tapNotification(`care/${horseId}/farrier`);

  renderApp(device);

  expect(await screen.findByText(/Due Fri,? 21 May/)).toBeOnTheScreen();
});

it('cancels the account’s reminders when its screens are unmounted, as at sign-out', async () => {
  const { device } = await createDeviceWithCare();
  device.notifications.setPermissionStatus('granted');
  const { unmount } = renderApp(device);
  await waitFor(() => expect(device.notifications.listScheduled()).toHaveLength(1));

  unmount();

  await waitFor(() => expect(device.notifications.listScheduled()).toEqual([]));
});
