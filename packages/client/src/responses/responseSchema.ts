import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Local only: the last response of each request whose screen also works offline. */
export const cachedResponses = sqliteTable('cached_responses', {
  key: text().primaryKey(),
  fetchedAt: text().notNull(),
  body: text({ mode: 'json' }).notNull(),
});
