import {
  CHALLENGE_KINDS,
  CHALLENGE_METRICS,
  COUNTED_SESSIONS,
  HEAD_TO_HEAD_OUTCOMES,
} from '@ride/core/challenges/challenge';
import { not } from 'drizzle-orm';
import { boolean, date, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createVersionColumn, instant } from '../../database/columns';
import { users } from '../accounts/accountSchema';

export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey().defaultRandom(),
    version: createVersionColumn(),
    kind: text({ enum: CHALLENGE_KINDS }).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    metric: text({ enum: CHALLENGE_METRICS }).notNull(),
    targetValue: doublePrecision(),
    countedSessions: text({ enum: COUNTED_SESSIONS }).notNull(),
    startsOn: date().notNull(),
    endsOn: date().notNull(),
    joinOpensOn: date(),
    slug: text().unique(),
    creatorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    opponentId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    isClosed: boolean().notNull(),
  },
  (table) => [
    index().on(table.creatorId),
    index().on(table.opponentId),
    index().on(table.endsOn).where(not(table.isClosed)),
  ],
);

export const challengeEntries = pgTable(
  'challenge_entries',
  {
    id: uuid().primaryKey(),
    version: createVersionColumn(),
    challengeId: uuid()
      .notNull()
      .references(() => challenges.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    badgeShown: boolean().notNull().default(false),
    progress: doublePrecision(),
    completedAt: instant(),
    outcome: text({ enum: HEAD_TO_HEAD_OUTCOMES }),
  },
  (table) => [index().on(table.challengeId), index().on(table.userId)],
);
