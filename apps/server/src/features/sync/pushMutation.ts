import { ApiError } from '@ride/core/api/ApiError';
import { mutationSchema, type MutationByType, type MutationType } from '@ride/core/api/mutation';
import type { MutationResult } from '@ride/core/api/syncRoutes';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { z } from 'zod';
import { acquireTransactionLock } from '../../database/acquireTransactionLock';
import type { Database } from '../../database/Database';
import type { MutationContext } from './MutationHandlers';
import { findMutationResult } from './mutationResults';
import { MUTATION_HANDLERS } from './syncRegistry';
import { mutationResults } from './syncSchema';

/** SQLSTATE classes 22 and 23: the data itself is at fault, so a retry would fail again and block the queue. */
function isDataError(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    /^2[23]/.test(error.cause.code ?? '')
  );
}

function dispatchMutation<Type extends MutationType>(
  context: MutationContext,
  type: Type,
  mutation: MutationByType[Type],
) {
  return MUTATION_HANDLERS[type](context, mutation);
}

async function applyMutation(context: MutationContext, input: unknown): Promise<MutationResult> {
  const parsed = mutationSchema.safeParse(input);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    return {
      status: 'rejected',
      code: 'invalid_request',
      message: `${z.core.toDotPath(issue?.path ?? [])}: ${issue?.message ?? ''}`,
    };
  }
  const mutation = parsed.data;
  try {
    // The nested transaction is a savepoint: a rejection undoes the handler's writes and is still stored.
    await context.transaction.transaction((transaction) =>
      dispatchMutation({ ...context, transaction }, mutation.type, mutation),
    );
    return { status: 'applied' };
  } catch (error) {
    if (error instanceof ApiError) return { status: 'rejected', code: error.code, message: error.message };
    if (!isDataError(error)) throw error;
    return {
      status: 'rejected',
      code: 'conflict',
      message: `${mutation.type} of ${mutation.rowId} violates a constraint`,
    };
  }
}

/** Applies a mutation at most once, and returns the same result for every delivery of it. */
export function pushMutation(
  database: Database,
  { userId, now }: Omit<MutationContext, 'transaction'>,
  { id: mutationId, mutation }: { id: string; mutation?: unknown },
): Promise<MutationResult> {
  return database.transaction(async (transaction) => {
    // One user's mutations run in turn, so that a retry or a second phone waits for the one in progress.
    await acquireTransactionLock(transaction, userId);
    const storedResult = await findMutationResult(transaction, userId, mutationId);
    if (storedResult) return storedResult;

    const result = await applyMutation({ transaction, userId, now }, mutation);
    await transaction.insert(mutationResults).values({ userId, mutationId, result });
    return result;
  });
}
