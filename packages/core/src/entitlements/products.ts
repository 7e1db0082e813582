export const BILLING_PERIODS = ['yearly', 'monthly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The auto-renewable subscriptions in App Store Connect. Both are in one subscription group. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  yearly: 'premium.yearly',
  monthly: 'premium.monthly',
};
