import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { subscribeToForeground } from '../../platform/AppLifecycle';
import { useSignedInAccount } from '../accounts/accountContexts';
import { claimTransactions } from './claimTransactions';

/** Sends StoreKit's transactions to the server. A failure is retried at the next launch, reconnection or foreground. */
export function PremiumEffects() {
  const { entitlements, appLifecycle, networkMonitor } = useDependencies();
  const signedInAccount = useSignedInAccount();

  useEffect(() => {
    function claimActiveTransactions() {
      if (!networkMonitor.isOnline()) return;
      void Promise.allSettled([
        entitlements
          .listTransactions()
          .then((transactions) => claimTransactions(signedInAccount, transactions)),
      ]);
    }
    const unsubscribers = [
      entitlements.subscribe(
        (transaction) => void Promise.allSettled([claimTransactions(signedInAccount, [transaction])]),
      ),
      subscribeToForeground(appLifecycle, claimActiveTransactions),
      networkMonitor.subscribe(claimActiveTransactions),
    ];
    claimActiveTransactions();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [entitlements, appLifecycle, networkMonitor, signedInAccount]);

  return null;
}
