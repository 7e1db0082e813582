import { createPlan } from '@ride/client/plans/planWrites';
import type { PlanFields } from '@ride/core/plans/plan';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import type { HeadlessPhone } from '../dev/createHeadlessPhone';

/** A plan on the author's own calendar, unless `overrides` names another ownerId. */
export async function createSyncedPlan(author: HeadlessPhone, overrides: Partial<PlanFields> = {}) {
  const planId = await createPlan(author.database, {
    ...buildPlanDetails(),
    ownerId: author.userId,
    ...overrides,
  });
  await author.sync();
  return planId;
}
