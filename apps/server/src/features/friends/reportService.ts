import type { Report } from '@ride/core/friends/report';
import { desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/Database';
import { users } from '../accounts/accountSchema';
import { assertOtherRider } from './friendQueries';
import { reports } from './friendSchema';

/** A block does not prevent a report, in either direction. */
export async function createReport(
  database: Database,
  report: Report & { reporterId: string; createdAt: string },
): Promise<void> {
  await assertOtherRider(database, report.reporterId, report.riderId);
  await database.insert(reports).values(report);
}

/** Newest first. */
export function listReports(database: Database) {
  const reporters = alias(users, 'reporters');
  const { createdAt, reason, riderId, feedItemId, details } = reports;
  return database
    .select({
      createdAt,
      reason,
      reporterHandle: reporters.handle,
      riderHandle: users.handle,
      riderId,
      feedItemId,
      details,
    })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .innerJoin(users, eq(users.id, riderId))
    .orderBy(desc(createdAt));
}
