import { ApiError } from '@ride/core/api/ApiError';
import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../../test/createTestDevice';
import { VALID_CODE, VALID_PASSWORD } from '../../../../test/FakeAuthClient';
import { fillField, pressControl, renderApp } from '../../../../test/renderApp';

async function enterEmail(email = 'maya@example.com') {
  const device = createTestDevice();
  renderApp(device);
  await pressControl('Continue with email');
  await fillField('Email', email);
  return device;
}

it('signs in with a code that is pasted with a space', async () => {
  await enterEmail();
  await pressControl('Send code');

  await fillField('Code', `${VALID_CODE.slice(0, 3)} ${VALID_CODE.slice(3)}`);

  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
});

it('sends a new code to the normalized address', async () => {
  const device = await enterEmail('Maya@Example.com ');
  await pressControl('Send code');

  await pressControl('Send a new code');

  await screen.findByText(/A new code is on its way/);
  expect(device.authClient.codeRecipients).toEqual(['maya@example.com', 'maya@example.com']);
});

it('explains a mail outage', async () => {
  const device = await enterEmail();
  device.authClient.error = new ApiError(503, 'mail_unavailable', 'SMTP delivery failed');

  await pressControl('Send code');

  expect(await screen.findByText(/We can’t send email right now/)).toBeOnTheScreen();
});

it('signs in with a password', async () => {
  await enterEmail();
  await pressControl('Use my password');
  await fillField('Password', VALID_PASSWORD);

  await pressControl('Sign in');

  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
});

it('asks for a new password after a forgotten one', async () => {
  await enterEmail();
  await pressControl('Use my password');
  await pressControl('Forgot your password?');

  await fillField('Code', VALID_CODE);

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});
