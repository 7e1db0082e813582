import type { PlanWithNames } from '@ride/client/plans/planQueries';
import type { Formatter } from '@ride/core/formatting/Formatter';
import { joinDetails } from '@ride/core/formatting/text';
import { describeSteps } from '@ride/core/plans/describePlan';
import {
  ACTIVITY_TYPE_LABELS,
  getPlanTarget,
  type PlanContent,
  type PlanOutcome,
} from '@ride/core/plans/plan';
import { isDateInRange, type DateRange } from '@ride/core/plans/planCalendar';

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

/** Schooling · 5 steps · 40 min. */
export function describePlanContent({ activityType, steps }: PlanContent): string {
  return joinDetails([ACTIVITY_TYPE_LABELS[activityType], describeSteps(steps)]);
}

/** This week, or 17 May – 23 May. */
export function describeWeek(week: DateRange, today: string, formatter: Formatter): string {
  if (isDateInRange(today, week)) return 'This week';
  return `${formatter.formatDate(week.startDate, 'short')} – ${formatter.formatDate(week.endDate, 'short')}`;
}
