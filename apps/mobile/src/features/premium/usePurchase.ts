import { hasErrorCode } from '@ride/core/api/ApiError';
import { getEntitlement } from '@ride/core/entitlements/getEntitlement';
import type { BillingPeriod } from '@ride/core/entitlements/products';
import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../../platform/AppDependencies';
import type { StoreTransaction } from '../../platform/Entitlements';
import { useSignedInAccount } from '../accounts/accountContexts';
import { claimTransactions } from './claimTransactions';

export type PurchaseOutcome =
  | 'subscribed'
  | 'pending'
  | 'cancelled'
  | 'failed'
  // The App Store has the purchase, and the server has not stored it yet.
  | 'unconfirmed'
  | 'rejected'
  | 'ownedByOtherAccount'
  | 'nothingToRestore'
  | 'restoreFailed';

type PurchaseRequest = BillingPeriod | 'restore';

/** Buys or restores Premium. `outcome` is the result of the latest request. */
export function usePurchase() {
  const { entitlements, clock, triggerHaptic } = useDependencies();
  const signedInAccount = useSignedInAccount();

  async function confirmTransactions(transactions: StoreTransaction[]): Promise<PurchaseOutcome> {
    try {
      await claimTransactions(signedInAccount, transactions);
    } catch (error) {
      if (hasErrorCode(error, 'subscription_in_use')) return 'ownedByOtherAccount';
      return hasErrorCode(error, 'invalid_transaction') ? 'rejected' : 'unconfirmed';
    }
    const isSubscribed = getEntitlement(signedInAccount.account, clock.getNowMs()).tier === 'premium';
    return isSubscribed ? 'subscribed' : 'nothingToRestore';
  }

  async function runRequest(request: PurchaseRequest): Promise<PurchaseOutcome> {
    if (request === 'restore') {
      const isRestored = await entitlements.restorePurchases();
      return isRestored ? confirmTransactions(await entitlements.listTransactions()) : 'cancelled';
    }
    const result = await entitlements.purchase(request, signedInAccount.account.id);
    return result.status === 'purchased' ? confirmTransactions([result.transaction]) : result.status;
  }

  const mutation = useMutation({
    mutationFn: (request: PurchaseRequest) =>
      runRequest(request).catch((): PurchaseOutcome => (request === 'restore' ? 'restoreFailed' : 'failed')),
    onSuccess(outcome) {
      if (outcome === 'subscribed') triggerHaptic('success');
    },
  });

  return {
    outcome: mutation.data ?? null,
    pendingRequest: mutation.isPending ? mutation.variables : null,
    startRequest: (request: PurchaseRequest) => mutation.mutate(request),
  };
}

export type Purchase = ReturnType<typeof usePurchase>;
