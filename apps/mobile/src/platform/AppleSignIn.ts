import type { AppleCredential } from '@ride/core/accounts/accountFields';
import type { ComponentType } from 'react';

export interface AppleSignIn {
  /** Apple's own "Continue with Apple" button, in white. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Presents Apple's sign-in sheet. Resolves to null when the rider cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}
