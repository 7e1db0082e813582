import { createHorse } from '@ride/client/horses/horseWrites';
import { getPreferences } from '@ride/client/preferences/preferences';
import { createTestConnection } from '@ride/client/test/createTestDatabase';
import { ApiError } from '@ride/core/api/ApiError';
import { submitTransactionRoute } from '@ride/core/entitlements/subscriptionRoutes';
import { buildHorseFields } from '@ride/core/test/factories';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { EXPIRED_TRIAL } from '../../../test/buildCredentials';
import { createSignedInDevice, createTestDevice } from '../../../test/createTestDevice';
import { VALID_CODE, VALID_PASSWORD } from '../../../test/FakeAuthClient';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

// With real timers, the tab bar's transition timeout can fire between two steps, outside act().
jest.useFakeTimers();
// SQLite's WebAssembly loads in real time, which a query on fake timers would not wait for.
beforeAll(() => createTestConnection());

async function enterEmail(email = 'maya@example.com') {
  const device = createTestDevice();
  renderApp(device);
  await pressControl('Continue with email');
  await fillField('Email', email);
  return device;
}

describe('sign-in', () => {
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

  it('requests one code when Send is pressed twice', async () => {
    const device = await enterEmail();
    let sendResponse = () => {};
    const response = new Promise<void>((resolve) => (sendResponse = resolve));
    const requestCode = jest.spyOn(device.authClient, 'requestCode').mockReturnValue(response);
    await pressControl('Send code');
    await screen.findByRole('button', { name: 'Send code', busy: true });

    await fireEventAsync(screen.getByLabelText('Email'), 'submitEditing');
    sendResponse();

    await screen.findByLabelText('Code');
    expect(requestCode).toHaveBeenCalledTimes(1);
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

  it('keeps a recording on screen when the token refresh is refused', async () => {
    const { device } = await createSignedInDevice();
    const unauthorizedBody = JSON.stringify({
      error: { code: 'unauthorized', message: 'token has expired' },
    });
    device.networkMonitor.send = () => Promise.resolve(new Response(unauthorizedBody, { status: 401 }));
    device.authClient.error = new ApiError(401, 'invalid_refresh_token', 'refreshToken is revoked');
    const refreshTokens = jest.spyOn(device.authClient, 'refreshTokens');
    renderApp(device);
    await pressControl('Record', 'tab');
    await pressControl('Start ride');
    await screen.findByRole('button', { name: 'Pause' });

    act(() => device.networkMonitor.setOnline(true));
    await waitFor(() => expect(refreshTokens).toHaveBeenCalled());

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  const NEW_ACCOUNT = { handle: null, displayName: null };

  it('suggests a handle from the name', async () => {
    const { device } = await createSignedInDevice(NEW_ACCOUNT);
    renderApp(device);

    await fillField('Your name', 'Zoë Reed');

    await waitFor(() => expect(screen.getByLabelText('Handle')).toHaveDisplayValue('zoe_reed'));
  });

  it('promises no trial to an account whose trial has ended', async () => {
    const { device } = await createSignedInDevice({ ...NEW_ACCOUNT, ...EXPIRED_TRIAL });
    renderApp(device);

    await screen.findByLabelText('Your name');

    expect(screen.queryByText(/days include Premium/)).toBeNull();
  });
});

describe('Settings', () => {
  it('warns of changes that have not uploaded before sign-out', async () => {
    const { device, database } = await createSignedInDevice();
    await createHorse(database, buildHorseFields());
    renderApp(device);
    await pressControl('Settings');

    await pressControl('Sign out');

    expect(await screen.findByText(/Your latest changes haven’t uploaded yet/)).toBeOnTheScreen();
  });

  it.each(['Sign out', 'Delete account'])('refuses %s during a recording', async (actionName) => {
    const { device } = await createSignedInDevice();
    renderApp(device);
    await pressControl('Record', 'tab');
    await pressControl('Start ride');
    await pressControl('Minimize');
    await pressControl('Settings');

    await pressControl(actionName);

    expect(await screen.findByText('You’re still recording')).toBeOnTheScreen();
  });

  it('applies the account’s Private rides setting to this phone', async () => {
    const { device, database } = await createSignedInDevice({ areNewRidesPrivate: true });

    renderApp(device);

    await waitFor(async () =>
      expect(await getPreferences(database)).toMatchObject({ areNewRidesPrivate: true }),
    );
  });

  it('asks a subscriber to go online when the cached renewal date has passed', async () => {
    const { device } = await createSignedInDevice({
      ...EXPIRED_TRIAL,
      checkedAt: '2027-05-12T09:00:00.000Z',
      premiumUntil: '2027-05-13T09:00:00.000Z',
    });
    renderApp(device);

    await pressControl('Settings');

    expect(await screen.findByText('Go online to confirm your subscription')).toBeOnTheScreen();
  });
});

describe('Premium', () => {
  it('sends an unconfirmed purchase to the server on reconnection', async () => {
    const { device } = await createSignedInDevice(EXPIRED_TRIAL);
    const account = {
      ...(await device.tokenStorage.load())?.account,
      premiumUntil: '2027-06-13T09:00:00.000Z',
    };
    device.entitlements.listTransactions = () =>
      Promise.resolve([{ signedTransaction: 'jws', finish: () => Promise.resolve() }]);
    device.networkMonitor.send = (url) =>
      url.endsWith(submitTransactionRoute.url)
        ? Promise.resolve(new Response(JSON.stringify(account)))
        : Promise.reject(new TypeError(`${url} has no response`));
    renderApp(device);
    await pressControl('Settings');

    act(() => device.networkMonitor.setOnline(true));

    expect(await screen.findByText('Active until 13 Jun 2027')).toBeOnTheScreen();
  });
});
