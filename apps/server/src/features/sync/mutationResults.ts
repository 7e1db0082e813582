import { ApiError } from '@ride/core/api/ApiError';
import type { MutationResult } from '@ride/core/api/syncRoutes';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { mutationResults } from './syncSchema';

export async function findMutationResult(
  database: Database,
  userId: string,
  mutationId: string,
): Promise<MutationResult | undefined> {
  const [row] = await database
    .select({ result: mutationResults.result })
    .from(mutationResults)
    .where(and(eq(mutationResults.userId, userId), eq(mutationResults.mutationId, mutationId)));
  return row?.result;
}

/** An applied mutation without a result means that the database was restored from an older backup. */
export async function assertNoMutationLost(
  database: Database,
  userId: string,
  lastAppliedMutationId: string | undefined,
): Promise<void> {
  if (lastAppliedMutationId === undefined) return;
  if (await findMutationResult(database, userId, lastAppliedMutationId)) return;
  throw new ApiError(
    409,
    'mutations_lost',
    `lastAppliedMutationId ${lastAppliedMutationId} has no stored result`,
  );
}
