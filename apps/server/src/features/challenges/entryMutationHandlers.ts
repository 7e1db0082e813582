import { ApiError } from '@ride/core/api/ApiError';
import { getChallengeEntryId } from '@ride/core/challenges/challenge';
import { getLatestLocalDate, hasJoiningOpened } from '@ride/core/challenges/challengeDates';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { createForbiddenError, createNotFoundError } from '../../http/errors';
import { enqueueAchievementRefresh } from '../feed/enqueueAchievementRefresh';
import type { MutationHandlers } from '../sync/MutationHandlers';
import { challengeEntries, challenges } from './challengeSchema';

function buildOwnEntryCondition(userId: string, entryId: string) {
  return and(eq(challengeEntries.id, entryId), eq(challengeEntries.userId, userId));
}

export const entryMutationHandlers: MutationHandlers<'challengeEntry'> = {
  async 'challengeEntry.create'({ transaction, userId, now }, { rowId, challengeId }) {
    if (rowId !== getChallengeEntryId(challengeId, userId))
      throw createForbiddenError(
        `rowId ${rowId} is not the entry of user ${userId} in challenge ${challengeId}`,
      );
    if (await transaction.$count(challengeEntries, eq(challengeEntries.id, rowId))) return;
    // The shared lock makes closing wait for this entry, or this entry for closing.
    const [challenge] = await transaction
      .select()
      .from(challenges)
      .where(eq(challenges.id, challengeId))
      .for('share');
    const isInvited = challenge?.creatorId === userId || challenge?.opponentId === userId;
    if (!challenge || (challenge.creatorId !== null && !isInvited))
      throw createNotFoundError(`challenge ${challengeId}`);
    if (challenge.isClosed || !hasJoiningOpened(challenge, getLatestLocalDate(Date.parse(now))))
      throw new ApiError(409, 'challenge_not_open', `challenge ${challengeId} cannot be joined at ${now}`);
    await transaction.insert(challengeEntries).values({ id: rowId, challengeId, userId });
    await enqueueAchievementRefresh(transaction, userId);
  },

  async 'challengeEntry.markBadgeShown'({ transaction, userId }, { rowId }) {
    await transaction
      .update(challengeEntries)
      .set({ badgeShown: true })
      .where(buildOwnEntryCondition(userId, rowId));
  },

  /** An entry whose badge was shown stays, because joining again would show the badge again. */
  async 'challengeEntry.delete'({ transaction, userId }, { rowId }) {
    const openPublicChallengeIds = transaction
      .select({ id: challenges.id })
      .from(challenges)
      .where(and(isNull(challenges.creatorId), eq(challenges.isClosed, false)));
    await transaction
      .delete(challengeEntries)
      .where(
        and(
          buildOwnEntryCondition(userId, rowId),
          eq(challengeEntries.badgeShown, false),
          inArray(challengeEntries.challengeId, openPublicChallengeIds),
        ),
      );
  },
};
