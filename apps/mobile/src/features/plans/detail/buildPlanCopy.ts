import type { Plan, PlanFields } from '@ride/core/plans/plan';
import type { PlanningRules } from '../usePlanningRules';

/** A copy on the same calendar. It drops a horse that can no longer be planned for, where the rules allow none. */
export function buildPlanCopy(plan: Plan, rules: PlanningRules, date: string): PlanFields {
  const { ownerId, title, activityType, steps } = plan;
  const shouldDropHorse =
    rules.canPlanWithoutHorse && !rules.horses.some((horse) => horse.id === plan.horseId);
  return { ownerId, title, activityType, steps, date, horseId: shouldDropHorse ? null : plan.horseId };
}
