import { z } from 'zod';
import {
  FITNESS_KINDS,
  MAX_PLAN_STEP_COUNT,
  RIDE_TYPES,
  type RideType,
  type SessionKind,
} from '../sessions/session';
import { RIDE_TYPE_LABELS, SESSION_KIND_LABELS } from '../sessions/sessionLabels';
import { createTextSchema, idSchema, localDateSchema } from '../validation/commonSchemas';
import { planStepSchema } from './planStep';

const MAX_PLAN_TITLE_LENGTH = 80;

export const ACTIVITY_TYPES = [...RIDE_TYPES, ...FITNESS_KINDS] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];
export const ACTIVITY_TYPE_LABELS: Record<ActivityType, string> = {
  ...RIDE_TYPE_LABELS,
  ...SESSION_KIND_LABELS,
};

export const PLAN_STATUSES = ['planned', 'done', 'skipped'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

/** What a plan and a template have in common. */
export const planContentSchema = z.object({
  title: createTextSchema(MAX_PLAN_TITLE_LENGTH).min(1, 'Give this plan a name.'),
  activityType: z.enum(ACTIVITY_TYPES),
  steps: z.array(planStepSchema).max(MAX_PLAN_STEP_COUNT, `Use at most ${MAX_PLAN_STEP_COUNT} steps.`),
});
export type PlanContent = z.infer<typeof planContentSchema>;

export const planDetailsSchema = planContentSchema.extend({
  date: localDateSchema,
  /** Null for a fitness plan, and for a ride on whichever horse the rider chooses. */
  horseId: idSchema.nullable(),
});
export type PlanDetails = z.infer<typeof planDetailsSchema>;

export const planFieldsSchema = planDetailsSchema.extend({
  /** The rider whose calendar holds the plan. */
  ownerId: idSchema,
});
export type PlanFields = z.infer<typeof planFieldsSchema>;

export const planSchema = planFieldsSchema.extend({
  id: idSchema,
  /** May name a deleted account. */
  authorId: idSchema,
  status: z.enum(PLAN_STATUSES),
});
export type Plan = z.infer<typeof planSchema>;

export const planTemplateSchema = planContentSchema.extend({ id: idSchema });
export type PlanTemplate = z.infer<typeof planTemplateSchema>;

export function getPlanRideType(activityType: ActivityType): RideType | null {
  return RIDE_TYPES.find((rideType) => rideType === activityType) ?? null;
}

export function getPlanSessionKind(activityType: ActivityType): SessionKind {
  return FITNESS_KINDS.find((kind) => kind === activityType) ?? 'ride';
}

/** A plan's target follows from its activity type, so the two cannot disagree. */
export function getPlanTarget(activityType: ActivityType): 'horse' | 'rider' {
  return getPlanSessionKind(activityType) === 'ride' ? 'horse' : 'rider';
}

export type PlanOutcome = PlanStatus | 'missed';

/** A plan that is still open after its date is missed. */
export function getPlanOutcome({ status, date }: Pick<Plan, 'status' | 'date'>, today: string): PlanOutcome {
  return status === 'planned' && date < today ? 'missed' : status;
}

export function countPlanOutcomes(
  plans: readonly Pick<Plan, 'status' | 'date'>[],
  today: string,
): Record<PlanOutcome, number> {
  const counts = { planned: 0, done: 0, skipped: 0, missed: 0 };
  for (const plan of plans) counts[getPlanOutcome(plan, today)] += 1;
  return counts;
}
