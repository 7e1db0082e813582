import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  deleteAccountRoute,
  linkAppleRoute,
  refreshAccountRoute,
  setRidePrivacyRoute,
  updateProfileRoute,
} from '@ride/core/accounts/accountRoutes';
import { submitTransactionRoute } from '@ride/core/entitlements/subscriptionRoutes';
import { buildTrackPoints } from '@ride/core/test/factories';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createHeadToHead } from '../../../test/challengeFactories';
import { createRider, createSyncedHorse, createSyncedSession, grantAccess } from '../../../test/factories';
import { createFriendship } from '../../../test/friendFactories';
import { createSyncedPlan } from '../../../test/planFactories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createEmail, requestCode, signInWithEmail } from '../../../test/signInRequests';
import { enqueueAchievementRefresh } from '../feed/enqueueAchievementRefresh';
import { enqueuePhotoCleanup } from '../photos/photoJobs';
import { sessions } from '../sessions/sessionSchema';
import { users } from './accountSchema';

const server = await setUpTestServer();

describe('profile', () => {
  it('stores the handle in lower case', async () => {
    const { apiClient } = await createRider(server);

    const account = await apiClient.request(updateProfileRoute, {
      body: { displayName: ' Jo Tate ', handle: 'JT_Eventing' },
    });

    expect(account).toMatchObject({ displayName: 'Jo Tate', handle: 'jt_eventing' });
  });

  it('returns 409 for another user’s handle in a different case', async () => {
    const { handle } = await createRider(server);
    const { apiClient } = await createRider(server);
    const body = { displayName: 'Jo', handle: handle.toUpperCase() };

    await expect(apiClient.request(updateProfileRoute, { body })).rejects.toMatchObject({
      code: 'handle_taken',
    });
  });

  it('keeps new rides private on a second phone', async () => {
    const { apiClient, credentials } = await createRider(server);
    await apiClient.request(setRidePrivacyRoute, { body: { areNewRidesPrivate: true } });

    const { account } = await signInWithEmail(server, credentials.account.email);

    expect(account.areNewRidesPrivate).toBe(true);
  });

  it('stores the phone’s time zone', async () => {
    const { apiClient, userId } = await createRider(server);

    await apiClient.request(refreshAccountRoute, { body: { timeZone: 'Pacific/Auckland' } });

    expect(await server.database.select().from(users).where(eq(users.id, userId))).toMatchObject([
      { timeZone: 'Pacific/Auckland' },
    ]);
  });
});

describe('deletion', () => {
  async function listTablesContaining(texts: string[]) {
    const { rows: tables } = await server.pool.query<{ name: string }>(
      `select format('%I.%I', schemaname, tablename) as name from pg_tables
       where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    const tableNames = [];
    for (const { name } of tables) {
      const { rowCount } = await server.pool.query(`select from ${name} as row where row::text ~ any($1)`, [
        texts,
      ]);
      if (rowCount) tableNames.push(name);
    }
    return tableNames;
  }

  async function createRiderWithData() {
    const rider = await createRider(server);
    const coRider = await createRider(server);
    const { email } = rider.credentials.account;
    await createFriendship(rider, coRider);
    const horseId = await createSyncedHorse(rider, { name: `Horse of ${rider.handle}` });
    await grantAccess(server, rider, coRider, { horseId, role: 'co_rider' });
    const sessionId = await createSyncedSession(rider, { horseId }, buildTrackPoints(600));
    await createSyncedPlan(rider);
    await createHeadToHead(rider, coRider);
    await requestCode(server, email);
    const signedTransaction = await server.appStore.purchaseSubscription(rider.userId, 'monthly');
    await rider.apiClient.request(submitTransactionRoute, { body: { signedTransaction } });
    await enqueueAchievementRefresh(server.database, rider.userId);
    await enqueuePhotoCleanup(server.database, rider.userId);
    return { rider, coRider, horseId, identifiers: [rider.userId, rider.handle, email, sessionId] };
  }

  it('leaves the user’s identifiers in no table', async () => {
    const { rider, identifiers } = await createRiderWithData();
    expect(await listTablesContaining(identifiers)).toContain('public.track_chunks');

    await rider.apiClient.request(deleteAccountRoute, {});
    await server.runJobs();

    expect(await listTablesContaining(identifiers)).toEqual([]);
  });

  it('has a foreign key that cascades or sets null for every reference to a user', async () => {
    const { rows } = await server.pool.query(
      `select conname from pg_constraint where confrelid = 'users'::regclass and confdeltype not in ('c', 'n')`,
    );

    expect(rows).toEqual([]);
  });

  it('removes only the user’s own directory', async () => {
    const riders = [await createRider(server), await createRider(server)] as const;
    const directories = riders.map(({ userId }) =>
      join(server.dependencies.storageDirectory, 'users', userId),
    );
    for (const directory of directories) {
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, 'photo.jpg'), 'photo');
    }

    await riders[0].apiClient.request(deleteAccountRoute, {});

    expect(directories.map(existsSync)).toEqual([false, true]);
  });

  it('keeps a co-rider’s ride on the deleted horse', async () => {
    const { rider, coRider, horseId } = await createRiderWithData();
    await coRider.sync();
    const sessionId = await createSyncedSession(coRider, { horseId });

    await rider.apiClient.request(deleteAccountRoute, {});

    expect(await server.database.$count(sessions, eq(sessions.id, sessionId))).toBe(1);
  });

  it('refuses the access token afterwards', async () => {
    const { apiClient } = await createRider(server);

    await apiClient.request(deleteAccountRoute, {});

    await expect(apiClient.request(refreshAccountRoute, { body: { timeZone: 'UTC' } })).rejects.toMatchObject(
      { statusCode: 401 },
    );
  });

  it('revokes the Apple refresh token', async () => {
    const { apiClient } = await createRider(server);
    await apiClient.request(linkAppleRoute, {
      body: await server.appleIdServer.authorizeAccount(createEmail()),
    });
    expect(server.appleIdServer.activeRefreshTokens.size).toBe(1);

    await apiClient.request(deleteAccountRoute, {});
    await server.runJobs();

    expect(server.appleIdServer.activeRefreshTokens.size).toBe(0);
  });
});

describe('legal pages', () => {
  it.each(['/terms', '/privacy'])(
    'serves %s with the operator’s address and without a token',
    async (url) => {
      const response = await server.app.inject({ url });

      expect(response.body).toContain('mailto:support@example.com');
    },
  );
});
