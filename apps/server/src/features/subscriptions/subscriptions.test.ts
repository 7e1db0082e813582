import { deleteAccountRoute, refreshAccountRoute } from '@ride/core/accounts/accountRoutes';
import {
  appStoreNotificationRoute,
  submitTransactionRoute,
} from '@ride/core/entitlements/subscriptionRoutes';
import { ApiClient } from '@ride/client/api/ApiClient';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createDevelopmentCa } from '../../../dev/createDevelopmentCa';
import { FakeAppStore, type SubscriptionEvent } from '../../../dev/FakeAppStore';
import { createRider, type TestRider } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { users } from '../accounts/accountSchema';

const server = await setUpTestServer();
const { appStore } = server;
const untrustedAppStore = new FakeAppStore(
  await createDevelopmentCa(),
  server.clock,
  server.dependencies.apple.bundleId,
);
const FIRST_PERIOD_END = '2027-06-13T09:00:00.000Z';
const SECOND_PERIOD_END = '2027-07-13T09:00:00.000Z';

function submitTransaction({ apiClient }: TestRider, signedTransaction: string) {
  return apiClient.request(submitTransactionRoute, { body: { signedTransaction } });
}

function deliverNotification(signedPayload: string) {
  return new ApiClient(server.baseUrl, fetch).request(appStoreNotificationRoute, { body: { signedPayload } });
}

async function sendEvent({ userId }: TestRider, event: SubscriptionEvent) {
  await deliverNotification(await appStore.createNotification(userId, event));
}

async function getPremiumUntil({ apiClient }: TestRider) {
  return (await apiClient.request(refreshAccountRoute, { body: { timeZone: 'UTC' } })).premiumUntil;
}

async function createSubscriber() {
  const rider = await createRider(server);
  const signedTransaction = await appStore.purchaseSubscription(rider.userId, 'monthly');
  await submitTransaction(rider, signedTransaction);
  return { rider, signedTransaction };
}

describe('a transaction from the phone', () => {
  it('sets premiumUntil to its expiry', async () => {
    const { rider } = await createSubscriber();

    expect(await getPremiumUntil(rider)).toBe(FIRST_PERIOD_END);
  });

  it.each([
    { bundleId: 'com.example.other' },
    { productId: 'other.product' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { revocationDate: Date.parse('2027-05-14') },
    { isUpgraded: true },
  ])('grants nothing with %o', async (overrides) => {
    const rider = await createRider(server);
    const signedTransaction = await appStore.purchaseSubscription(rider.userId, 'monthly', overrides);

    await Promise.allSettled([submitTransaction(rider, signedTransaction)]);

    expect(await getPremiumUntil(rider)).toBeNull();
  });

  it('is accepted from the Production environment', async () => {
    const rider = await createRider(server);
    const signedTransaction = await appStore.purchaseSubscription(rider.userId, 'monthly', {
      environment: 'Production',
    });

    expect(await submitTransaction(rider, signedTransaction)).toMatchObject({
      premiumUntil: FIRST_PERIOD_END,
    });
  });

  it('is rejected when another root signed it', async () => {
    const rider = await createRider(server);
    const signedTransaction = await untrustedAppStore.purchaseSubscription(rider.userId, 'monthly');

    await expect(submitTransaction(rider, signedTransaction)).rejects.toMatchObject({
      code: 'invalid_transaction',
    });
  });

  it('returns 409 when it belongs to another account', async () => {
    const { signedTransaction } = await createSubscriber();

    await expect(submitTransaction(await createRider(server), signedTransaction)).rejects.toMatchObject({
      statusCode: 409,
    });
  });

  it('keeps the user’s row version when it is sent again', async () => {
    const { rider, signedTransaction } = await createSubscriber();
    const readUser = () => server.database.select().from(users).where(eq(users.id, rider.userId));
    const expectedRows = await readUser();

    await submitTransaction(rider, signedTransaction);

    expect(await readUser()).toEqual(expectedRows);
  });

  it('does not undo a refund', async () => {
    const { rider, signedTransaction } = await createSubscriber();
    await sendEvent(rider, 'refund');

    expect(await submitTransaction(rider, signedTransaction)).toMatchObject({ premiumUntil: null });
  });

  it('does not clear a grace period', async () => {
    const { rider, signedTransaction } = await createSubscriber();
    await sendEvent(rider, 'gracePeriod');

    expect(await submitTransaction(rider, signedTransaction)).toMatchObject({
      premiumUntil: '2027-06-29T09:00:00.000Z',
    });
  });
});

describe('a subscription of a deleted account', () => {
  async function claimSubscription(event?: SubscriptionEvent) {
    const { rider: buyer, signedTransaction } = await createSubscriber();
    if (event) await sendEvent(buyer, event);
    await buyer.apiClient.request(deleteAccountRoute, {});
    const claimant = await createRider(server);
    await submitTransaction(claimant, signedTransaction);
    return { buyer, claimant, signedTransaction };
  }

  it('renews for the account that restored it', async () => {
    const { buyer, claimant } = await claimSubscription();

    await sendEvent(buyer, 'renewal');

    expect(await getPremiumUntil(claimant)).toBe(SECOND_PERIOD_END);
  });

  it('can be restored by one account only', async () => {
    const { signedTransaction } = await claimSubscription();

    await expect(submitTransaction(await createRider(server), signedTransaction)).rejects.toMatchObject({
      statusCode: 409,
    });
  });

  it('stays refunded', async () => {
    const { claimant } = await claimSubscription('refund');

    expect(await getPremiumUntil(claimant)).toBeNull();
  });
});

describe('a notification', () => {
  it.each([
    ['renewal', SECOND_PERIOD_END],
    ['gracePeriod', '2027-06-29T09:00:00.000Z'],
    ['expiry', '2027-05-14T09:00:00.000Z'],
    ['refund', null],
  ] as const)('of a %s sets premiumUntil to %s', async (event, expectedInstant) => {
    const { rider } = await createSubscriber();

    await sendEvent(rider, event);

    expect(await getPremiumUntil(rider)).toBe(expectedInstant);
  });

  it('grants Premium when the phone never sent the purchase', async () => {
    const rider = await createRider(server);
    await appStore.purchaseSubscription(rider.userId, 'monthly');

    await sendEvent(rider, 'renewal');

    expect(await getPremiumUntil(rider)).toBe(SECOND_PERIOD_END);
  });

  it.each([
    ['expiry', 'renewal', '2027-06-13T09:00:00.000Z'],
    ['gracePeriod', 'refund', null],
  ] as const)('of an older %s does not undo a newer %s', async (olderEvent, newerEvent, expectedInstant) => {
    const { rider } = await createSubscriber();
    const olderPayload = await appStore.createNotification(rider.userId, olderEvent);
    await sendEvent(rider, newerEvent);

    await deliverNotification(olderPayload);

    expect(await getPremiumUntil(rider)).toBe(expectedInstant);
  });

  it('is rejected when another root signed it', async () => {
    const { userId } = await createRider(server);
    await untrustedAppStore.purchaseSubscription(userId, 'monthly');
    const signedPayload = await untrustedAppStore.createNotification(userId, 'renewal');

    await expect(deliverNotification(signedPayload)).rejects.toMatchObject({ statusCode: 422 });
  });
});
