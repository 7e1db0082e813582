import type { Plan } from '@ride/core/plans/plan';

/** A co-rider's plan is on their own calendar and on that of the horse's owner. */
export function listDistinctPlans(riders: readonly { plans: Plan[] }[]): Plan[] {
  return [...new Map(riders.flatMap((rider) => rider.plans).map((plan) => [plan.id, plan])).values()];
}
