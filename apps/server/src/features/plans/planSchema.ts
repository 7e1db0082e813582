import { ACTIVITY_TYPES, PLAN_STATUSES } from '@ride/core/plans/plan';
import type { PlanStep } from '@ride/core/plans/planStep';
import { date, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createVersionColumn } from '../../database/columns';
import { users } from '../accounts/accountSchema';

function createContentColumns() {
  return {
    id: uuid().primaryKey(),
    version: createVersionColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    activityType: text({ enum: ACTIVITY_TYPES }).notNull(),
    steps: json().$type<PlanStep[]>().notNull(),
  };
}

export const plans = pgTable(
  'plans',
  {
    ...createContentColumns(),
    // authorId and horseId are not foreign keys: the plan stays with its owner when either is deleted.
    authorId: uuid().notNull(),
    horseId: uuid(),
    date: date().notNull(),
    status: text({ enum: PLAN_STATUSES }).notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.horseId)],
);

export const planTemplates = pgTable('plan_templates', createContentColumns(), (table) => [
  index().on(table.ownerId),
]);
