import type { Database } from '../../database/Database';
import { enqueueJob } from '../../jobs/Job';

export const REFRESH_ACHIEVEMENTS_JOB_NAME = 'refresh_achievements';

/** The refresh reads the user's whole history, so it runs as a job, once for a burst of changes. */
export function enqueueAchievementRefresh(transaction: Database, userId: string): Promise<void> {
  const jobKey = `${REFRESH_ACHIEVEMENTS_JOB_NAME} ${userId}`;
  return enqueueJob(transaction, REFRESH_ACHIEVEMENTS_JOB_NAME, { userId }, { jobKey });
}
