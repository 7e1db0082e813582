import { toOffers, toPurchaseStatus } from './storeKitMapping';

it('lists the yearly offer first and skips unknown products', () => {
  const offers = toOffers([
    { id: 'premium.monthly', displayPrice: '7,99 €', currency: 'EUR' },
    { id: 'other', displayPrice: '1,00 €', price: 1, currency: 'EUR' },
    { id: 'premium.yearly', displayPrice: '59,99 €', price: 59.99, currency: 'EUR' },
  ]);

  expect(offers).toEqual([
    { period: 'yearly', displayPrice: '59,99 €', price: 59.99, currencyCode: 'EUR' },
    { period: 'monthly', displayPrice: '7,99 €', price: null, currencyCode: 'EUR' },
  ]);
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', null],
  [undefined, null],
])('maps error code %s to %s', (errorCode, expectedStatus) => {
  expect(toPurchaseStatus(errorCode)).toBe(expectedStatus);
});
