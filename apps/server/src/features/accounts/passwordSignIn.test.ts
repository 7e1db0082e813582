import { setPasswordRoute } from '@ride/core/accounts/accountRoutes';
import { expect, it } from 'vitest';
import { createRider, type TestRider } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createEmail, createTestAuthClient, signInWithEmail } from '../../../test/signInRequests';

const server = await setUpTestServer();
const authClient = createTestAuthClient(server);
const PASSWORD = 'café au galop';

function setPassword({ apiClient, credentials }: TestRider, refreshToken = credentials.refreshToken) {
  return apiClient.request(setPasswordRoute, { body: { password: PASSWORD, refreshToken } });
}

it('signs in with the password in either Unicode normal form', async () => {
  const { id, email } = await setPassword(await createRider(server));

  const { account } = await authClient.signInWithPassword(email, PASSWORD.normalize('NFD'));

  expect(account).toMatchObject({ id, hasPassword: true });
});

it('gives one response for a wrong password, no password and no account', async () => {
  const emails = [
    (await setPassword(await createRider(server))).email,
    (await createRider(server)).credentials.account.email,
    createEmail(),
  ];

  for (const email of emails) {
    await expect(authClient.signInWithPassword(email, 'wrong password')).rejects.toMatchObject({
      code: 'invalid_password',
      message: 'email and password match no account',
    });
  }
});

it('returns 429 for the right password after 10 failures', async () => {
  const { email } = await setPassword(await createRider(server));
  await Promise.allSettled(
    Array.from({ length: 10 }, () => authClient.signInWithPassword(email, 'wrong password')),
  );

  await expect(authClient.signInWithPassword(email, PASSWORD)).rejects.toMatchObject({ statusCode: 429 });
});

it('signs out only the other phones when the password is set', async () => {
  const rider = await createRider(server);
  const otherPhone = await signInWithEmail(server, rider.credentials.account.email);

  await setPassword(rider);

  const results = await Promise.allSettled(
    [rider.credentials, otherPhone].map(({ refreshToken }) => authClient.refreshTokens(refreshToken)),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

it('leaves another user signed in when their refresh token is sent', async () => {
  const { refreshToken } = (await createRider(server)).credentials;

  await setPassword(await createRider(server), refreshToken);

  await expect(authClient.refreshTokens(refreshToken)).resolves.toHaveProperty('accessToken');
});
