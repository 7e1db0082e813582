import type { PlanContent, PlanDetails, PlanFields, PlanStatus } from '@ride/core/plans/plan';
import { canCompletePlan } from '@ride/core/plans/planAccess';
import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { ClientDatabase } from '../database/ClientDatabase';
import { writeMutation } from '../sync/writeMutation';
import { getPlanViewer } from './getPlanViewer';
import { findPlan, listPlanSessions } from './planQueries';
import { plans, planTemplates } from './planSchema';

/** Returns the new plan's id. */
export async function createPlan(database: ClientDatabase, fields: PlanFields): Promise<string> {
  const id = createUuid();
  await writeMutation(database, { type: 'plan.create', rowId: id, fields }, ({ orm }) =>
    orm.insert(plans).values({ ...fields, id, authorId: database.accountId, status: 'planned' }),
  );
  return id;
}

/** Creates all of the plans or none. */
export function createPlans(database: ClientDatabase, fieldsOfPlans: PlanFields[]): Promise<void> {
  return database.write(async (transaction) => {
    for (const fields of fieldsOfPlans) await createPlan(transaction, fields);
  });
}

/** `changes` holds only the changed fields, so that a trainer's edit of the others survives. */
export async function updatePlan(
  database: ClientDatabase,
  planId: string,
  changes: Partial<PlanDetails>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await writeMutation(database, { type: 'plan.update', rowId: planId, changes }, ({ orm }) =>
    orm.update(plans).set(changes).where(eq(plans.id, planId)),
  );
}

export function setPlanStatus(database: ClientDatabase, planId: string, status: PlanStatus): Promise<void> {
  return writeMutation(database, { type: 'plan.setStatus', rowId: planId, status }, ({ orm }) =>
    orm.update(plans).set({ status }).where(eq(plans.id, planId)),
  );
}

/** For the transaction that saves a session. Does nothing when the plan was deleted or unshared during the ride. */
export async function markPlanDone(transaction: ClientDatabase, planId: string): Promise<void> {
  const plan = await findPlan(transaction, planId);
  if (plan && canCompletePlan(await getPlanViewer(transaction), plan)) {
    await setPlanStatus(transaction, planId, 'done');
  }
}

/** For the transaction that deletes a session. Does nothing while another session of the plan remains. */
export async function reopenPlan(transaction: ClientDatabase, planId: string): Promise<void> {
  const plan = await findPlan(transaction, planId);
  if (plan?.status !== 'done' || !canCompletePlan(await getPlanViewer(transaction), plan)) return;
  const remainingSessions = await listPlanSessions(transaction, planId);
  if (remainingSessions.length === 0) await setPlanStatus(transaction, planId, 'planned');
}

/** The plan's sessions keep their per-step results. */
export function deletePlan(database: ClientDatabase, planId: string): Promise<void> {
  return writeMutation(database, { type: 'plan.delete', rowId: planId }, ({ orm }) =>
    orm.delete(plans).where(eq(plans.id, planId)),
  );
}

export function createPlanTemplate(database: ClientDatabase, fields: PlanContent): Promise<void> {
  const id = createUuid();
  return writeMutation(database, { type: 'planTemplate.create', rowId: id, fields }, ({ orm }) =>
    orm.insert(planTemplates).values({ ...fields, id }),
  );
}

export function deletePlanTemplate(database: ClientDatabase, templateId: string): Promise<void> {
  return writeMutation(database, { type: 'planTemplate.delete', rowId: templateId }, ({ orm }) =>
    orm.delete(planTemplates).where(eq(planTemplates.id, templateId)),
  );
}
