import { getNowInstant } from '@ride/core/time/Clock';
import { eq } from 'drizzle-orm';
import { enqueueJob } from '../../jobs/Job';
import type { ServerDependencies } from '../../ServerDependencies';
import { detachUserFromHeadToHeads } from '../challenges/endHeadToHeads';
import { deleteUserFilesJob, revokeAppleTokenJob } from './accountJobs';
import { signInCodes, users } from './accountSchema';

/** Foreign keys delete the user's rows in every other table. The user's queued jobs then finish without effect. */
export async function deleteAccount(dependencies: ServerDependencies, userId: string): Promise<void> {
  await dependencies.database.transaction(async (transaction) => {
    await detachUserFromHeadToHeads(transaction, userId, getNowInstant(dependencies.clock));
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (!user) return;
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await enqueueJob(transaction, deleteUserFilesJob.name, { userId });
    if (user.appleRefreshToken !== null) {
      await enqueueJob(transaction, revokeAppleTokenJob.name, { refreshToken: user.appleRefreshToken });
    }
  });
  // The files are gone before the response. If this attempt fails, the queued job retries it.
  await Promise.allSettled([deleteUserFilesJob.run(dependencies, { userId })]);
}
