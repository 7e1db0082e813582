import { NetworkError } from '@ride/client/api/ApiClient';
import { ApiError } from '@ride/core/api/ApiError';
import { when } from 'mobx';
import { buildCredentials } from '../../../test/buildCredentials';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { AccountStore } from './AccountStore';

const REFUSAL = new ApiError(401, 'invalid_refresh_token', 'refreshToken is revoked');

const createResponse = (status: number, body: object) =>
  Promise.resolve(new Response(JSON.stringify(body), { status }));
const sendUnauthorized = () =>
  createResponse(401, { error: { code: 'unauthorized', message: 'token has expired' } });

function getSignedInAccount({ state }: AccountStore) {
  if (state.status !== 'signedIn') throw new Error(`status is ${state.status}`);
  return state.signedInAccount;
}

async function createSignedInStore() {
  const { device } = await createSignedInDevice();
  const store = new AccountStore(device);
  await store.refreshState();
  device.networkMonitor.setOnline(true);
  return { device, store, signedInAccount: getSignedInAccount(store) };
}

it('does not sign out when the keychain cannot be read', async () => {
  const { device } = await createSignedInDevice();
  const store = new AccountStore(device);
  device.tokenStorage.setLocked(true);
  await store.refreshState();
  expect(store.state.status).toBe('keychainUnreadable');

  device.tokenStorage.setLocked(false);
  await store.refreshState();

  expect(store.state.status).toBe('signedIn');
});

it('fetches the account again on a return to the foreground', async () => {
  const { device, store, signedInAccount } = await createSignedInStore();
  const stopStore = store.start();
  // Requests run in turn, so the request at start has failed once this one has.
  await Promise.allSettled([signedInAccount.refreshAccount()]);
  const premiumUntil = '2027-06-13T09:00:00.000Z';
  device.networkMonitor.send = () => createResponse(200, { ...signedInAccount.account, premiumUntil });

  device.appLifecycle.setInForeground(true);
  await when(() => signedInAccount.account.premiumUntil !== null);
  stopStore();

  expect(signedInAccount.account.premiumUntil).toBe(premiumUntil);
});

it('refreshes once for concurrent and late rejections of one token', async () => {
  const { device, signedInAccount } = await createSignedInStore();
  const refreshToken = () => signedInAccount.refreshAccessToken('test access token');

  const tokens = [...(await Promise.all([refreshToken(), refreshToken()])), await refreshToken()];

  expect(tokens).toEqual(['access token 1', 'access token 1', 'access token 1']);
  expect(device.authClient.refreshCount).toBe(1);
});

it('stores the rotated refresh token in the keychain', async () => {
  const { device, signedInAccount } = await createSignedInStore();

  await signedInAccount.refreshAccessToken('test access token');

  expect(await device.tokenStorage.load()).toMatchObject({ refreshToken: 'refresh token 1' });
});

it.each([new NetworkError('timeout'), new ApiError(500, 'internal_error', 'failed')])(
  'stays signed in when the refresh fails with %s',
  async (error) => {
    const { device, store } = await createSignedInStore();
    device.networkMonitor.send = sendUnauthorized;
    device.authClient.error = error;

    await store.refreshState();

    expect(store.state.status).toBe('signedIn');
  },
);

it('signs out and keeps the database when the refresh is refused', async () => {
  const { device, store } = await createSignedInStore();
  device.networkMonitor.send = sendUnauthorized;
  device.authClient.error = REFUSAL;

  await store.refreshState();
  await store.eraseDeletedAccount();

  expect(store.state).toEqual({ status: 'signedOut', reason: 'expired' });
  expect(device.databaseStorage.connections.size).toBe(1);
});

it('stays signed in after a refused refresh while expiry is deferred', async () => {
  const { device, store, signedInAccount } = await createSignedInStore();
  device.networkMonitor.send = sendUnauthorized;
  device.authClient.error = REFUSAL;
  signedInAccount.setExpiryDeferred(true);

  await store.refreshState();

  expect(store.state.status).toBe('signedIn');
});

it('revokes the refresh token at sign-out', async () => {
  const { device, signedInAccount } = await createSignedInStore();

  await signedInAccount.signOut();

  expect(device.authClient.revokedTokens).toEqual(['test refresh token']);
});

it('never gives a signed-out account the next account’s token', async () => {
  const { store, signedInAccount } = await createSignedInStore();
  await signedInAccount.signOut();

  await store.signIn({ ...buildCredentials(), accessToken: 'next account’s token' });

  expect(signedInAccount.getAccessToken()).toBe('test access token');
  await expect(signedInAccount.refreshAccessToken('test access token')).rejects.toThrow('is signed out');
});

it('keeps the next account’s credentials when a response for the previous one arrives late', async () => {
  const { device, store, signedInAccount } = await createSignedInStore();
  const nextCredentials = buildCredentials();
  device.networkMonitor.send = async () => {
    device.networkMonitor.setOnline(false);
    await signedInAccount.signOut();
    await store.signIn(nextCredentials);
    return createResponse(200, signedInAccount.account);
  };

  await signedInAccount.refreshAccount();

  expect(await device.tokenStorage.load()).toEqual(nextCredentials);
});

it('erases the database and the keychain after deletion', async () => {
  const { device, store, signedInAccount } = await createSignedInStore();
  device.networkMonitor.send = () => createResponse(200, {});

  await signedInAccount.deleteAccount();
  await store.eraseDeletedAccount();

  expect(device.databaseStorage.connections.size).toBe(0);
  expect(await device.tokenStorage.load()).toBeNull();
});

it('finishes the erasure at the next launch when the app was killed before it', async () => {
  const { device, signedInAccount } = await createSignedInStore();
  device.networkMonitor.send = () => createResponse(200, {});
  await signedInAccount.deleteAccount();

  await new AccountStore(device).refreshState();

  expect(device.databaseStorage.connections.size).toBe(0);
});

it('erases the database on a retry after a failure', async () => {
  const { device, store, signedInAccount } = await createSignedInStore();
  device.networkMonitor.send = () => createResponse(200, {});
  await signedInAccount.deleteAccount();
  jest.spyOn(device.databaseStorage, 'delete').mockRejectedValueOnce(new Error('disk I/O error'));
  await store.eraseDeletedAccount();
  expect(store.state.status).toBe('erasureFailed');

  await store.eraseDeletedAccount();

  expect(device.databaseStorage.connections.size).toBe(0);
});

it('erases the phone’s copy when the deletion’s response was lost', async () => {
  const { device, store, signedInAccount } = await createSignedInStore();
  await expect(signedInAccount.deleteAccount()).rejects.toThrow(NetworkError);
  device.networkMonitor.send = sendUnauthorized;
  device.authClient.error = REFUSAL;

  await store.refreshState();

  expect(store.state.status).toBe('erasing');
});
