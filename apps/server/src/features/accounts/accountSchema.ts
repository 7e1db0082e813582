import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
  areNewRidesPrivate: boolean().notNull().default(false),
  passwordHash: text(),
  appleSubject: text().unique(),
  /** Stored only so that account deletion can revoke it. */
  appleRefreshToken: text(),
});
export type UserRow = typeof users.$inferSelect;

/** The latest code of each address. The address need not have an account. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The tokens that descend from one sign-in share a familyId. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    parentHash: text(),
    familyId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.familyId), index().on(table.userId)],
);

/** Fixed-window counters. The key is a keyed hash, so a row names no email or network address. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
