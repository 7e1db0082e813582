import type { Plan } from '@ride/core/plans/plan';
import { canPlanOtherDays } from '@ride/core/plans/planCalendar';
import { useDependencies } from '../../platform/AppDependencies';
import { useRider } from '../../state/RiderContext';
import { useTrainedRidersWithPlans } from '../plans/planHooks';
import { buildRecipient } from './buildRecipient';

/** A query, in the form that QueryView takes: every trained rider as a recipient of `plan` on `date`. */
export function useRecipients(plan: Plan, date: string) {
  const { clock } = useDependencies();
  const { hasPremium, today } = useRider();
  const { data: riders, isError } = useTrainedRidersWithPlans({ startDate: date, endDate: date });
  const data = riders?.map((rider) => {
    const entitlement = { authorHasPremium: hasPremium, ownerPremiumEndsAt: rider.premiumEndsAt };
    return buildRecipient(plan, rider, date !== today && !canPlanOtherDays(entitlement, clock.getNowMs()));
  });
  return { data, isError };
}
