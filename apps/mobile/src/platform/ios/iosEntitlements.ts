import { PRODUCT_IDS } from '@ride/core/entitlements/products';
import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  syncIOS,
  type EventSubscription,
  type Purchase,
} from 'react-native-iap';
import type { Entitlements, PurchaseResult, StoreTransaction } from '../Entitlements';
import { toOffers, toPurchaseStatus } from './storeKitMapping';

function toTransaction(purchase: Purchase): StoreTransaction {
  return {
    // On iOS, purchaseToken is the transaction's JWS.
    signedTransaction: purchase.purchaseToken ?? '',
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

/** requestPurchase resolves without the outcome, which arrives as an event. */
function waitForPurchase(sku: string, appAccountToken: string): Promise<PurchaseResult> {
  const subscriptions: EventSubscription[] = [];
  return new Promise<PurchaseResult>((resolve, reject) => {
    subscriptions.push(
      purchaseUpdatedListener(
        (purchase) => resolve({ status: 'purchased', transaction: toTransaction(purchase) }),
        // Buying an active subscription again returns a transaction that was already delivered.
        { dedupeTransactionIOS: false },
      ),
      purchaseErrorListener(({ code, message }) => {
        const status = toPurchaseStatus(code);
        if (status) resolve({ status });
        else reject(new Error(`purchase of ${sku} failed with code ${code}: ${message}`));
      }),
    );
    requestPurchase({ type: 'subs', request: { apple: { sku, appAccountToken } } }).catch(reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/** Each call starts with initConnection, which can be repeated and attaches the library's listeners. */
export const iosEntitlements: Entitlements = {
  async listOffers() {
    await initConnection();
    return toOffers((await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' })) ?? []);
  },

  async purchase(period, accountId) {
    await initConnection();
    return waitForPurchase(PRODUCT_IDS[period], accountId);
  },

  async listTransactions() {
    await initConnection();
    return (await getAvailablePurchases({ onlyIncludeActiveItemsIOS: true })).map(toTransaction);
  },

  async restorePurchases() {
    await initConnection();
    try {
      return await syncIOS();
    } catch (error) {
      if (isUserCancelledError(error)) return false;
      throw error;
    }
  },

  subscribe(listener) {
    const subscription = purchaseUpdatedListener((purchase) => listener(toTransaction(purchase)));
    return () => subscription.remove();
  },
};
