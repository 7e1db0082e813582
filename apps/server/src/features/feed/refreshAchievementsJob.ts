import { getNowInstant } from '@ride/core/time/Clock';
import { idSchema } from '@ride/core/validation/commonSchemas';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { acquireTransactionLock } from '../../database/acquireTransactionLock';
import type { Database } from '../../database/Database';
import type { Job } from '../../jobs/Job';
import { horses } from '../horses/horseSchema';
import { horseAccess } from '../sharing/accessSchema';
import { refreshBadgeItems } from './badgeItems';
import { REFRESH_ACHIEVEMENTS_JOB_NAME } from './enqueueAchievementRefresh';
import { refreshLevelMilestones, refreshRiderMilestones } from './milestoneItems';

const payloadSchema = z.object({ userId: idSchema });

/** Two refreshes of one rider or horse run in turn, so that the later one's result stands. */
function runExclusively(
  database: Database,
  subjectId: string,
  run: (transaction: Database) => Promise<void>,
) {
  return database.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, `achievements ${subjectId}`);
    await run(transaction);
  });
}

/** Derives a rider's milestone and badge items from their sessions, so that they follow every edit. */
export const refreshAchievementsJob: Job = {
  name: REFRESH_ACHIEVEMENTS_JOB_NAME,
  async run({ database, clock }, payload) {
    const { userId } = payloadSchema.parse(payload);
    const now = getNowInstant(clock);
    await runExclusively(database, userId, async (transaction) => {
      await refreshRiderMilestones(transaction, userId, now);
      await refreshBadgeItems(transaction, userId, now);
    });
    const riddenHorses = await database
      .select({ id: horses.id })
      .from(horses)
      .where(eq(horses.ownerId, userId))
      .union(
        database
          .select({ id: horseAccess.horseId })
          .from(horseAccess)
          .where(and(eq(horseAccess.granteeId, userId), eq(horseAccess.role, 'co_rider'))),
      );
    for (const { id } of riddenHorses) {
      await runExclusively(database, id, (transaction) => refreshLevelMilestones(transaction, id, now));
    }
  },
};
