import type { BillingPeriod } from '@ride/core/entitlements/products';

export interface SubscriptionOffer {
  period: BillingPeriod;
  /** The price as the App Store formats it for the rider's storefront. */
  displayPrice: string;
  price: number | null;
  currencyCode: string;
}

export interface StoreTransaction {
  signedTransaction: string;
  /** Call it once the server has stored the transaction. Until then StoreKit delivers it again. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  // `pending` waits for a parent's or a bank's approval; the transaction then reaches the subscribers.
  | { status: 'pending' | 'cancelled' };

/** StoreKit. */
export interface Entitlements {
  listOffers(): Promise<SubscriptionOffer[]>;
  purchase(period: BillingPeriod, accountId: string): Promise<PurchaseResult>;
  /** The transactions of the Apple account's active subscriptions. */
  listTransactions(): Promise<StoreTransaction[]>;
  /** Fetches the Apple account's purchases again, which asks for its password. False when the rider cancels. */
  restorePurchases(): Promise<boolean>;
  /** Receives purchases, renewals and refunds. Returns the function that unsubscribes. */
  subscribe(listener: (transaction: StoreTransaction) => void): () => void;
}
