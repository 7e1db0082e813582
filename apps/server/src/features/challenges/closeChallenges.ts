import { getLastClosableDate } from '@ride/core/challenges/challengeDates';
import { getHeadToHeadOutcome, hasEarnedBadge } from '@ride/core/challenges/challengeProgress';
import { toInstant } from '@ride/core/time/Clock';
import { and, eq, lte, not } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { setBadgeItem } from '../feed/badgeItems';
import { challengeEntries, challenges } from './challengeSchema';
import { loadProgress } from './loadProgress';

/** Stores the final results, unless the challenge is closed already. */
export async function closeChallenge(transaction: Database, challengeId: string, now: string): Promise<void> {
  const isThisChallenge = eq(challenges.id, challengeId);
  const [challenge] = await transaction
    .update(challenges)
    .set({ isClosed: true })
    .where(and(isThisChallenge, not(challenges.isClosed)))
    .returning();
  if (!challenge) return;

  const entries = await transaction
    .select()
    .from(challengeEntries)
    .where(eq(challengeEntries.challengeId, challengeId));
  const isHeadToHead = challenge.kind === 'head_to_head';
  if (isHeadToHead && entries.length < 2) {
    await transaction.delete(challenges).where(isThisChallenge);
    return;
  }

  const results = [];
  for (const entry of entries)
    results.push({ entry, ...(await loadProgress(transaction, challenge, entry.userId)) });
  for (const { entry, progress, completedAt } of results) {
    const opponent = isHeadToHead ? results.find((other) => other.entry !== entry) : undefined;
    const outcome = opponent ? getHeadToHeadOutcome(progress, opponent.progress) : null;
    const result = { progress, completedAt, outcome };
    await transaction.update(challengeEntries).set(result).where(eq(challengeEntries.id, entry.id));
    await setBadgeItem(transaction, { challenge, entry, isEarned: hasEarnedBadge(result), now });
  }
}

/** Stores the final results of every challenge that is due, and deletes head-to-heads that were never accepted. */
export async function closeChallenges(database: Database, nowMs: number): Promise<void> {
  const dueChallenges = await database
    .select({ id: challenges.id })
    .from(challenges)
    .where(and(not(challenges.isClosed), lte(challenges.endsOn, getLastClosableDate(nowMs))));
  for (const { id } of dueChallenges) {
    await database.transaction((transaction) => closeChallenge(transaction, id, toInstant(nowMs)));
  }
}
