import type { StoreTransaction } from '../../platform/Entitlements';
import type { SignedInAccount } from '../accounts/SignedInAccount';

/** A transaction is finished only after the server has stored it, so a failure here loses no purchase. */
export async function claimTransactions(
  signedInAccount: Pick<SignedInAccount, 'submitTransaction'>,
  transactions: StoreTransaction[],
): Promise<void> {
  for (const transaction of transactions) {
    await signedInAccount.submitTransaction(transaction.signedTransaction);
    await transaction.finish();
  }
}
