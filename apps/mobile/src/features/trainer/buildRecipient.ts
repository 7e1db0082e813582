import type { TrainedRiderWithPlans } from '@ride/client/plans/trainerQueries';
import { getPlanTarget, type Plan } from '@ride/core/plans/plan';

export interface Recipient {
  /** With their plans on the date of the copy. */
  rider: TrainedRiderWithPlans;
  /** The horses that the copy can name, the default first. Null stands for none. */
  horseIdOptions: (string | null)[];
  /** Why the rider cannot receive the copy, in riders' words. */
  unavailableReason: string | null;
  /** True when a plan on that date has the same title. */
  hasPlanAlready: boolean;
}

function listHorseIdOptions(plan: Plan, rider: TrainedRiderWithPlans): (string | null)[] {
  const horses = getPlanTarget(plan.activityType) === 'horse' ? rider.assignableHorses : [];
  const horseIds = horses.map((horse) => horse.id);
  return [
    ...horseIds.filter((horseId) => horseId === plan.horseId),
    ...horseIds.filter((horseId) => horseId !== plan.horseId),
    ...(rider.isCalendarShared ? [null] : []),
  ];
}

/** A trained rider as the possible recipient of a copy of `plan`. */
export function buildRecipient(plan: Plan, rider: TrainedRiderWithPlans, isDateLocked: boolean): Recipient {
  const horseIdOptions = listHorseIdOptions(plan, rider);
  const hasPlanAlready = rider.plans.some(({ title }) => title === plan.title);
  const recipient = { rider, horseIdOptions, hasPlanAlready };
  if (horseIdOptions.length === 0) {
    return { ...recipient, unavailableReason: 'Doesn’t share their calendar with you' };
  }
  if (isDateLocked) return { ...recipient, unavailableReason: 'For another day, one of you needs Premium' };
  return { ...recipient, unavailableReason: null };
}
