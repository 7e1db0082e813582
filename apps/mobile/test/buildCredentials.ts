import type { Account, Credentials } from '@ride/core/accounts/account';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { v4 as createUuid } from 'uuid';

/** Account fields for a rider whose trial ended before TEST_INSTANT. */
export const EXPIRED_TRIAL = { trialEndsAt: '2027-05-01T09:00:00.000Z' };

export function buildCredentials(accountOverrides: Partial<Account> = {}): Credentials {
  return {
    accessToken: 'test access token',
    refreshToken: 'test refresh token',
    account: {
      id: createUuid(),
      email: 'maya@example.com',
      handle: 'maya',
      displayName: 'Maya Reed',
      hasPassword: false,
      isAppleLinked: false,
      areNewRidesPrivate: false,
      trialEndsAt: '2027-05-28T09:00:00.000Z',
      premiumUntil: null,
      checkedAt: TEST_INSTANT,
      ...accountOverrides,
    },
  };
}
