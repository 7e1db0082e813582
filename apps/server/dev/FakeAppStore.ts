import { randomUUID } from 'node:crypto';
import type {
  JWSRenewalInfoDecodedPayload,
  JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { PRODUCT_IDS, type BillingPeriod } from '@ride/core/entitlements/products';
import type { Clock } from '@ride/core/time/Clock';
import { MS_PER_DAY } from '@ride/core/time/durations';
import type { DevelopmentCa } from './createDevelopmentCa';

export const SUBSCRIPTION_EVENTS = ['renewal', 'gracePeriod', 'expiry', 'refund'] as const;
export type SubscriptionEvent = (typeof SUBSCRIPTION_EVENTS)[number];

const PERIOD_DURATIONS_MS = { yearly: 365 * MS_PER_DAY, monthly: 30 * MS_PER_DAY };
const GRACE_PERIOD_MS = 16 * MS_PER_DAY;
const ENVIRONMENT = 'Sandbox';

interface FakeSubscription {
  period: BillingPeriod;
  /** The latest billing period. */
  transaction: JWSTransactionDecodedPayload & { expiresDate: number };
}

/** Sells subscriptions and writes their server notifications, signed as the App Store's sandbox signs them. */
export class FakeAppStore {
  private readonly subscriptionsByAccountId = new Map<string, FakeSubscription>();
  private lastSignedDate = 0;

  constructor(
    private readonly ca: DevelopmentCa,
    private readonly clock: Clock,
    private readonly bundleId: string,
  ) {}

  /** Returns the signed transaction. */
  purchaseSubscription(
    accountId: string,
    period: BillingPeriod,
    overrides: JWSTransactionDecodedPayload = {},
  ): Promise<string> {
    const transactionId = randomUUID();
    const transaction = {
      transactionId,
      originalTransactionId: transactionId,
      bundleId: this.bundleId,
      environment: ENVIRONMENT,
      productId: PRODUCT_IDS[period],
      appAccountToken: accountId,
      expiresDate: this.clock.getNowMs() + PERIOD_DURATIONS_MS[period],
      ...overrides,
    };
    this.subscriptionsByAccountId.set(accountId, { period, transaction });
    return this.signData(transaction);
  }

  /** Applies the event to the subscription that the account bought, and returns the notification's signedPayload. */
  createNotification(accountId: string, event: SubscriptionEvent): Promise<string> {
    const subscription = this.subscriptionsByAccountId.get(accountId);
    if (!subscription)
      throw new Error(`account ${accountId} has bought no subscription since the server started`);
    const { period, transaction } = subscription;
    switch (event) {
      case 'renewal':
        transaction.transactionId = randomUUID();
        transaction.expiresDate += PERIOD_DURATIONS_MS[period];
        delete transaction.revocationDate;
        return this.signNotification('DID_RENEW', transaction);
      case 'gracePeriod':
        return this.signNotification('DID_FAIL_TO_RENEW', transaction, {
          gracePeriodExpiresDate: transaction.expiresDate + GRACE_PERIOD_MS,
        });
      case 'expiry':
        transaction.expiresDate = Math.min(transaction.expiresDate, this.clock.getNowMs());
        return this.signNotification('EXPIRED', transaction);
      case 'refund':
        transaction.revocationDate = this.clock.getNowMs();
        return this.signNotification('REFUND', transaction);
    }
  }

  private async signNotification(
    notificationType: string,
    transaction: JWSTransactionDecodedPayload,
    renewalInfo: JWSRenewalInfoDecodedPayload = {},
  ): Promise<string> {
    const data = {
      bundleId: this.bundleId,
      environment: ENVIRONMENT,
      signedTransactionInfo: await this.signData(transaction),
      signedRenewalInfo: await this.signData({ ...renewalInfo, environment: ENVIRONMENT }),
    };
    return this.signData({ notificationType, notificationUUID: randomUUID(), version: '2.0', data });
  }

  private signData(payload: object): Promise<string> {
    // signedDate increases even while a test's clock stands still.
    this.lastSignedDate = Math.max(this.lastSignedDate + 1, this.clock.getNowMs());
    return this.ca.signPayload({ ...payload, signedDate: this.lastSignedDate });
  }
}
