import { REPORT_REASONS } from '@ride/core/friends/report';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { users } from '../accounts/accountSchema';

function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** Two users have at most one row, in either direction: every write holds lockUserPair. */
export const friendships = pgTable(
  'friendships',
  {
    requesterId: createUserIdColumn(),
    addresseeId: createUserIdColumn(),
    status: text({ enum: ['pending', 'accepted', 'declined'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.requesterId, table.addresseeId] }), index().on(table.addresseeId)],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: createUserIdColumn(), blockedId: createUserIdColumn() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: createUserIdColumn(),
    riderId: createUserIdColumn(),
    /** Not a foreign key: a report outlives the item. */
    feedItemId: uuid(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.reporterId), index().on(table.riderId)],
);
