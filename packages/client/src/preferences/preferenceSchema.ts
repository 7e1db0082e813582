import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Local only. A preference that the rider has not changed has no row. */
export const preferenceEntries = sqliteTable('preferences', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
