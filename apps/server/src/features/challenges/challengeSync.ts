import { challengeEntrySchema, challengeSchema } from '@ride/core/challenges/challenge';
import { inArray, sql } from 'drizzle-orm';
import type { MutationHandlers } from '../sync/MutationHandlers';
import type { SyncSource } from '../sync/SyncSource';
import { entryMutationHandlers } from './entryMutationHandlers';
import { ownChallengeMutationHandlers } from './ownChallengeMutationHandlers';
import { challengeEntries, challenges } from './challengeSchema';

export const challengeMutationHandlers: MutationHandlers<'challenge' | 'challengeEntry'> = {
  ...ownChallengeMutationHandlers,
  ...entryMutationHandlers,
};

/** Every event, so that an old link still opens; the open monthly challenges; and the user's own challenges. */
const challengeSyncSource: SyncSource = {
  kind: 'challenge',
  selectVisibleRows: (userId) => sql`
    select id, version, 'full' from ${challenges}
    where id in (
      select id from ${challenges} where creator_id is null and (kind = 'event' or not is_closed)
      union select id from ${challenges} where creator_id = ${userId} or opponent_id = ${userId}
      union select challenge_id from ${challengeEntries} where user_id = ${userId})`,
  async loadRows(transaction, ids) {
    return challengeSchema
      .array()
      .parse(await transaction.select().from(challenges).where(inArray(challenges.id, ids)));
  },
};

const entrySyncSource: SyncSource = {
  kind: 'challengeEntry',
  selectVisibleRows: (userId) =>
    sql`select id, version, 'full' from ${challengeEntries} where user_id = ${userId}`,
  async loadRows(transaction, ids) {
    const rows = await transaction.select().from(challengeEntries).where(inArray(challengeEntries.id, ids));
    return challengeEntrySchema.array().parse(rows);
  },
};

export const challengeSyncSources = [challengeSyncSource, entrySyncSource];
