import type { AccessTokenSource } from '@ride/client/api/ApiClient';
import type { Account } from '@ride/core/accounts/account';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { LaunchView } from '../../shell/LaunchView';
import { AccountStoreContext, SignedInAccountContext } from './accountContexts';
import { AccountStore } from './AccountStore';
import { ErasureFailedView } from './ErasureFailedView';
import { ProfileSetupView } from './ProfileSetupView';
import { SignInNavigator } from './sign-in/SignInNavigator';

interface AccountGateProps {
  SignedInApp: ComponentType<{ account: Account; tokenSource: AccessTokenSource; onClosed: () => void }>;
}

/** Shows sign-in and onboarding until an account with a profile is signed in. */
export const AccountGate = observer(function AccountGate({ SignedInApp }: AccountGateProps) {
  const dependencies = useDependencies();
  const [store] = useState(() => new AccountStore(dependencies));
  const eraseDeletedAccount = useCallback(() => void store.eraseDeletedAccount(), [store]);
  useEffect(() => store.start(), [store]);

  function renderState() {
    const { state } = store;
    switch (state.status) {
      case 'loading':
      case 'erasing':
        return <LaunchView />;
      case 'keychainUnreadable':
        return <LaunchView onRetry={() => void store.refreshState()} />;
      case 'erasureFailed':
        return <ErasureFailedView onRetry={eraseDeletedAccount} />;
      case 'signedOut':
        return <SignInNavigator signOutReason={state.reason} />;
      case 'signedIn': {
        const { signedInAccount } = state;
        const { account } = signedInAccount;
        return (
          <SignedInAccountContext value={signedInAccount}>
            {account.handle === null ? (
              <ProfileSetupView />
            ) : (
              <SignedInApp account={account} tokenSource={signedInAccount} onClosed={eraseDeletedAccount} />
            )}
          </SignedInAccountContext>
        );
      }
    }
  }

  return <AccountStoreContext value={store}>{renderState()}</AccountStoreContext>;
});
