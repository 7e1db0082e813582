import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { users } from '../accounts/accountSchema';

/** One row for each billing period, in the state that the App Store signed last. */
export const appStoreTransactions = pgTable(
  'app_store_transactions',
  {
    transactionId: text().primaryKey(),
    /** Identifies the subscription. */
    originalTransactionId: text().notNull(),
    /** The row outlives its user, so that a refunded transaction cannot be replayed on a new account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: instant().notNull(),
    gracePeriodEndsAt: instant(),
    /** Refunded, or replaced by an upgrade. */
    isRevoked: boolean().notNull(),
    signedAt: instant().notNull(),
  },
  (table) => [index().on(table.originalTransactionId), index().on(table.userId)],
);
