import { FEED_ITEM_TYPES, type FeedRide, type Milestone } from '@ride/core/feed/feedItem';
import {
  bigint,
  doublePrecision,
  index,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { users } from '../accounts/accountSchema';
import { challengeEntries } from '../challenges/challengeSchema';
import { horses } from '../horses/horseSchema';
import { sessions } from '../sessions/sessionSchema';

const CASCADE = { onDelete: 'cascade' } as const;

/** An item's id is derived from what it refers to, so writing it again adds no second item. */
export const feedItems = pgTable(
  'feed_items',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    type: text({ enum: FEED_ITEM_TYPES }).notNull(),
    occurredAt: instant().notNull(),
    /** The ride itself, or the ride that reached the milestone. */
    sessionId: uuid().references(() => sessions.id, CASCADE),
    milestone: jsonb().$type<Milestone>(),
    /** Set on a level milestone only. */
    horseId: uuid().references(() => horses.id, CASCADE),
    challengeEntryId: uuid().references(() => challengeEntries.id, CASCADE),
  },
  (table) => [
    index().on(table.userId, table.occurredAt, table.id),
    index().on(table.sessionId),
    index().on(table.horseId),
    index().on(table.challengeEntryId),
  ],
);

export const feedReactions = pgTable(
  'feed_reactions',
  {
    feedItemId: uuid()
      .notNull()
      .references(() => feedItems.id, CASCADE),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (table) => [primaryKey({ columns: [table.feedItemId, table.userId] }), index().on(table.userId)],
);

/** A rider's secret shift of their privacy zones. It never changes: a second value would narrow down the center. */
export const privacyOffsets = pgTable('privacy_offsets', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
  northM: doublePrecision().notNull(),
  eastM: doublePrecision().notNull(),
});

/** A cache of the route that friends receive. A row is valid while the session has this version. */
export const sharedRoutes = pgTable('shared_routes', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, CASCADE),
  sessionVersion: bigint({ mode: 'number' }).notNull(),
  routeLines: json().$type<FeedRide['routeLines']>().notNull(),
});
