import type { Plan } from '@ride/core/plans/plan';
import { canEditPlan, type PlanViewer } from '@ride/core/plans/planAccess';
import { and, eq, sql } from 'drizzle-orm';
import { createForbiddenError } from '../../http/errors';
import { horses } from '../horses/horseSchema';
import {
  hasHorseAccess,
  selectAccessibleHorseIds,
  selectSharedHorseIds,
  selectTrainedRiderIds,
} from '../sharing/accessQueries';
import type { MutationContext } from '../sync/MutationHandlers';
import { plans } from './planSchema';
import { buildPlanVisibilityCondition, selectPlanHorseIds } from './planVisibility';

export async function getPlanViewer({ transaction, userId }: MutationContext): Promise<PlanViewer> {
  const trainedRiders = await transaction.execute<{ id: string }>(
    sql`select id from ${selectTrainedRiderIds(userId)} as trained (id)`,
  );
  const riddenHorses = await transaction.execute<{ id: string }>(
    sql`select id from ${selectAccessibleHorseIds(userId, ['co_rider'])} as ridden (id)`,
  );
  return {
    userId,
    trainedRiderIds: trainedRiders.rows.map(({ id }) => id),
    riddenHorseIds: riddenHorses.rows.map(({ id }) => id),
    trainedHorses: await transaction
      .select({ id: horses.id, ownerId: horses.ownerId })
      .from(horses)
      .where(sql`${horses.id} in ${selectSharedHorseIds(userId, ['trainer'])}`),
  };
}

/** Locks the row. Returns undefined when the plan does not exist or the user may not see it. */
export async function lockVisiblePlan({ transaction, userId }: MutationContext, planId: string) {
  const [plan] = await transaction
    .select()
    .from(plans)
    .where(and(eq(plans.id, planId), buildPlanVisibilityCondition(userId)))
    .for('update');
  return plan;
}

export function assertCanEditPlan(viewer: PlanViewer, plan: Pick<Plan, 'ownerId' | 'horseId'>): void {
  if (!canEditPlan(viewer, plan)) {
    throw createForbiddenError(
      `user ${viewer.userId} may not write plans of ownerId ${plan.ownerId} with horseId ${String(plan.horseId)}`,
    );
  }
}

/** A plan can name a horse only when the calendar's owner rides it and the author already sees it. */
export async function assertCanAssignHorse(
  { transaction, userId }: MutationContext,
  { ownerId, horseId }: Pick<Plan, 'ownerId' | 'horseId'>,
): Promise<void> {
  if (horseId === null) return;
  const { rows } = await transaction.execute(sql`
    select 1 where ${horseId}::uuid in ${selectAccessibleHorseIds(userId)}
      or ${horseId}::uuid in ${selectPlanHorseIds(userId)}`);
  if (rows.length === 0 || !(await hasHorseAccess(transaction, ownerId, horseId, ['co_rider']))) {
    throw createForbiddenError(
      `user ${userId} may not assign horse ${horseId} to a plan of ownerId ${ownerId}`,
    );
  }
}
