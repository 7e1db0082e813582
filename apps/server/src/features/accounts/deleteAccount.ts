import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { enqueueJob } from '../../jobs/Job';
import type { ServerDependencies } from '../../ServerDependencies';
import { deleteUserFilesJob, revokeAppleTokenJob } from './accountJobs';
import { signInCodes, users } from './accountSchema';

/** graphile-worker's public view has no payload column, so the jobs are selected from its table. */
async function deleteQueuedJobs(database: Database, userId: string): Promise<void> {
  await database.execute(sql`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker._private_jobs where strpos(payload::text, ${userId}) > 0)
    )`);
}

/** Foreign keys delete the user's rows in every other table. */
export async function deleteAccount(dependencies: ServerDependencies, userId: string): Promise<void> {
  await dependencies.database.transaction(async (transaction) => {
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (!user) return;
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await deleteQueuedJobs(transaction, userId);
    await enqueueJob(transaction, deleteUserFilesJob.name, { userId });
    if (user.appleRefreshToken !== null) {
      await enqueueJob(transaction, revokeAppleTokenJob.name, { refreshToken: user.appleRefreshToken });
    }
  });
  // The files are gone before the response. If this attempt fails, the queued job retries it.
  await Promise.allSettled([deleteUserFilesJob.run(dependencies, { userId })]);
}
