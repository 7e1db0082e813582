import type { PlanWithNames } from '@ride/client/plans/planQueries';
import { ACTIVITY_TYPE_LABELS, getPlanTarget, type PlanOutcome } from '@ride/core/plans/plan';

export const OUTCOME_LABELS: Record<PlanOutcome, string> = {
  planned: 'Planned',
  done: 'Done',
  skipped: 'Skipped',
  missed: 'Missed',
};

/** The horse's name, or the activity of a fitness plan. */
export function describePlanSubject({ activityType, horse, horseId }: PlanWithNames): string {
  if (getPlanTarget(activityType) === 'rider') return ACTIVITY_TYPE_LABELS[activityType];
  return horse?.name ?? (horseId === null ? 'Any horse' : 'Horse unavailable');
}

/** Who wrote the plan. Null for the viewer's own. */
export function describePlanAuthor(plan: PlanWithNames, viewerId: string): string | null {
  if (plan.authorId === viewerId) return null;
  if (plan.authorId === plan.ownerId) return `by ${plan.authorName ?? 'another rider'}`;
  return `from ${plan.authorName ?? 'a trainer'}`;
}
