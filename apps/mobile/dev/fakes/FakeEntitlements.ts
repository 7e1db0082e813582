import { ApiClient, type SendRequest } from '@ride/client/api/ApiClient';
import type { BillingPeriod } from '@ride/core/entitlements/products';
import { z } from 'zod';
import type {
  Entitlements,
  PurchaseResult,
  StoreTransaction,
  SubscriptionOffer,
} from '../../src/platform/Entitlements';
import { Emitter } from './Emitter';
import type { FakeStorage } from './FakeStorage';

export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;
const STORAGE_KEY = 'signedTransaction';

const OFFERS: SubscriptionOffer[] = [
  { period: 'yearly', displayPrice: '£49.99', price: 49.99, currencyCode: 'GBP' },
  { period: 'monthly', displayPrice: '£6.99', price: 6.99, currencyCode: 'GBP' },
];

const purchaseRoute = {
  method: 'POST',
  url: '/dev/app-store/purchases',
  schema: {
    summary: '',
    body: z.object({ period: z.string(), accountId: z.string() }),
    response: { 200: z.object({ signedTransaction: z.string() }) },
  },
} as const;

function createTransaction(signedTransaction: string): StoreTransaction {
  return { signedTransaction, finish: () => Promise.resolve() };
}

/** Gets its transactions from the dev server's fake App Store, which signs them with a development CA. */
export class FakeEntitlements implements Entitlements {
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number] = 'purchased';
  isStoreAvailable = true;
  private pendingPurchase: { period: BillingPeriod; accountId: string } | null = null;
  private readonly updates = new Emitter<StoreTransaction>();
  private readonly apiClient: ApiClient;

  constructor(
    apiBaseUrl: string,
    sendRequest: SendRequest,
    private readonly storage: FakeStorage,
  ) {
    this.apiClient = new ApiClient(apiBaseUrl, sendRequest);
  }

  listOffers(): Promise<SubscriptionOffer[]> {
    return this.isStoreAvailable
      ? Promise.resolve(OFFERS)
      : Promise.reject(new Error('store is unavailable'));
  }

  async purchase(period: BillingPeriod, accountId: string): Promise<PurchaseResult> {
    const status = this.purchaseOutcome;
    if (status === 'failed') throw new Error(`purchase of period ${period} failed`);
    if (status === 'purchased')
      return { status, transaction: await this.completePurchase({ period, accountId }) };
    if (status === 'pending') this.pendingPurchase = { period, accountId };
    return { status };
  }

  /** Acts as a parent's approval of an Ask to Buy request. */
  async approvePendingPurchase(): Promise<void> {
    if (!this.pendingPurchase) throw new Error('no purchase is pending');
    this.updates.emit(await this.completePurchase(this.pendingPurchase));
    this.pendingPurchase = null;
  }

  listTransactions(): Promise<StoreTransaction[]> {
    const signedTransaction = this.storage.getItem(STORAGE_KEY);
    return Promise.resolve(signedTransaction === null ? [] : [createTransaction(signedTransaction)]);
  }

  restorePurchases(): Promise<boolean> {
    return this.listOffers().then(() => true);
  }

  subscribe(listener: (transaction: StoreTransaction) => void): () => void {
    return this.updates.subscribe(listener);
  }

  private async completePurchase(body: { period: BillingPeriod; accountId: string }) {
    const { signedTransaction } = await this.apiClient.request(purchaseRoute, { body });
    this.storage.setItem(STORAGE_KEY, signedTransaction);
    return createTransaction(signedTransaction);
  }
}
