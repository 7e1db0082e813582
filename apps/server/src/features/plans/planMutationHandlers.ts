import { getPlanTarget, type Plan } from '@ride/core/plans/plan';
import { canCompletePlan, canDeletePlan } from '@ride/core/plans/planAccess';
import { and, eq, ne } from 'drizzle-orm';
import { createForbiddenError, createNotFoundError } from '../../http/errors';
import { sessions } from '../sessions/sessionSchema';
import type { MutationHandlers } from '../sync/MutationHandlers';
import { assertCanAssignHorse, assertCanEditPlan, getPlanViewer, lockVisiblePlan } from './planAuthorization';
import { plans, planTemplates } from './planSchema';

/** Two devices can change activityType and horseId independently. A fitness plan never keeps a horse. */
function getEffectiveHorseId({ activityType, horseId }: Pick<Plan, 'activityType' | 'horseId'>) {
  return getPlanTarget(activityType) === 'horse' ? horseId : null;
}

export const planMutationHandlers: MutationHandlers<'plan' | 'planTemplate'> = {
  async 'plan.create'(context, { rowId, fields }) {
    const { transaction, userId } = context;
    const plan = { ...fields, horseId: getEffectiveHorseId(fields) };
    assertCanEditPlan(await getPlanViewer(context), plan);
    await assertCanAssignHorse(context, plan);
    // Reusing the id of a deleted plan would reveal the sessions that followed it.
    if (await transaction.$count(sessions, and(eq(sessions.planId, rowId), ne(sessions.userId, userId)))) {
      throw createForbiddenError(`planId ${rowId} is already in use`);
    }
    await transaction.insert(plans).values({ ...plan, id: rowId, authorId: userId, status: 'planned' });
  },

  async 'plan.update'(context, { rowId, changes }) {
    const plan = await lockVisiblePlan(context, rowId);
    if (!plan) throw createNotFoundError(`plan ${rowId}`);
    const viewer = await getPlanViewer(context);
    assertCanEditPlan(viewer, plan);
    const horseId = getEffectiveHorseId({ ...plan, ...changes });
    if (horseId !== plan.horseId) {
      assertCanEditPlan(viewer, { ...plan, horseId });
      await assertCanAssignHorse(context, { ...plan, horseId });
    }
    await context.transaction
      .update(plans)
      .set({ ...changes, horseId })
      .where(eq(plans.id, rowId));
  },

  async 'plan.setStatus'(context, { rowId, status }) {
    const plan = await lockVisiblePlan(context, rowId);
    if (!plan) throw createNotFoundError(`plan ${rowId}`);
    if (!canCompletePlan(await getPlanViewer(context), plan)) {
      throw createForbiddenError(`user ${context.userId} may not change the status of plan ${rowId}`);
    }
    await context.transaction.update(plans).set({ status }).where(eq(plans.id, rowId));
  },

  async 'plan.delete'(context, { rowId }) {
    const plan = await lockVisiblePlan(context, rowId);
    // Deletion is idempotent, and an invisible plan gives the same result as a deleted one.
    if (!plan) return;
    if (!canDeletePlan(await getPlanViewer(context), plan)) {
      throw createForbiddenError(`user ${context.userId} may not delete plan ${rowId}`);
    }
    await context.transaction.delete(plans).where(eq(plans.id, rowId));
  },

  async 'planTemplate.create'({ transaction, userId }, { rowId, fields }) {
    await transaction.insert(planTemplates).values({ ...fields, id: rowId, ownerId: userId });
  },

  async 'planTemplate.delete'({ transaction, userId }, { rowId }) {
    await transaction
      .delete(planTemplates)
      .where(and(eq(planTemplates.id, rowId), eq(planTemplates.ownerId, userId)));
  },
};
