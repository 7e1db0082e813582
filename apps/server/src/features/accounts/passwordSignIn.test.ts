import { setPasswordRoute } from '@ride/core/accounts/accountRoutes';
import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { createRider, type TestRider } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createEmail, createTestAuthClient, signInWithEmail } from '../../../test/signInRequests';
import { rateLimitCounters } from './accountSchema';
import { computeKeyedHash } from './computeKeyedHash';
import { setPassword } from './passwordSignIn';

const server = await setUpTestServer();
const authClient = createTestAuthClient(server);
const PASSWORD = 'café au galop';

function submitPassword({ apiClient, credentials }: TestRider, refreshToken = credentials.refreshToken) {
  return apiClient.request(setPasswordRoute, { body: { password: PASSWORD, refreshToken } });
}

it('signs in with the password in either Unicode normal form', async () => {
  const { id, email } = await submitPassword(await createRider(server));

  const { account } = await authClient.signInWithPassword(email, PASSWORD.normalize('NFD'));

  expect(account).toMatchObject({ id, hasPassword: true });
});

it('gives one response for a wrong password, no password and no account', async () => {
  const emails = [
    (await submitPassword(await createRider(server))).email,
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
  const { email } = await submitPassword(await createRider(server));
  await Promise.allSettled(
    Array.from({ length: 10 }, () => authClient.signInWithPassword(email, 'wrong password')),
  );

  await expect(authClient.signInWithPassword(email, PASSWORD)).rejects.toMatchObject({ statusCode: 429 });
});

it('does not count a successful sign-in as a failure', async () => {
  const { email } = await submitPassword(await createRider(server));

  await authClient.signInWithPassword(email, PASSWORD);

  const keyHash = computeKeyedHash(server.dependencies.tokenSecret, ['password failures per address', email]);
  const counters = await server.database
    .select()
    .from(rateLimitCounters)
    .where(eq(rateLimitCounters.keyHash, keyHash));
  expect(counters).toMatchObject([{ attemptCount: 0 }]);
});

it('signs out only the other phones when the password is set', async () => {
  const rider = await createRider(server);
  const otherPhone = await signInWithEmail(server, rider.credentials.account.email);

  await submitPassword(rider);

  const results = await Promise.allSettled(
    [rider.credentials, otherPhone].map(({ refreshToken }) => authClient.refreshTokens(refreshToken)),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

it('leaves another user signed in when their refresh token is sent', async () => {
  const { refreshToken } = (await createRider(server)).credentials;

  await submitPassword(await createRider(server), refreshToken);

  await expect(authClient.refreshTokens(refreshToken)).resolves.toHaveProperty('accessToken');
});

/** Starts `sendRequest` during a password change, which commits once the request waits for its lock. */
async function sendDuringPasswordChange({ userId }: TestRider, sendRequest: () => Promise<unknown>) {
  const { results } = await server.database.transaction(async (transaction) => {
    await setPassword(transaction, userId, { password: 'new password', refreshToken: 'another phone' });
    const pendingResults = Promise.allSettled([sendRequest()]);
    await vi.waitUntil(hasBlockedQuery, { timeout: 20_000 });
    return { results: pendingResults };
  });
  return (await results)[0];
}

async function hasBlockedQuery() {
  const { rowCount } = await server.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount !== 0;
}

it('refuses a token refresh that overlaps a password change', async () => {
  const rider = await createRider(server);

  const result = await sendDuringPasswordChange(rider, () =>
    authClient.refreshTokens(rider.credentials.refreshToken),
  );

  expect(result).toMatchObject({ reason: { code: 'invalid_refresh_token' } });
});

it('refuses the old password in a sign-in that overlaps a password change', async () => {
  const rider = await createRider(server);
  const { email } = await submitPassword(rider);

  const result = await sendDuringPasswordChange(rider, () => authClient.signInWithPassword(email, PASSWORD));

  expect(result).toMatchObject({ reason: { code: 'invalid_password' } });
});
