import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Local only: one row for each workout that this phone has written to Apple Health. */
export const healthExports = sqliteTable('health_exports', {
  sessionId: text().primaryKey(),
  /** The session's values that the workout was built from. */
  fingerprint: text().notNull(),
});
