import type { TrainedRider } from '@ride/client/plans/trainerQueries';
import { getPlanTarget, type Plan } from '@ride/core/plans/plan';
import { canPlanOtherDays } from '@ride/core/plans/planCalendar';
import { useDependencies } from '../../platform/AppDependencies';
import { useRider } from '../../state/RiderContext';
import { useTrainedRiders } from '../plans/planHooks';
import type { Recipient } from './RecipientRow';

/** Every trained rider as a possible recipient of a copy of `plan` on `date`. */
export function useRecipients(plan: Plan, date: string): Recipient[] {
  const { clock } = useDependencies();
  const { hasPremium, today } = useRider();
  const { data: riders = [] } = useTrainedRiders();

  function buildRecipient(rider: TrainedRider): Recipient {
    const horses = getPlanTarget(plan.activityType) === 'horse' ? rider.assignableHorses : [];
    const horseIdOptions = [...horses.map((horse) => horse.id), ...(rider.isCalendarShared ? [null] : [])];
    const entitlement = { authorHasPremium: hasPremium, ownerPremiumEndsAt: rider.premiumEndsAt };
    const recipient = { rider, horseIdOptions };
    if (horseIdOptions.length === 0)
      return { ...recipient, unavailableReason: 'Doesn’t share their calendar with you' };
    if (date !== today && !canPlanOtherDays(entitlement, clock.getNowMs())) {
      return { ...recipient, unavailableReason: 'For another day, one of you needs Premium' };
    }
    return { ...recipient, unavailableReason: null };
  }

  return riders.map(buildRecipient);
}
