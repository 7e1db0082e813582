import { BILLING_PERIODS, PRODUCT_IDS } from '@ride/core/entitlements/products';
import type { SubscriptionOffer } from '../Entitlements';

interface StoreProduct {
  id: string;
  displayPrice: string;
  price?: number | null;
  currency: string;
}

/** StoreKit returns products in no fixed order, and omits those that the storefront does not sell. */
export function toOffers(products: readonly StoreProduct[]): SubscriptionOffer[] {
  return BILLING_PERIODS.flatMap((period) =>
    products
      .filter(({ id }) => id === PRODUCT_IDS[period])
      .map(({ displayPrice, price = null, currency }) => ({
        period,
        displayPrice,
        price,
        currencyCode: currency,
      })),
  );
}

const STATUSES_BY_ERROR_CODE = new Map<string | undefined, 'cancelled' | 'pending'>([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
]);

/** react-native-iap reports a cancelled or deferred purchase as an error. Null for a real failure. */
export function toPurchaseStatus(errorCode: string | undefined): 'cancelled' | 'pending' | null {
  return STATUSES_BY_ERROR_CODE.get(errorCode) ?? null;
}
