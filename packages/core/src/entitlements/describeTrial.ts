import type { Account } from '../accounts/account';
import { formatCount } from '../formatting/text';
import { countDaysBetween, toLocalDate } from '../time/localDates';
import type { Entitlement } from './getEntitlement';

const TRIAL_WARNING_DAY_COUNT = 3;
const TRIAL_END_NOTICE_DAY_COUNT = 3;

/** The calendar days from `today` to the trial's last day, or null when the rider is not on the trial. */
export function countTrialDaysLeft(entitlement: Entitlement, today: string, timeZone: string): number | null {
  if (entitlement.tier !== 'trial') return null;
  return countDaysBetween(today, toLocalDate(Date.parse(entitlement.endsAt), timeZone));
}

export function isTrialEndingSoon(dayCount: number): boolean {
  return dayCount <= TRIAL_WARNING_DAY_COUNT;
}

export function describeTrialEnd(dayCount: number): string {
  if (dayCount === 0) return 'Your trial ends today';
  return dayCount === 1 ? 'Your trial ends tomorrow' : `Your trial ends in ${formatCount(dayCount, 'day')}`;
}

/** True in the first days of the free tier, for a rider who has never subscribed. */
export function hasTrialJustEnded(
  { trialEndsAt, premiumUntil }: Pick<Account, 'trialEndsAt' | 'premiumUntil'>,
  entitlement: Entitlement,
  today: string,
  timeZone: string,
): boolean {
  if (entitlement.tier !== 'free' || premiumUntil !== null) return false;
  return countDaysBetween(toLocalDate(Date.parse(trialEndsAt), timeZone), today) < TRIAL_END_NOTICE_DAY_COUNT;
}
