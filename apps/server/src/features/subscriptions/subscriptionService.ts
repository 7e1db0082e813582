import { ApiError } from '@ride/core/api/ApiError';
import { and, desc, eq, isNotNull, isNull, lt, not, sql } from 'drizzle-orm';
import { acquireTransactionLock } from '../../database/acquireTransactionLock';
import type { Database } from '../../database/Database';
import { users } from '../accounts/accountSchema';
import type { VerifiedTransaction } from './AppStoreVerifier';
import { appStoreTransactions as transactions } from './subscriptionSchema';

/** The buyer while that account exists, else the account that has claimed the subscription. */
async function findOwnerId(
  database: Database,
  { appAccountToken, originalTransactionId }: VerifiedTransaction,
) {
  if (appAccountToken !== null) {
    const [buyer] = await database.select({ id: users.id }).from(users).where(eq(users.id, appAccountToken));
    if (buyer) return buyer.id;
  }
  const [latestTransaction] = await database
    .select({ userId: transactions.userId })
    .from(transactions)
    .where(and(eq(transactions.originalTransactionId, originalTransactionId), isNotNull(transactions.userId)))
    .orderBy(desc(transactions.expiresAt))
    .limit(1);
  return latestTransaction?.userId ?? null;
}

/** Only a later signature changes a stored transaction, so a repeated or delayed message changes nothing. */
async function upsertTransaction(
  database: Database,
  { appAccountToken: _token, ...values }: VerifiedTransaction,
) {
  const { transactionId, expiresAt, isRevoked, signedAt, gracePeriodEndsAt } = values;
  await database
    .insert(transactions)
    .values(values)
    .onConflictDoUpdate({
      target: transactions.transactionId,
      set: { expiresAt, isRevoked, signedAt },
      setWhere: lt(transactions.signedAt, signedAt),
    });
  // Only notifications state the grace period, so a transaction from the phone must not clear it.
  await database
    .update(transactions)
    .set({ gracePeriodEndsAt: sql`greatest(${transactions.gracePeriodEndsAt}, ${gracePeriodEndsAt})` })
    .where(eq(transactions.transactionId, transactionId));
}

/** An unchanged value writes nothing, because a new row version makes other phones pull again. */
async function updatePremiumUntil(database: Database, userId: string) {
  const latestEnd = database
    .select({ endsAt: sql`max(greatest(${transactions.expiresAt}, ${transactions.gracePeriodEndsAt}))` })
    .from(transactions)
    .where(and(eq(transactions.userId, userId), not(transactions.isRevoked)));
  await database
    .update(users)
    .set({ premiumUntil: sql`${latestEnd}` })
    .where(and(eq(users.id, userId), sql`${users.premiumUntil} is distinct from ${latestEnd}`));
}

/**
 * Stores a transaction and updates its owner's premiumUntil. `claimantId` is the user whose phone sent it,
 * or null for a notification. The claimant takes over a subscription whose account no longer exists.
 */
export function storeTransaction(
  database: Database,
  verifiedTransaction: VerifiedTransaction,
  claimantId: string | null,
): Promise<void> {
  const { originalTransactionId } = verifiedTransaction;
  return database.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, `subscription ${originalTransactionId}`);
    const ownerId = (await findOwnerId(transaction, verifiedTransaction)) ?? claimantId;
    if (claimantId !== null && ownerId !== claimantId) {
      throw new ApiError(
        409,
        'subscription_in_use',
        `subscription ${originalTransactionId} belongs to another user`,
      );
    }
    await upsertTransaction(transaction, verifiedTransaction);
    if (ownerId === null) return;
    await transaction
      .update(transactions)
      .set({ userId: ownerId })
      .where(and(eq(transactions.originalTransactionId, originalTransactionId), isNull(transactions.userId)));
    await updatePremiumUntil(transaction, ownerId);
  });
}
