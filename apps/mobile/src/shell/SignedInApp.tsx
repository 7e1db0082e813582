import type { AccessTokenSource } from '@ride/client/api/ApiClient';
import type { Account } from '@ride/core/accounts/account';
import { ErrorBoundary } from 'react-error-boundary';
import { AccountEffects } from '../features/accounts/AccountEffects';
import { CareEffects } from '../features/care/CareEffects';
import { ChallengeEffects } from '../features/challenges/ChallengeEffects';
import { HealthEffects } from '../features/health/HealthEffects';
import { HorseEffects } from '../features/horses/HorseEffects';
import { PremiumEffects } from '../features/premium/PremiumEffects';
import { RecordingEffects } from '../features/recording/RecordingEffects';
import { RecordingProvider } from '../features/recording/RecordingProvider';
import { RejectionNotifier } from '../features/sync/RejectionNotifier';
import { WatchProvider } from '../features/watch/WatchProvider';
import { AppNavigationContainer } from '../navigation/AppNavigationContainer';
import { RootNavigator } from '../navigation/RootNavigator';
import { AccountServicesProvider } from './AccountServicesProvider';
import { RiderProvider } from './RiderProvider';

const EFFECT_COMPONENTS = [
  AccountEffects,
  RejectionNotifier,
  RecordingEffects,
  HorseEffects,
  CareEffects,
  HealthEffects,
  ChallengeEffects,
  PremiumEffects,
];

// An error in an effect would otherwise unmount the whole app, and the recorder with it.
const effects = EFFECT_COMPONENTS.map((Effects, index) => (
  <ErrorBoundary key={index} fallback={null}>
    <Effects />
  </ErrorBoundary>
));

interface SignedInAppProps {
  account: Account;
  tokenSource: AccessTokenSource;
  onClosed: () => void;
}

/** The recorder and the effects are outside the navigator, so a screen that fails to render stops neither. */
export function SignedInApp({ account, tokenSource, onClosed }: SignedInAppProps) {
  return (
    <AccountServicesProvider
      key={account.id}
      accountId={account.id}
      tokenSource={tokenSource}
      onClosed={onClosed}
    >
      <RiderProvider account={account}>
        <RecordingProvider>
          <WatchProvider>
            <AppNavigationContainer effects={effects}>
              <RootNavigator />
            </AppNavigationContainer>
          </WatchProvider>
        </RecordingProvider>
      </RiderProvider>
    </AccountServicesProvider>
  );
}
