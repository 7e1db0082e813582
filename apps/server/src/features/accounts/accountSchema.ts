import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createVersionColumn, instant } from '../../database/columns';

/** Every table with a user's data references this one with `onDelete: 'cascade'`. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  version: createVersionColumn(),
  /** Lower case. */
  email: text().notNull().unique(),
  /** Lower case. Null until onboarding. */
  handle: text().unique(),
  displayName: text(),
  timeZone: text().notNull().default('UTC'),
  createdAt: instant().notNull(),
  trialEndsAt: instant().notNull(),
  premiumUntil: instant(),
});
