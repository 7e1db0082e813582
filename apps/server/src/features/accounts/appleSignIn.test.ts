import { linkAppleRoute } from '@ride/core/accounts/accountRoutes';
import { expect, it, onTestFinished } from 'vitest';
import { createRider } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createEmail, createTestAuthClient } from '../../../test/signInRequests';

const server = await setUpTestServer();
const authClient = createTestAuthClient(server);
const { appleIdServer } = server;
const REJECTION = { code: 'invalid_apple_credential' };

it('creates an account with Apple’s name and no handle', async () => {
  const email = createEmail();

  const { account } = await authClient.signInWithApple(await appleIdServer.authorizeAccount(email));

  expect(account).toMatchObject({ email, displayName: 'Alex Morgan', handle: null, isAppleLinked: true });
});

it('links the account of a verified email, and keeps its name', async () => {
  const { id, email } = (await createRider(server)).credentials.account;

  const { account } = await authClient.signInWithApple(await appleIdServer.authorizeAccount(email));

  expect(account).toMatchObject({ id, displayName: 'Maya Reed' });
});

it.each([false, 'false'])('does not link an account when email_verified is %j', async (claim) => {
  const { email } = (await createRider(server)).credentials.account;
  const credential = await appleIdServer.authorizeAccount(email, { email_verified: claim });

  await expect(authClient.signInWithApple(credential)).rejects.toMatchObject({ code: 'apple_email_missing' });
});

it('signs in to an account that linked an Apple account with a different email', async () => {
  const rider = await createRider(server);
  const appleEmail = createEmail();
  await rider.apiClient.request(linkAppleRoute, { body: await appleIdServer.authorizeAccount(appleEmail) });

  const { account } = await authClient.signInWithApple(await appleIdServer.authorizeAccount(appleEmail));

  expect(account.id).toBe(rider.userId);
});

it('returns 409 when linking another user’s Apple account', async () => {
  const appleEmail = createEmail();
  await authClient.signInWithApple(await appleIdServer.authorizeAccount(appleEmail));
  const { apiClient } = await createRider(server);
  const body = await appleIdServer.authorizeAccount(appleEmail);

  await expect(apiClient.request(linkAppleRoute, { body })).rejects.toMatchObject({ statusCode: 409 });
});

it.each([
  { iss: 'https://issuer.example' },
  { aud: 'com.example.other' },
  { nonce: 'other' },
  { nonce: undefined },
])('rejects an identity token with the claim %o', async (claims) => {
  const credential = await appleIdServer.authorizeAccount(createEmail(), claims);

  await expect(authClient.signInWithApple(credential)).rejects.toMatchObject(REJECTION);
});

it('rejects an expired identity token', async () => {
  const credential = await appleIdServer.authorizeAccount(createEmail());
  server.clock.setInstant('2027-05-14T09:10:00.000Z');

  await expect(authClient.signInWithApple(credential)).rejects.toMatchObject(REJECTION);
});

it('rejects an identity token with a wrong signature', async () => {
  const credential = await appleIdServer.authorizeAccount(createEmail());
  const identityToken = credential.identityToken.replace(/[^.]+$/, 'A'.repeat(342));

  await expect(authClient.signInWithApple({ ...credential, identityToken })).rejects.toMatchObject(REJECTION);
});

it('rejects the authorization code of a different Apple account', async () => {
  const credential = await appleIdServer.authorizeAccount(createEmail());
  const { authorizationCode } = await appleIdServer.authorizeAccount(createEmail());

  await expect(authClient.signInWithApple({ ...credential, authorizationCode })).rejects.toMatchObject(
    REJECTION,
  );
});

it('rejects a replayed credential', async () => {
  const credential = await appleIdServer.authorizeAccount(createEmail());
  await authClient.signInWithApple(credential);

  await expect(authClient.signInWithApple(credential)).rejects.toMatchObject(REJECTION);
});

it('reports an outage as apple_unavailable', async () => {
  const credential = await appleIdServer.authorizeAccount(createEmail());
  appleIdServer.isAvailable = false;
  onTestFinished(() => {
    appleIdServer.isAvailable = true;
  });

  await expect(server.dependencies.appleIdClient.verifyCredential(credential)).rejects.toMatchObject({
    statusCode: 503,
    code: 'apple_unavailable',
  });
});
