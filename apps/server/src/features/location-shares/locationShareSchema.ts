import { LOCATION_SHARE_STATUSES, type LocationSnapshot } from '@ride/core/api/locationShareRoutes';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { users } from '../accounts/accountSchema';

export const locationShares = pgTable(
  'location_shares',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text({ enum: LOCATION_SHARE_STATUSES }).notNull(),
    /** Null unless the status is `live`. */
    snapshot: jsonb().$type<LocationSnapshot>(),
    receivedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
