import type { WatchReport } from '@ride/core/watch/watchMessages';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Local only. A row outlives its session, so that a late duplicate cannot recreate a deleted one. */
export const watchSessions = sqliteTable(
  'watch_sessions',
  {
    sessionId: text().primaryKey(),
    /** `receiving` until the reports are first applied, `incomplete` while some are missing, then `closed`. */
    status: text({ enum: ['receiving', 'incomplete', 'closed'] }).notNull(),
    lastReceivedAtMs: integer().notNull(),
    hasUnappliedReports: integer({ mode: 'boolean' }).notNull(),
    lastCommandSequenceNumber: integer(),
    /** Non-null while the latest report has the status `finished`. */
    finalSequenceNumber: integer(),
    /** True while Apple Health may hold a workout that the watch wrote. */
    isWorkoutSaved: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('watch_sessions_by_status').on(table.status)],
);

/** Local only: the reports of each watch session that is not closed. */
export const watchReports = sqliteTable(
  'watch_reports',
  {
    sessionId: text().notNull(),
    sequenceNumber: integer().notNull(),
    report: text({ mode: 'json' }).$type<WatchReport>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.sequenceNumber] })],
);
