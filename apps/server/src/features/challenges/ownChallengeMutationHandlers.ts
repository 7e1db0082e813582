import { CHALLENGE_DEFAULTS } from '@ride/core/challenges/challenge';
import { eq } from 'drizzle-orm';
import { createForbiddenError, createNotFoundError } from '../../http/errors';
import { areFriends } from '../friends/friendQueries';
import { lockUserPair } from '../friends/userPairs';
import type { MutationHandlers } from '../sync/MutationHandlers';
import { challenges } from './challengeSchema';
import { isFinishedHeadToHead } from './endHeadToHeads';

/** Personal goals and head-to-heads, which riders create themselves. */
export const ownChallengeMutationHandlers: MutationHandlers<'challenge'> = {
  async 'challenge.create'({ transaction, userId }, { rowId, fields }) {
    if (fields.kind === 'head_to_head') {
      await lockUserPair(transaction, [userId, fields.opponentId]);
      if (!(await areFriends(transaction, userId, fields.opponentId)))
        throw createNotFoundError(`friend ${fields.opponentId}`);
    }
    await transaction
      .insert(challenges)
      .values({ ...CHALLENGE_DEFAULTS, ...fields, id: rowId, creatorId: userId });
  },

  async 'challenge.delete'({ transaction, userId, now }, { rowId }) {
    const [challenge] = await transaction
      .select()
      .from(challenges)
      .where(eq(challenges.id, rowId))
      .for('update');
    if (!challenge) return;
    if (challenge.creatorId !== userId && challenge.opponentId !== userId)
      throw createForbiddenError(`user ${userId} is not a party to challenge ${rowId}`);
    if (await isFinishedHeadToHead(transaction, challenge, now))
      throw createForbiddenError(`head-to-head ${rowId} ended on ${challenge.endsOn}, so its result stands`);
    await transaction.delete(challenges).where(eq(challenges.id, rowId));
  },
};
