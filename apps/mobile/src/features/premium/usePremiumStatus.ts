import {
  countTrialDaysLeft,
  describeTrialEnd,
  isTrialEndingSoon,
} from '@ride/core/entitlements/describeTrial';
import { isFreeTierConfirmed } from '@ride/core/entitlements/getEntitlement';
import { toLocalDate } from '@ride/core/time/localDates';
import { useRider } from '../../state/RiderContext';
import type { Tone } from '../../ui/tones';

/** The rider's trial or subscription in one line. */
export function usePremiumStatus(): { label: string; tone: Tone } {
  const { account, entitlement, formatter, today, timeZone } = useRider();
  const getLocalDate = (instant: string) => toLocalDate(Date.parse(instant), timeZone);

  if (entitlement.tier === 'premium') {
    return {
      label: `Active until ${formatter.formatDate(getLocalDate(entitlement.endsAt), 'withYear')}`,
      tone: 'primary',
    };
  }
  const trialDayCount = countTrialDaysLeft(entitlement, today, timeZone);
  if (trialDayCount !== null) {
    return {
      label: describeTrialEnd(trialDayCount),
      tone: isTrialEndingSoon(trialDayCount) ? 'warning' : 'primary',
    };
  }
  if (account.premiumUntil === null) return { label: 'Your trial has ended', tone: 'warning' };
  return {
    label: isFreeTierConfirmed(account)
      ? 'Your subscription has ended'
      : 'Go online to confirm your subscription',
    tone: 'warning',
  };
}
