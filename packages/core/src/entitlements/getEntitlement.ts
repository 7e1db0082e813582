import type { Account } from '../accounts/account';
import { MS_PER_DAY } from '../time/durations';
import { addDays } from '../time/localDates';

export const TRIAL_DAY_COUNT = 14;
export const FREE_HISTORY_DAY_COUNT = 30;
const ENTITLEMENT_CACHE_DAY_COUNT = 7;

export type Entitlement = { tier: 'premium' | 'trial'; endsAt: string } | { tier: 'free' };

type EntitlementFields = Pick<Account, 'trialEndsAt' | 'premiumUntil' | 'checkedAt'>;

/** A subscription counts for 7 days after the server last confirmed it. A trial needs no confirmation. */
export function getEntitlement(
  { trialEndsAt, premiumUntil, checkedAt }: EntitlementFields,
  deviceNowMs: number,
): Entitlement {
  // A device clock that is set back does not revive what the server has seen expire.
  const nowMs = Math.max(deviceNowMs, Date.parse(checkedAt));
  const isCacheValid = nowMs - Date.parse(checkedAt) <= ENTITLEMENT_CACHE_DAY_COUNT * MS_PER_DAY;
  if (premiumUntil !== null && nowMs < Date.parse(premiumUntil) && isCacheValid) {
    return { tier: 'premium', endsAt: premiumUntil };
  }
  return nowMs < Date.parse(trialEndsAt) ? { tier: 'trial', endsAt: trialEndsAt } : { tier: 'free' };
}

/** False while only the phone's clock says that Premium has ended: the subscription may have renewed since. */
export function isFreeTierConfirmed(account: EntitlementFields): boolean {
  return getEntitlement(account, Date.parse(account.checkedAt)).tier === 'free';
}

export function hasPremiumFeatures(entitlement: Entitlement): boolean {
  return entitlement.tier !== 'free';
}

/** The first local date that lists show, or null for the whole history. */
export function getHistoryStartDate(entitlement: Entitlement, today: string): string | null {
  return hasPremiumFeatures(entitlement) ? null : addDays(today, 1 - FREE_HISTORY_DAY_COUNT);
}
