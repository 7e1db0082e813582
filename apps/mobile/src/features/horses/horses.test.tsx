import { createCareEvent } from '@ride/client/care/careWrites';
import { createHorse } from '@ride/client/horses/horseWrites';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import { buildHorseFields } from '@ride/core/test/factories';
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

it('keeps the interval and lead time when due care is logged as done', async () => {
  const { device, database } = await createSignedInDevice();
  const horseId = await createHorse(database, buildHorseFields());
  await createCareEvent(
    database,
    buildCareFields(horseId, { doneOn: '2027-04-16', nextDueDate: '2027-05-14' }),
  );
  renderApp(device);
  await pressControl(/Farrier due today/);
  await pressControl(/Due Fri,? 14 May/);
  await pressControl('Log it as done');

  await pressControl('Save entry');

  await waitFor(() =>
    expect(device.notifications.listScheduled()).toMatchObject([
      { fireAtMs: Date.parse('2027-06-08T08:00:00Z') },
    ]),
  );
});
