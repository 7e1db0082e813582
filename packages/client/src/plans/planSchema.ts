import { ACTIVITY_TYPES, PLAN_STATUSES, planSchema, planTemplateSchema } from '@ride/core/plans/plan';
import type { PlanStep } from '@ride/core/plans/planStep';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineSyncedTable } from '../sync/SyncedTable';

const contentColumns = {
  title: text().notNull(),
  activityType: text({ enum: ACTIVITY_TYPES }).notNull(),
  steps: text({ mode: 'json' }).$type<PlanStep[]>().notNull(),
};

export const plans = sqliteTable(
  'plans',
  {
    id: text().primaryKey(),
    ownerId: text().notNull(),
    authorId: text().notNull(),
    horseId: text(),
    date: text().notNull(),
    status: text({ enum: PLAN_STATUSES }).notNull(),
    ...contentColumns,
  },
  (table) => [
    index('plans_by_date').on(table.date),
    index('plans_by_horse').on(table.horseId, table.date, table.ownerId),
  ],
);

export const planTemplates = sqliteTable('plan_templates', { id: text().primaryKey(), ...contentColumns });

export const planSyncedTables = [
  defineSyncedTable('plan', plans, planSchema),
  defineSyncedTable('planTemplate', planTemplates, planTemplateSchema),
];
