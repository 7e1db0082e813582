import {
  CHALLENGE_KINDS,
  CHALLENGE_METRICS,
  challengeEntrySchema,
  challengeSchema,
  COUNTED_SESSIONS,
  HEAD_TO_HEAD_OUTCOMES,
} from '@ride/core/challenges/challenge';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineSyncedTable } from '../sync/SyncedTable';

export const challenges = sqliteTable('challenges', {
  id: text().primaryKey(),
  kind: text({ enum: CHALLENGE_KINDS }).notNull(),
  title: text().notNull(),
  description: text().notNull(),
  metric: text({ enum: CHALLENGE_METRICS }).notNull(),
  targetValue: real(),
  countedSessions: text({ enum: COUNTED_SESSIONS }).notNull(),
  startsOn: text().notNull(),
  endsOn: text().notNull(),
  joinOpensOn: text(),
  slug: text(),
  creatorId: text(),
  opponentId: text(),
  isClosed: integer({ mode: 'boolean' }).notNull(),
});

/** Holds the signed-in rider's entries only. */
export const challengeEntries = sqliteTable('challenge_entries', {
  id: text().primaryKey(),
  challengeId: text().notNull(),
  userId: text().notNull(),
  badgeShown: integer({ mode: 'boolean' }).notNull(),
  progress: real(),
  completedAt: text(),
  outcome: text({ enum: HEAD_TO_HEAD_OUTCOMES }),
});

export const challengeSyncedTables = [
  defineSyncedTable('challenge', challenges, challengeSchema),
  defineSyncedTable('challengeEntry', challengeEntries, challengeEntrySchema),
];
