import { planSchema, planTemplateSchema } from '@ride/core/plans/plan';
import { inArray, sql } from 'drizzle-orm';
import type { SyncSource } from '../sync/SyncSource';
import { plans, planTemplates } from './planSchema';
import { buildPlanVisibilityCondition } from './planVisibility';

const planSyncSource: SyncSource = {
  kind: 'plan',
  selectVisibleRows: (userId) =>
    sql`select id, version, 'full' from ${plans} where ${buildPlanVisibilityCondition(userId)}`,
  async loadRows(transaction, ids) {
    return planSchema.array().parse(await transaction.select().from(plans).where(inArray(plans.id, ids)));
  },
};

const planTemplateSyncSource: SyncSource = {
  kind: 'planTemplate',
  selectVisibleRows: (userId) =>
    sql`select id, version, 'full' from ${planTemplates} where owner_id = ${userId}`,
  async loadRows(transaction, ids) {
    const rows = await transaction.select().from(planTemplates).where(inArray(planTemplates.id, ids));
    return planTemplateSchema.array().parse(rows);
  },
};

export const planSyncSources = [planSyncSource, planTemplateSyncSource];
