import { refreshAccountRoute } from '@ride/core/accounts/accountRoutes';
import { decodeJwt } from 'jose';
import { expect, it } from 'vitest';
import { createDevAccount } from '../../../dev/createDevAccount';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createTestAuthClient } from '../../../test/signInRequests';

const server = await setUpTestServer();
const authClient = createTestAuthClient(server);
const REFUSAL = { statusCode: 401, code: 'invalid_refresh_token' };

const createToken = async () => (await createDevAccount(server.dependencies)).refreshToken;
const rotateToken = async (refreshToken: string) =>
  (await authClient.refreshTokens(refreshToken)).refreshToken;

it('issues a 15-minute access token whose subject is the user id', async () => {
  const { account, refreshToken } = await createDevAccount(server.dependencies);

  const { accessToken } = await authClient.refreshTokens(refreshToken);

  expect(decodeJwt(accessToken)).toEqual({ sub: account.id, exp: Date.parse('2027-05-14T09:15:00Z') / 1000 });
});

it.each([
  ['2027-05-14T09:14:59.000Z', 200],
  ['2027-05-14T09:15:00.000Z', 401],
])('at %s answers an access token from 09:00 with status %i', async (instant, expectedStatusCode) => {
  const { accessToken } = await createDevAccount(server.dependencies);
  server.clock.setInstant(instant);

  const response = await server.app.inject({
    method: refreshAccountRoute.method,
    url: refreshAccountRoute.url,
    headers: { authorization: `Bearer ${accessToken}` },
    body: { timeZone: 'UTC' },
  });

  expect(response.statusCode).toBe(expectedStatusCode);
});

it('accepts a token again after a lost response', async () => {
  const token = await createToken();
  await rotateToken(token);

  await expect(rotateToken(token)).resolves.not.toBe(token);
});

it('keeps the successor valid when a delayed duplicate request arrives', async () => {
  const token = await createToken();
  const successor = await rotateToken(token);
  await rotateToken(token);

  await expect(rotateToken(successor)).resolves.not.toBe(successor);
});

it('revokes the family when a token is replayed after its successor was used', async () => {
  const token = await createToken();
  const latestToken = await rotateToken(await rotateToken(token));

  await expect(rotateToken(token)).rejects.toMatchObject(REFUSAL);
  await expect(rotateToken(latestToken)).rejects.toMatchObject(REFUSAL);
});

it('refuses a token after sign-out', async () => {
  const token = await createToken();

  await authClient.signOut(token);

  await expect(rotateToken(token)).rejects.toMatchObject(REFUSAL);
});

it('refuses a token that was unused for 365 days', async () => {
  const token = await createToken();
  server.clock.setInstant('2028-05-13T09:00:00.000Z');

  await expect(rotateToken(token)).rejects.toMatchObject(REFUSAL);
});
