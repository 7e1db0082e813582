import type { MutationResult } from '@ride/core/api/syncRoutes';
import { jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createVersionColumn } from '../../database/columns';
import { users } from '../accounts/accountSchema';

/** The result of every mutation, so that a retry after a lost response changes nothing. */
export const mutationResults = pgTable(
  'mutation_results',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mutationId: uuid().notNull(),
    result: jsonb().$type<MutationResult>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);

/** Marks a deleted session or horse. A phone uploads an own row again when it is absent without one. */
export const tombstones = pgTable(
  'tombstones',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    version: createVersionColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
