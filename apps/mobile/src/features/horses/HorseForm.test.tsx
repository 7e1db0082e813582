import { screen } from '@testing-library/react-native';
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
