import type { Challenge, ChallengeEntry } from '@ride/core/challenges/challenge';
import { and, eq, isNull, not } from 'drizzle-orm';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Database } from '../../database/Database';
import { challengeEntries, challenges } from '../challenges/challengeSchema';
import { loadProgress } from '../challenges/loadProgress';
import { feedItems } from './feedSchema';

interface BadgeState {
  challenge: Pick<Challenge, 'kind'>;
  entry: Pick<ChallengeEntry, 'id' | 'userId'>;
  isEarned: boolean;
  now: string;
}

/** Adds or removes an entry's feed item. A personal goal never has one: only its rider sees it. */
export async function setBadgeItem(transaction: Database, { challenge, entry, isEarned, now }: BadgeState) {
  if (!isEarned || challenge.kind === 'personal') {
    await transaction.delete(feedItems).where(eq(feedItems.challengeEntryId, entry.id));
    return;
  }
  await transaction
    .insert(feedItems)
    .values({
      id: createNameBasedUuid('badge', entry.id),
      type: 'badge',
      userId: entry.userId,
      challengeEntryId: entry.id,
      occurredAt: now,
    })
    .onConflictDoNothing();
}

/** Covers the user's open events and monthly challenges. Closing decides the others. */
export async function refreshBadgeItems(transaction: Database, userId: string, now: string): Promise<void> {
  const rows = await transaction
    .select({ challenge: challenges, entry: challengeEntries })
    .from(challengeEntries)
    .innerJoin(challenges, eq(challenges.id, challengeEntries.challengeId))
    .where(and(eq(challengeEntries.userId, userId), isNull(challenges.creatorId), not(challenges.isClosed)));
  for (const { challenge, entry } of rows) {
    const { completedAt } = await loadProgress(transaction, challenge, userId);
    await setBadgeItem(transaction, { challenge, entry, isEarned: completedAt !== null, now });
  }
}
