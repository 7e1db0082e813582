import { LOCATION_SHARE_STATUSES } from '@ride/core/api/locationShareRoutes';
import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Local only: the live link of the recording in progress, and ended ones that the server has not heard of. */
export const locationShares = sqliteTable('location_shares', {
  id: text().primaryKey(),
  sessionId: text().notNull(),
  status: text({ enum: LOCATION_SHARE_STATUSES }).notNull(),
  expiresAtMs: real().notNull(),
});
