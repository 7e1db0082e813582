import type { Horse } from '@ride/core/horses/horse';
import { canPlanOtherDays } from '@ride/core/plans/planCalendar';
import { useDependencies } from '../../platform/AppDependencies';
import { useRider } from '../../state/RiderContext';
import { useRideableHorses } from '../horses/useRideableHorses';
import { useTrainedRiders } from './planHooks';

/** What the signed-in rider may put on one calendar. */
export interface PlanningRules {
  /** False when the calendar's owner no longer shares it or a horse. */
  canPlan: boolean;
  /** Null on the rider's own calendar. */
  trainedRiderName: string | null;
  /** False for a horse's trainer, whose plans must name one of `horses`. */
  canPlanWithoutHorse: boolean;
  canPlanOtherDays: boolean;
  horses: Horse[];
  /** The rider's own horses that are read-only on the free tier. */
  lockedHorses: Horse[];
}

/** A query, in the form that QueryView takes. */
export function usePlanningRules(ownerId: string) {
  const { clock } = useDependencies();
  const { account, hasPremium } = useRider();
  const horsesQuery = useRideableHorses();
  const ridersQuery = useTrainedRiders();

  const isOwnCalendar = ownerId === account.id;
  const owner = ridersQuery.data?.find((rider) => rider.id === ownerId);
  const data: PlanningRules | undefined = horsesQuery.data &&
    ridersQuery.data && {
      canPlan: isOwnCalendar || owner !== undefined,
      trainedRiderName: owner?.displayName ?? null,
      canPlanWithoutHorse: isOwnCalendar || owner?.isCalendarShared === true,
      canPlanOtherDays: canPlanOtherDays(
        { authorHasPremium: hasPremium, ownerPremiumEndsAt: owner?.premiumEndsAt ?? null },
        clock.getNowMs(),
      ),
      horses: isOwnCalendar
        ? horsesQuery.data.filter((horse) => !horse.isLocked)
        : (owner?.assignableHorses ?? []),
      lockedHorses: isOwnCalendar ? horsesQuery.data.filter((horse) => horse.isLocked) : [],
    };
  return {
    data,
    isError: horsesQuery.isError || ridersQuery.isError,
  };
}
