import { and, eq, or } from 'drizzle-orm';
import type { MutationHandlers } from '../sync/MutationHandlers';
import { endShares } from './endShares';

export const shareMutationHandlers: MutationHandlers<'share'> = {
  // A share that the other side has already ended needs no rejection: the rider has what they asked for.
  'share.end': ({ transaction, userId, now }, { rowId }) =>
    endShares(
      transaction,
      ({ id, ownerId, granteeId }) => and(eq(id, rowId), or(eq(ownerId, userId), eq(granteeId, userId))),
      now,
    ),
};
