import type { Report } from '@ride/core/friends/report';
import type { Database } from '../../database/Database';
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
